export const SLOTS = ['A', 'B', 'C', 'D'] as const;
export type Slot = (typeof SLOTS)[number];

export const MODULE_TYPES = ['pump', 'syringe'] as const;
export type ModuleType = (typeof MODULE_TYPES)[number];

export const SYRINGE_SIZES_ML = [1, 3, 5, 10, 20, 30, 50, 60] as const;
export type SyringeSize = (typeof SYRINGE_SIZES_ML)[number];

/** What a channel can deliver, in the order in which it delivers them. */
export const SEGMENT_KINDS = ['bolus', 'secondary', 'primary'] as const;
export type SegmentKind = (typeof SEGMENT_KINDS)[number];

/** Where a container hangs on a channel. A syringe is on the primary hook. */
export const HOOKS = ['primary', 'secondary'] as const;
export type Hook = (typeof HOOKS)[number];
