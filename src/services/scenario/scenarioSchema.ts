import { scenarioShape } from './scenarioShape';
import { scenarioFaults } from './validation/scenarioFaults';

/**
 * A scenario that passes can be staged and run, and starts within every hard limit and range. The
 * message of each issue is a code, which the editor words in the user's language.
 */
export const scenarioSchema = scenarioShape.superRefine((scenario, context) => {
  // Zod comes here after a value that is out of range too, and no rate follows from such a value.
  if (context.issues.length > 0) return;
  for (const { path, ...reason } of scenarioFaults(scenario)) {
    context.addIssue({ code: 'custom', message: reason.code, path: [...path], params: reason });
  }
});
