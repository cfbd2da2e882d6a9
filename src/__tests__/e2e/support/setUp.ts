import { closeBrowser, closeTabs } from './app';

afterEach(async () => {
  const uncaughtErrors = await closeTabs();
  expect(uncaughtErrors).toEqual([]);
});

afterAll(closeBrowser);
