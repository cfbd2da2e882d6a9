import { useCallback, useState } from 'react';

import type { ScenarioSummary } from '@/services/records/scenarioSummary';
import { useSavedScenarios } from '@/services/runtime/useSavedScenarios';
import { useStoredList } from '@/services/runtime/useStored';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';
import { searchItems } from '@/utils/textSearch';

import type { ListedScenario } from './useScenarioActions';

type StoredList = ReturnType<typeof useStoredList<ListedScenario>>;

function searchedText({ name, objective }: ScenarioSummary): string {
  return [name.en, name.es, objective.en, objective.es].join(' ');
}

/** The built-in scenarios, then the saved ones. They are read by the page, but searched whole. */
export function useScenarioList(query: string): StoredList {
  const scenarios = useSavedScenarios();
  const [builtIn] = useState(builtInScenarios);
  const isSearching = query.trim() !== '';
  const load = useCallback(
    (limit: number) => scenarios.list(isSearching ? {} : { limit }),
    [scenarios, isSearching],
  );
  const saved = useStoredList('scenarios', load);
  return { ...saved, items: [...searchItems([...builtIn, ...saved.items], query, searchedText)] };
}
