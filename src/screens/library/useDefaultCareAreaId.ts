import { useCareAreas, useSettings } from '@/services/runtime/hooks';

/** The chosen default, or the first care area if an import has removed that one. */
export function useDefaultCareAreaId(): string | undefined {
  const areas = useCareAreas();
  const chosenId = useSettings((settings) => settings.defaultCareAreaId);
  return (areas.find(({ id }) => id === chosenId) ?? areas[0])?.id;
}
