import airInLine from './builtIn/airInLine.json';
import antibioticPiggyback from './builtIn/antibioticPiggyback.json';
import bagRunsDry from './builtIn/bagRunsDry.json';
import batteryFailure from './builtIn/batteryFailure.json';
import diabeticKetoacidosis from './builtIn/diabeticKetoacidosis.json';
import doorOpen from './builtIn/doorOpen.json';
import heparinNomogram from './builtIn/heparinNomogram.json';
import magnesiumAndOxytocin from './builtIn/magnesiumAndOxytocin.json';
import newbornDopamine from './builtIn/newbornDopamine.json';
import normalInfusion from './builtIn/normalInfusion.json';
import pressorOcclusion from './builtIn/pressorOcclusion.json';
import septicShock from './builtIn/septicShock.json';
import syringeNearEnd from './builtIn/syringeNearEnd.json';
import wrongWeight from './builtIn/wrongWeight.json';
import { scenarioSchema } from './scenarioSchema';
import type { Scenario } from './scenarioShape';

/** In teaching order. They are stored, and checked, just as a user's own are. */
export function builtInScenarios(): Scenario[] {
  return [
    normalInfusion,
    pressorOcclusion,
    airInLine,
    bagRunsDry,
    wrongWeight,
    batteryFailure,
    doorOpen,
    syringeNearEnd,
    antibioticPiggyback,
    septicShock,
    heparinNomogram,
    diabeticKetoacidosis,
    magnesiumAndOxytocin,
    newbornDopamine,
  ].map((scenario) => scenarioSchema.parse(scenario));
}
