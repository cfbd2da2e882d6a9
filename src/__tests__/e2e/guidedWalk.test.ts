import { openPump } from './support/app';
import { centreOf, tapLabel } from './support/touch';

/** The words that lie under the hand, or null where only the ring is drawn. */
function wordsUnderHand(page) {
  return page.evaluate(() => {
    const icon = document.querySelector('[data-testid="pointer"] svg');
    if (!icon) return null;
    const hand = icon.parentElement.getBoundingClientRect();
    const covered = [];
    const walker = document.createTreeWalker(document.querySelector('main'), NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const range = document.createRange();
      range.selectNodeContents(walker.currentNode);
      const isUnder = ({ left, right, top, bottom }) =>
        left < hand.right && hand.left < right && top < hand.bottom && hand.top < bottom;
      if ([...range.getClientRects()].some(isUnder)) covered.push(range.toString());
    }
    return covered;
  });
}

async function walk(size, locale) {
  const page = await openPump({ size, locale });
  await tapLabel(page, /^(Practice|Práctica)$/);
  await tapLabel(page, /^(First infusion|Primera)/);
  const feedback = page.getByTestId('practice-feedback-sheet');
  const steps = [];
  while (steps.length < 20 && !(await feedback.isVisible())) {
    const pointed = page.getByTestId('pointer').locator('..');
    await pointed.tap({ trial: true });
    steps.push(await wordsUnderHand(page));
    const { x, y } = await centreOf(pointed);
    await page.touchscreen.tap(x, y);
  }
  expect(await feedback.isVisible()).toBe(true);
  return steps;
}

describe.each(['en-US', 'es-ES'])('in %s', (locale) => {
  test.each(['smallPhone', 'phone', 'phoneLandscape', 'smallTablet'])(
    'the hand hides no word on %s',
    async (size) => {
      expect((await walk(size, locale)).flatMap((words) => words ?? [])).toEqual([]);
    },
  );

  test.each(['portrait', 'landscape'])('the hand is beside the words on %s', async (size) => {
    const steps = await walk(size, locale);
    expect(steps).toEqual(steps.map(() => []));
  });
});
