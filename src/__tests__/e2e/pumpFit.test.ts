import { SCENES } from '../support/scenes';
import { sizes } from './support/app';
import { misfits } from './support/fit';
import { axeViolations } from './support/look';
import { textOf } from './support/pump';
import { openAt } from './support/scene';

const VIEWPORTS = [...Object.values(sizes), { width: 640, height: 360 }];
const CROWDED = ['titrating', 'overview', 'detached', 'obstetrics'];

async function turnTo(page, viewport) {
  await page.setViewportSize(viewport);
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await document.fonts.ready;
  });
}

// Spanish is the longer language, so it has every page.
test.each([
  ...Object.keys(SCENES).map((scene) => [scene, 'es-ES']),
  ...CROWDED.map((scene) => [scene, 'en-US']),
])('%s, in %s, fits every screen', async (scene, locale) => {
  const page = await openAt(SCENES[scene](), { locale });
  const found = [];
  for (const viewport of VIEWPORTS) {
    await turnTo(page, viewport);
    found.push(...(await misfits(page)).map((misfit) => `${viewport.width}: ${misfit}`));
  }
  expect(found).toEqual([]);
});

test.each(['drugList', 'softLimit', ...CROWDED])(
  '%s breaks no accessibility rule',
  async (scene) => {
    const page = await openAt(SCENES[scene]());
    expect(await axeViolations(page)).toEqual([]);
    await turnTo(page, sizes.phone);
    expect(await axeViolations(page)).toEqual([]);
  },
);

test('turning the device keeps what was being typed, and no test id is there twice', async () => {
  const page = await openAt(SCENES.titrating());
  for (const viewport of VIEWPORTS) {
    await turnTo(page, viewport);
    expect(await textOf(page, 'draft-dose')).toBe('0.15');
    const ids = await page
      .getByTestId(/./)
      .evaluateAll((all) => all.map((each) => each.dataset.testid));
    expect(ids).toEqual([...new Set(ids)]);
  }
});
