import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { LinePlace } from '@/services/pump/line';

import { pumpColors } from './pumpColors';
import { TUBE_WIDTH } from './Tube';

const LINE_PART = { width: 76, height: 60 };

const { brand, control, fluid, ink, plastic, plasticEdge, surface } = pumpColors;
const SKIN = { fill: '#d9a984', stroke: '#a9795a' };

function tubing(path: string): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={pumpColors.tube}
      strokeWidth={TUBE_WIDTH}
      strokeLinejoin="round"
    />
  );
}

function length(kinked: boolean): ReactElement {
  return tubing(kinked ? 'M38 0v16l20 22L20 24l18 22v14' : 'M38 0c0 14 12 16 12 30s-12 16-12 30');
}

type Part = LinePlace | 'syringe' | 'pump';

const DRAWINGS: Record<Part, (faulty: boolean) => ReactElement> = {
  syringe: (empty) => (
    <>
      {tubing('M38 48v12')}
      <Rect
        x={29}
        y={18}
        width={18}
        height={32}
        rx={2}
        fill={empty ? plastic : fluid}
        stroke={control}
      />
      <Path
        d={empty ? 'M29 14h18m-9 0v33m-9 0h18' : 'M29 3h18m-9 0v20m-9 0h18'}
        stroke={ink}
        strokeWidth={3}
      />
    </>
  ),
  container: (empty) => (
    <>
      {tubing('M38 42v18')}
      <Path
        d="M25 3h26q4 0 4 4v25q0 12-17 12T21 32V7q0-4 4-4z"
        fill={plastic}
        stroke={plasticEdge}
      />
      {!empty && <Path d="M22 16h32v16q0 11-16 11T22 32z" fill={fluid} />}
      <Rect x={33} y={46} width={10} height={12} rx={3} fill={plastic} stroke={plasticEdge} />
    </>
  ),
  upperTubing: length,
  pump: () => (
    <>
      {tubing('M38 0v60')}
      <Rect x={19} y={4} width={38} height={52} rx={7} fill={pumpColors.body} stroke={control} />
      <Rect x={24} y={9} width={28} height={18} rx={3} fill={pumpColors.display} />
      <Rect x={24} y={31} width={28} height={20} rx={3} fill={pumpColors.bay} />
      {tubing('M38 31v20')}
    </>
  ),
  clamp: (shut) => (
    <>
      {tubing('M38 0v60')}
      <Rect x={27} y={9} width={22} height={42} rx={5} fill={surface} stroke={control} />
      <Circle cx={38} cy={shut ? 40 : 20} r={7} fill={shut ? ink : brand} />
    </>
  ),
  lowerTubing: length,
  stopcock: (closed) => (
    <>
      {tubing('M38 0v60')}
      <Path d="M33 12h10v13h20v10H43v13H33z" fill={plastic} stroke={control} />
      <Circle cx={38} cy={30} r={10} fill={surface} stroke={control} />
      <Path
        d={closed ? 'M23 30h30' : 'M38 15v30'}
        stroke={closed ? ink : brand}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </>
  ),
  cannula: (blocked) => (
    <>
      <Path d="M1 24l48 3q8-5 18-2t6 13-24 10L1 54z" {...SKIN} />
      {blocked && <Ellipse cx={22} cy={38} rx={14} ry={10} fill="#c4705f" />}
      <Rect x={14} y={29} width={28} height={18} rx={4} fill={surface} opacity={0.6} />
      {tubing('M38 0v26q0 12-10 12')}
      <Rect x={18} y={34} width={13} height={8} rx={2} fill={blocked ? '#6b1414' : brand} />
    </>
  ),
};

interface LinePartProps {
  part: Part;
  faulty: boolean;
}

/** One part of the line. Stacked in order, the parts join up from the bag to the patient. */
export function LinePart({ part, faulty }: LinePartProps): ReactElement {
  return <Svg {...LINE_PART}>{DRAWINGS[part](faulty)}</Svg>;
}
