import type { Page } from 'playwright-core';

interface Box {
  name: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Glyph boxes are taller than the ink in them. */
const SLACK = { across: 1, down: 0.22 };

/** The controls, and each line of text with the boxes that it must stay inside. */
function survey(page: Page) {
  return page.evaluate(() => {
    const root = document.querySelector('main');
    const lists = [...root.querySelectorAll('div')].filter(
      (each) => getComputedStyle(each).overflowY === 'auto',
    );
    const controls = [...root.querySelectorAll('button')].map((button) => ({
      ...button.getBoundingClientRect().toJSON(),
      name: button.ariaLabel ?? button.textContent,
      scrolls: lists.some((list) => list.contains(button)),
    }));
    const lines = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { parentElement, textContent } = walker.currentNode;
      if (!textContent.trim() || !parentElement.checkVisibility({ opacityProperty: true }))
        continue;
      const frames = [];
      for (let box = parentElement; box && !lists.includes(box); box = box.parentElement) {
        const { overflow, backgroundColor } = getComputedStyle(box);
        if (overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)' || box.role) {
          frames.push(box.getBoundingClientRect().toJSON());
        }
      }
      const range = document.createRange();
      for (const word of textContent.matchAll(/\S+/g)) {
        range.setStart(walker.currentNode, word.index);
        range.setEnd(walker.currentNode, word.index + word[0].length);
        for (const line of range.getClientRects()) {
          lines.push({
            ...line.toJSON(),
            name: textContent,
            size: parseFloat(getComputedStyle(parentElement).fontSize),
            scrolls: lists.some((list) => list.contains(parentElement)),
            frames,
          });
        }
      }
    }
    const { scrollWidth, scrollHeight } = document.documentElement;
    return { controls, lines, right: scrollWidth, bottom: scrollHeight };
  });
}

function shrunk(box: Box, down: number): Box {
  const { name, left, top, right, bottom } = box;
  const { across } = SLACK;
  return {
    name,
    left: left + across,
    right: right - across,
    top: top + down,
    bottom: bottom - down,
  };
}

function isInside(box: Box, frame: Omit<Box, 'name'>): boolean {
  const isAcross = box.left >= frame.left && box.right <= frame.right;
  return isAcross && box.top >= frame.top && box.bottom <= frame.bottom;
}

function overlaps(boxes: Box[]): string[] {
  return boxes.flatMap((a, index) =>
    boxes
      .slice(index + 1)
      .filter((b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom)
      .map((b) => `"${a.name}" overlaps "${b.name}"`),
  );
}

/** A line for each thing on the Pump screen that scrolls, is cut, overlaps or is too small. */
export async function misfits(page: Page): Promise<string[]> {
  const { width, height } = page.viewportSize();
  const screen = { left: 0, top: 0, right: width, bottom: height };
  const touchTarget = Math.max(width, height) <= 640 ? 40 : 44;
  const { controls, lines, right, bottom } = await survey(page);
  const inks = lines.map((line) => ({ ...line, ...shrunk(line, line.size * SLACK.down) }));
  const fixed = controls.filter((each) => !each.scrolls).map((each) => shrunk(each, 1));
  const found = [
    ...(right > width || bottom > height ? ['the page scrolls'] : []),
    ...fixed.filter((each) => !isInside(each, screen)).map(({ name }) => `"${name}" is off screen`),
    ...controls
      .filter((each) => Math.min(each.width, each.height) < touchTarget - 0.1)
      .map((each) => `"${each.name}" is only ${each.width} by ${each.height}`),
    ...inks.filter(({ size }) => size < 12).map(({ name }) => `"${name}" is in small print`),
    ...inks
      .filter((ink) => !ink.frames.every((frame) => isInside(ink, frame)))
      .map(({ name }) => `"${name}" is cut`),
    ...overlaps(fixed),
    ...overlaps(inks.filter((ink) => !ink.scrolls)),
  ];
  return [...new Set(found)];
}
