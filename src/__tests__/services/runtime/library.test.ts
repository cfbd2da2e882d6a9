import { z } from 'zod';

import { careArea, libraryDrug } from '@/__tests__/support/bedside';
import { liveBedside, settled } from '@/__tests__/support/liveBedside';
import { builtInScenario } from '@/__tests__/support/plays';
import { builtInDrugs } from '@/services/clinical/builtInLibrary';

const heparin = libraryDrug('ICU:heparin');
const burns = { ...careArea('ICU'), id: 'burns', builtIn: false };

async function pumpDrugs({ runtime }) {
  await settled();
  return runtime.pumpDrugs.getState().drugs;
}

describe('built-in entries', () => {
  test('an edit and a deletion survive a restart, until they are restored', async () => {
    const first = await liveBedside();
    await first.runtime.storage.commit({ drugs: [{ ...heparin, diluentMl: 500 }] });
    await first.runtime.storage.commit({
      drugs: [{ ...heparin, id: 'own', diluentMl: 100, builtIn: false }],
    });
    await first.runtime.storage.commit({ deleteDrugs: ['ICU:propofol'] });

    const { library } = (await first.crash()).runtime;
    expect((await library.getDrug(heparin.id)).value.diluentMl).toBe(500);
    expect((await library.getDrug('ICU:propofol')).status).toBe('missing');
    await library.restoreBuiltIns();
    expect((await library.getDrug(heparin.id)).value).toEqual(heparin);
    expect(await library.countDrugs()).toBe(builtInDrugs().length + 1);
  });

  test('restoring brings back a deleted care area with its entries', async () => {
    const { library, storage } = (await liveBedside()).runtime;
    await storage.commit({ deleteCareAreas: ['ICU'] });
    await library.restoreBuiltIns();
    expect(library.careAreas.getState().items).toContainEqual(careArea('ICU'));
    expect(await library.countDrugs()).toBe(builtInDrugs().length);
  });
});

describe("the pump's drug list", () => {
  test('follows the library and the language, across pages', async () => {
    const bedside = await liveBedside();
    const drugs = Array.from({ length: 600 }, (_, index) => ({
      ...heparin,
      id: `d${index}`,
      name: { en: `Drug ${1000 + index}`, es: `Fármaco ${2000 - index}` },
    }));
    await bedside.runtime.storage.commit({ deleteDrugs: 'all', drugs });
    expect(await pumpDrugs(bedside)).toEqual(drugs);
    await bedside.runtime.settings.save({ language: 'es' });
    expect(await pumpDrugs(bedside)).toEqual(drugs.toReversed());
  });

  test("takes a scenario's own copies, whatever became of the library's", async () => {
    const bedside = await liveBedside();
    const { session } = bedside.runtime;
    const scenario = builtInScenario('septic-shock');
    const [edited, deleted] = scenario.drugs;
    await bedside.runtime.storage.commit({ drugs: [{ ...edited, diluentMl: 7 }] });
    await bedside.runtime.storage.commit({ deleteDrugs: [deleted.id] });
    const copies = async (id) => (await pumpDrugs(bedside)).filter((drug) => drug.id === id);

    session.runScenario(scenario);
    expect(await copies(edited.id)).toEqual([edited]);
    expect(await copies(deleted.id)).toEqual([deleted]);
    session.newPatient();
    expect(await copies(edited.id)).toMatchObject([{ diluentMl: 7 }]);
    expect(await copies(deleted.id)).toEqual([]);
  });
});

describe("the pump's care area", () => {
  test('follows a new default without logging, also after a restart', async () => {
    const bedside = await liveBedside();
    const settings = { defaultCareAreaId: 'burns' };
    await bedside.runtime.storage.commit({ careAreas: [burns], settings });
    expect(bedside.state).toMatchObject({ lastSeq: 0, pump: { careArea: burns } });
    expect(await pumpDrugs(bedside)).toEqual([]);
    expect((await bedside.crash()).pump.careArea).toEqual(burns);
  });

  test('takes an edit only once nothing runs', async () => {
    const bedside = (await liveBedside()).program({ rate: 500 });
    await bedside.runtime.storage.commit({ careAreas: [{ ...careArea('ICU'), maxRateMlH: 100 }] });
    expect(bedside.pump.careArea).toEqual(careArea('ICU'));
    expect(bedside.press('channelOff').pump.careArea.maxRateMlH).toBe(100);
  });

  test("stays the learner's choice until that area is deleted", async () => {
    const bedside = await liveBedside();
    await bedside.runtime.storage.commit({ careAreas: [burns] });
    bedside.send({ type: 'chooseCareArea', careArea: burns });
    await bedside.runtime.settings.save({ volume: 0.5 });
    expect(bedside.pump.careArea.id).toBe('burns');
    await bedside.runtime.storage.commit({ deleteCareAreas: ['burns'] });
    expect(bedside.pump.careArea.id).toBe('ICU');
  });

  test("stays the scenario's own", async () => {
    const bedside = await liveBedside();
    const scenario = builtInScenario('normal-infusion');
    bedside.runtime.session.runScenario(scenario);
    await bedside.runtime.storage.commit({ careAreas: [{ ...scenario.careArea, maxRateMlH: 1 }] });
    expect(bedside.pump.careArea).toEqual(scenario.careArea);
  });
});

describe('a failed write', () => {
  test('is reported, changes nothing and can be tried again', async () => {
    const { runtime, repository } = await liveBedside();
    const read = () => runtime.documents.read('draft', z.number());
    repository.failWrites();
    expect(await runtime.documents.save('draft', 1)).toMatchObject({ saved: false });
    expect(await read()).toMatchObject({ status: 'missing' });
    expect(await runtime.documents.save('draft', 1)).toEqual({ saved: true });
    expect(await read()).toEqual({ status: 'found', value: 1 });
  });

  test('still changes the language for now, but never the PIN', async () => {
    const { runtime, repository } = await liveBedside();
    repository.failWrites();
    await runtime.settings.save({ language: 'es', pinHash: 'abc' });
    expect(runtime.settings.store.getState()).toMatchObject({ language: 'es', pinHash: null });
  });
});
