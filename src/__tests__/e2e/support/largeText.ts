import type { Page } from 'playwright-core';

/** Doubles every text size that the page has loaded so far, and nothing else. */
export async function doubleText(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (rule instanceof CSSStyleRule && rule.style.fontSize.endsWith('px')) {
        rule.style.fontSize = `${parseFloat(rule.style.fontSize) / 8}rem`;
      }
    }
  });
}

/** The texts that run off the screen sideways, or are cut off by a box that does not scroll. */
export function cutOffTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isCutOff(element: Element): boolean {
      const range = document.createRange();
      range.selectNodeContents(element);
      const text = range.getBoundingClientRect();
      // A wrapped line's last space may hang outside its box.
      const slack = parseFloat(getComputedStyle(element).fontSize) / 3;
      let scrolls = false;
      for (let box: Element | null = element; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        const { left, right, bottom } = box.getBoundingClientRect();
        scrolls ||= overflowY === 'auto';
        if (overflowX === 'auto') return false;
        if (overflowX === 'hidden' && (text.left < left - slack || text.right > right + slack))
          return true;
        if (overflowY === 'hidden' && !scrolls && text.bottom > bottom + slack) return true;
      }
      return text.left < -slack || text.right > innerWidth + slack;
    }
    // The pump, which is inert under the Instructor Panel, has a fit test of its own.
    return [...document.querySelectorAll(':is(div[dir], h1, h2):not([inert] *)')]
      .filter((element) => element.textContent && element.checkVisibility() && isCutOff(element))
      .map((element) => element.textContent ?? '');
  });
}
