import { scenarioListMessages } from '@/services/i18n/messages/scenarioList';
import { MAX_SCENARIO_NAME_LENGTH, type Scenario } from '@/services/scenario/scenarioShape';
import type { Bilingual, Language } from '@/utils/bilingual';

const HALF_A_CHARACTER = /[\ud800-\udbff]$/;

function copyName(name: Bilingual, language: Language): string {
  const suffix = scenarioListMessages[language].copySuffix;
  const stem = name[language].slice(0, MAX_SCENARIO_NAME_LENGTH - suffix.length);
  return stem && stem.replace(HALF_A_CHARACTER, '').trimEnd() + suffix;
}

/** The instructor's own copy, named as one in each language that the original has. */
export function copyOfScenario(scenario: Scenario, id: string, updatedAt: number): Scenario {
  const name = { en: copyName(scenario.name, 'en'), es: copyName(scenario.name, 'es') };
  return { ...scenario, id, name, builtIn: false, updatedAt };
}
