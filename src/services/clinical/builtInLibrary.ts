import library from './builtInLibrary.json';
import { careAreaSchema, drugSchema, type CareArea, type Drug } from './drugSchema';

export function builtInCareAreas(): CareArea[] {
  return library.careAreas.map((area) => careAreaSchema.parse({ ...area, builtIn: true }));
}

/** One entry for each care area that a bundled drug is used in, with the id `AREA:key`. */
export function builtInDrugs(): Drug[] {
  return library.drugs.flatMap(({ key, careAreaIds, ...drug }) =>
    careAreaIds.map((careAreaId) =>
      drugSchema.parse({ ...drug, id: `${careAreaId}:${key}`, careAreaId, builtIn: true }),
    ),
  );
}

/** The default care area until the instructor chooses another. */
export const DEFAULT_CARE_AREA_ID = 'ICU';
