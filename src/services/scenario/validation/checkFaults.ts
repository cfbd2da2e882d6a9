import { rateRange } from '@/services/pump/guardrails';
import type { SegmentKind, Slot } from '@/services/pump/slots';

import type { Check, Moment } from '../checkSchema';
import type { Scenario } from '../scenarioShape';
import { anchorKey } from '../triggerKeys';
import { faultAt, faultIf, under, type Fault } from './fault';
import { rateFaults, weightFaults } from './programFaults';
import { drugIdFaults, moduleAt, slotFaults } from './references';
import { whyImpossible } from './waitFaults';

function momentFaults(scenario: Scenario, moment: Moment | null): Fault[] {
  const { steps } = scenario;
  if (moment?.after === 'step') {
    return faultIf(!steps.some((step) => step.id === moment.stepId), 'after', 'unknownStep');
  }
  const impossible = moment?.after === 'action' && whyImpossible(scenario, moment, steps);
  return impossible ? faultAt('after', impossible) : [];
}

function isReversed(from: Moment | null, by: Moment): boolean {
  if (from?.after === 'end') return true;
  if (!from || by.after === 'end') return false;
  return anchorKey(from) === anchorKey(by) && from.plusSec > by.plusSec;
}

function windowFaults(scenario: Scenario, from: Moment | null, by: Moment): Fault[] {
  return [
    ...under(['from'], momentFaults(scenario, from)),
    ...under(['by'], momentFaults(scenario, by)),
    ...under(['from'], faultIf(isReversed(from, by), 'after', 'windowReversed')),
  ];
}

function isSecondaryOnSyringe(scenario: Scenario, slot: Slot, kind: SegmentKind | null): boolean {
  return kind === 'secondary' && moduleAt(scenario, slot)?.type === 'syringe';
}

function setFaults(scenario: Scenario, check: Extract<Check, { kind: 'set' }>): Fault[] {
  const { slot, segment, vtbiMinMl, vtbiMaxMl, syringeSizeMl } = check;
  const type = moduleAt(scenario, slot)?.type;
  return [
    ...faultIf(isSecondaryOnSyringe(scenario, slot, segment), 'segment', 'secondaryOnSyringe'),
    ...drugIdFaults(scenario, check.drugId),
    ...(type ? rateFaults(check.rateMlH, rateRange(type, scenario.careArea)) : []),
    ...weightFaults(scenario, check.weightKg),
    ...faultIf((vtbiMinMl ?? 0) > (vtbiMaxMl ?? Infinity), 'vtbiMaxMl', 'minAboveMax'),
    ...faultIf(type === 'pump' && syringeSizeMl !== null, 'syringeSizeMl', 'needsBag'),
    ...windowFaults(scenario, check.from, check.by),
  ];
}

function volumeCheckFaults(scenario: Scenario, check: Extract<Check, { kind: 'volume' }>): Fault[] {
  const { slot, source, minMl, maxMl } = check;
  return [
    ...faultIf(isSecondaryOnSyringe(scenario, slot, source), 'source', 'secondaryOnSyringe'),
    ...faultIf(minMl > maxMl, 'maxMl', 'minAboveMax'),
    ...windowFaults(scenario, check.from, check.by),
  ];
}

export function checkFaults(scenario: Scenario, check: Check): Fault[] {
  return [
    ...('slot' in check ? slotFaults(scenario, 'slot', check.slot) : []),
    ...('slots' in check ? slotFaults(scenario, 'slots', ...check.slots) : []),
    ...(check.kind === 'set' ? setFaults(scenario, check) : []),
    ...(check.kind === 'volume' ? volumeCheckFaults(scenario, check) : []),
    ...(check.kind === 'action' ? windowFaults(scenario, null, check.by) : []),
  ];
}
