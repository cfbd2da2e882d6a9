import { volumeFromDose } from '@/services/clinical/dose';
import type { Prescription } from '@/services/pump/orderSchema';
import { toMl } from '@/services/pump/volume';
import { divide } from '@/utils/ratio';
import { sumOf } from '@/utils/sumOf';

import {
  flowingLabel,
  isDelivering,
  LOWEST_SHARE,
  roundShare,
  standingAt,
  unnamedFluid,
} from './flow';
import type { ChannelState, GivenOrder, Stretch } from './stretches';

/** `none` covers a stop, and the time that a bolus or a secondary has the channel. */
export type Standing = 'right' | 'high' | 'low' | 'wrongDrug' | 'none';

/** How one order fared through one stretch. */
export interface Phase {
  /** Its place in its course. */
  index: number;
  fromMs: number;
  toMs: number;
  standing: Standing;
  /** Summed over its channels. 1 is as ordered. */
  share: number;
  /** The channels on which the order is in force, and those of them that deliver against it. */
  channels: ChannelState[];
  carriers: ChannelState[];
  /** The part of a timed order's amount that had been given when the phase began. */
  givenBefore: number;
}

/** One order, for as long as it was in force. */
export interface Course extends GivenOrder {
  phases: Phase[];
  /** The part of a timed order's amount that was given. */
  given: number;
  inForceAtEnd: boolean;
}

function standingOf(carriers: readonly ChannelState[], share: number): Standing {
  if (carriers.length === 0) return 'none';
  if (carriers.some((carrier) => carrier.share === null)) return 'wrongDrug';
  return standingAt(share);
}

function partGiven(prescription: Prescription, carrier: ChannelState, stretch: Stretch): number {
  if (prescription.kind !== 'timed' || carrier.share === null) return 0;
  const { dose, unit } = prescription;
  const strength = flowingLabel(carrier.reading) ?? unnamedFluid(prescription);
  const orderedMl = volumeFromDose(dose, { unit, strength, weightKg: carrier.weightKg });
  return roundShare(divide(toMl(stretch.volumes[carrier.slot], 9), orderedMl));
}

function addPhase(course: Course, stretch: Stretch): void {
  const { prescription } = course;
  const channels = Object.values(stretch.channels).filter(
    ({ orders }) => orders[prescription.segment]?.prescription === prescription,
  );
  const carriers = channels.filter(
    ({ order, reading }) => order?.prescription === prescription && isDelivering(reading),
  );
  const share = roundShare(sumOf(carriers, (carrier) => carrier.share ?? 0));
  const { fromMs, toMs } = stretch;
  const standing = standingOf(carriers, share);
  const givenBefore = course.given;
  const index = course.phases.length;
  course.phases.push({ index, fromMs, toMs, standing, share, channels, carriers, givenBefore });
  for (const carrier of carriers) course.given += partGiven(prescription, carrier, stretch);
}

export function coursesOf(stretches: readonly Stretch[]): Course[] {
  const courses = new Map<Prescription, Course>();
  for (const stretch of stretches) {
    const inForce = new Set<Course>();
    for (const order of Object.values(stretch.channels).flatMap((c) => Object.values(c.orders))) {
      const fresh = { ...order, phases: [], given: 0, inForceAtEnd: false };
      const course = courses.get(order.prescription) ?? fresh;
      courses.set(order.prescription, course);
      inForce.add(course);
    }
    for (const course of inForce) {
      addPhase(course, stretch);
      course.inForceAtEnd = stretch === stretches.at(-1);
    }
  }
  return [...courses.values()];
}

/** Nurses set a VTBI a little short of the bag, so 95% of a timed order is all of it. */
export function isGivenInFull(part: number): boolean {
  return Number(part.toFixed(6)) >= LOWEST_SHARE;
}
