import { crashRepeatedly } from './crash/crashRepeatedly';

test('nothing is lost when the browser is killed in a save, an import or a run', async () => {
  const survived = [];
  await crashRepeatedly([1, 2, 3, 4], ({ name }) => survived.push(name));
  expect(survived).toEqual(['scenario', 'import', 'run', 'drug']);
});
