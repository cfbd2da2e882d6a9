import { TOUCH_TARGET } from '@/components/theme';

/**
 * On a tablet the modules flank the unit or stand on it. A phone shows a tab for each module and
 * the selected one in full, above the unit or beside it.
 */
export type Arrangement = 'flanked' | 'stacked' | 'phoneUpright' | 'phoneTurned';

interface Size {
  width: number;
  height: number;
}

/** The size of every part, worked out once, so that nothing scrolls or waits to be measured. */
export interface PumpLayout extends Size {
  arrangement: Arrangement;
  isPhone: boolean;
  /** Under 1 on a screen smaller than any layout, where the whole pump is drawn smaller. */
  zoom: number;
  margin: number;
  gap: number;
  /** The side of the smallest touch target. */
  touch: number;
  topBarHeight: number;
  /** On a tablet one module with its bags and its clamp. On a phone the tabs and the card. */
  channel: Size;
  /** With a practice order in view: the height that an upright phone adds to its tabs for it. */
  order: { extraHeight: number } | null;
  unit: Size & { padding: number; sideBySide: boolean };
  /** A compact keypad has five rows where the full one has six. */
  keypad: { width: number; keyHeight: number; compact: boolean };
  softKeys: { height: number; columns: number; rows: number };
  /** Its height is the least that it has, with every row of soft keys in use. */
  display: Size;
}

const SOFT_KEY_WIDTH = 76;
/** The least height at which the display holds five figures and an alarm in comfort. */
const ROOMY_DISPLAY = 236;

export function clamp(value: number, min: number, max: number): number {
  return Math.floor(Math.min(max, Math.max(min, value)));
}

function arrangementFor({ width, height }: Size): Arrangement {
  if (width >= 940 && height >= 572 && width > height) return 'flanked';
  if (width >= 580 && height >= 900) return 'stacked';
  return width > height ? 'phoneTurned' : 'phoneUpright';
}

/** Shares the room under the top bar between the channels and the unit. */
function share(arrangement: Arrangement, room: Size, gap: number): { channel: Size; unit: Size } {
  const { width, height } = room;
  switch (arrangement) {
    case 'flanked': {
      const unitWidth = clamp(width * 0.392, 376, 540);
      const moduleWidth = clamp((width - unitWidth) / 4 - gap, 0, 200);
      return { channel: { width: moduleWidth, height }, unit: { width: unitWidth, height } };
    }
    case 'stacked': {
      const unitHeight = clamp(height * 0.39, 330, 520);
      const channel = { width: clamp((width - 3 * gap) / 4, 0, 240), height: height - unitHeight };
      return { channel, unit: { width: Math.min(width, 4 * 240 + 3 * gap), height: unitHeight } };
    }
    case 'phoneUpright': {
      const channel = { width: Math.min(width, 560), height: clamp(height * 0.165, 98, 136) };
      return { channel, unit: { width: channel.width, height: height - channel.height - gap } };
    }
    case 'phoneTurned': {
      const channel = { width: clamp(width * 0.23, 156, 240), height };
      return { channel, unit: { width: Math.min(width - channel.width - gap, 860), height } };
    }
  }
}

type UnitParts = Pick<PumpLayout, 'keypad' | 'softKeys' | 'display'>;
type Spacing = Pick<PumpLayout, 'gap' | 'touch'>;

/** Fills a column with the display and the soft keys under it. */
function displayColumn(
  column: Size,
  keyHeight: number,
  { gap }: Spacing,
): Omit<UnitParts, 'keypad'> {
  const rowHeight = keyHeight + gap;
  const rows = column.height - 2 * rowHeight >= ROOMY_DISPLAY ? 2 : 1;
  const columns = clamp((column.width + gap) / (SOFT_KEY_WIDTH + gap), 3, 5);
  return {
    softKeys: { height: keyHeight, columns, rows },
    display: { width: column.width, height: column.height - rows * rowHeight },
  };
}

function keypadBeside(inner: Size, spacing: Spacing): UnitParts {
  const { gap, touch } = spacing;
  const width = clamp(inner.width * 0.45, 216, 440);
  const keyHeight = (inner.height - 5 * gap) / 6;
  const column = { width: inner.width - width - 2 * gap, height: inner.height };
  return {
    keypad: { width, keyHeight, compact: false },
    ...displayColumn(column, clamp(keyHeight * 0.8, touch, 56), spacing),
  };
}

function keypadBelow(inner: Size, spacing: Spacing): UnitParts {
  const { gap, touch } = spacing;
  const compact = inner.height - 8 * (touch + gap) < ROOMY_DISPLAY;
  const keyHeight = clamp(inner.height * 0.067, touch, 64);
  const keypadHeight = (compact ? 5 : 6) * (keyHeight + gap);
  const column = { width: inner.width, height: inner.height - keypadHeight };
  return {
    keypad: { width: inner.width, keyHeight, compact },
    ...displayColumn(column, Math.min(keyHeight, 56), spacing),
  };
}

function zoomFor({ width, height }: Size): number {
  const least = width > height ? { width: 620, height: 336 } : { width: 360, height: 616 };
  return Math.min(1, width / least.width, height / least.height);
}

export function pumpLayout(available: Size, withOrder = false): PumpLayout {
  const zoom = zoomFor(available);
  const screen = { width: available.width / zoom, height: available.height / zoom };
  const arrangement = arrangementFor(screen);
  const isPhone = arrangement === 'phoneUpright' || arrangement === 'phoneTurned';
  const shortSide = Math.min(screen.width, screen.height);
  const isSmallest = Math.max(screen.width, screen.height) < 700 || screen.height < 360;
  const touch = isSmallest ? 40 : TOUCH_TARGET;
  const gap = isSmallest ? 4 : clamp(shortSide / 100, 5, 8);
  const margin = isSmallest ? 4 : clamp(shortSide / 64, 6, 12);
  const topBarHeight = TOUCH_TARGET + gap;
  const room = { width: screen.width - 2 * margin, height: screen.height - topBarHeight - margin };
  const { channel, unit } = share(arrangement, room, gap);
  const extraHeight =
    withOrder && arrangement === 'phoneUpright' ? clamp(room.height * 0.04 - 6, 16, 40) : 0;

  const padding = margin + 1;
  const inner = { width: unit.width - 2 * padding, height: unit.height - 2 * padding };
  const sideBySide = arrangement === 'stacked' || arrangement === 'phoneTurned';
  const parts = (sideBySide ? keypadBeside : keypadBelow)(inner, { gap, touch });
  // The display alone gives up the room, so that no key moves.
  channel.height += extraHeight;
  unit.height -= extraHeight;
  parts.display.height -= extraHeight;
  return {
    ...screen,
    zoom,
    arrangement,
    isPhone,
    margin,
    gap,
    touch,
    topBarHeight,
    channel,
    order: withOrder ? { extraHeight } : null,
    unit: { ...unit, padding, sideBySide },
    ...parts,
  };
}
