import { scenarioShape } from './scenarioShape';

/** The message of each issue is a code, which the editor words in the user's language. */
export const scenarioSchema = scenarioShape;
