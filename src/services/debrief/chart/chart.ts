import type { Mark, MarkKind } from './marks';
import type { BandKind } from './timeline';

/** What a colour is for. The screen and the printed page each choose their own. */
export type Ink = 'ink' | 'quiet' | 'grid' | 'band' | 'delivered' | 'alarm' | 'astray';

export interface Shape {
  /** SVG path data. */
  d: string;
  fill?: Ink;
  stroke?: Ink;
  strokeWidth?: number;
  dash?: string;
}

export interface Caption {
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  ink: Ink;
}

export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
  captions: Caption[];
}

/** The marks that lie within a fingertip of each other, under one number. */
export interface Pin {
  number: number;
  x: number;
  y: number;
  marks: Mark[];
}

export interface Chart extends Drawing {
  pins: Pin[];
  legend: { label: string; sample: Drawing }[];
}

export interface ChartWords {
  number: (value: number) => string;
  time: (pumpMs: number) => string;
  band: (kind: BandKind) => string;
  mark: (kind: MarkKind) => string;
  ordered: string;
  delivered: string;
}

/** Where the plot lies, and where a time and a value fall in it. */
export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
  x: (pumpMs: number) => number;
  y: (value: number) => number;
}

/** Generous, since no font can be measured here. Captions are 12 points high. */
export function captionWidth(text: string): number {
  return text.length * 6.6;
}

export function box(left: number, top: number, right: number, bottom: number): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}
