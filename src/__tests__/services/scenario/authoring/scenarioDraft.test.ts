import { produce } from 'immer';

import {
  careArea,
  idle,
  libraryDrug,
  minutes,
  playing,
  running,
} from '@/__tests__/support/bedside';
import { builtInDrugs } from '@/services/clinical/builtInLibrary';
import { CHECK_KINDS, newCheck, STANDARD_CHECKS } from '@/services/scenario/authoring/checkDraft';
import { newContainerDraft } from '@/services/scenario/authoring/containerDraft';
import { changedEntries, withCareArea } from '@/services/scenario/authoring/drugCopies';
import { withStartFromPump } from '@/services/scenario/authoring/fromPump';
import { newOrder, prescribe } from '@/services/scenario/authoring/orderDraft';
import {
  newScenario,
  readScenario,
  scenarioDraftSchema,
} from '@/services/scenario/authoring/scenarioDraft';
import { withEvent, withNewStep, withStepCopied } from '@/services/scenario/authoring/stepDraft';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';
import { checkSchema } from '@/services/scenario/checkSchema';

const library = builtInDrugs();
const builtIns = builtInScenarios();
const builtIn = (id) => builtIns.find((each) => each.id === id);
const named = () => ({ ...newScenario('mine', careArea('ICU')), name: { en: 'Mine', es: '' } });
const edited = (draft, change) => produce(draft, (next) => void change(next));
const faultsOf = (draft) =>
  readScenario(draft, library).faults.map(({ path, code }) => `${path.join('.')} ${code}`);
const copiesIn = (...read) => readScenario(...read).scenario.drugs.map(({ id }) => id);

let lastId = 0;
const newId = () => `id-${++lastId}`;

describe('a new scenario', () => {
  test('needs only a name', () => {
    expect(faultsOf(newScenario('mine', careArea('ICU')))).toEqual(['name required']);
    expect(playing(readScenario(named(), library).scenario).channel('A').state).toBe('idle');
  });

  test('starts with the checks that the built-in ones share', () => {
    expect(builtIn('normal-infusion').checks).toEqual(expect.arrayContaining(STANDARD_CHECKS));
  });

  test('can take every kind of check', () => {
    const kinds = checkSchema.options.map((option) => option.shape.kind.value);
    expect([...CHECK_KINDS].sort()).toEqual(kinds.sort());
    const checks = CHECK_KINDS.map((kind) => newCheck(kind, kind, 'A'));
    expect(faultsOf({ ...named(), checks })).toEqual([
      'checks.2.actions required',
      'checks.6.minMl required',
      'checks.6.maxMl required',
      'checks.8.text required',
    ]);
  });
});

test.each(builtIns)('$id loses nothing, whatever the library now holds', (scenario) => {
  const changed = library.map((drug) => ({ ...drug, diluentMl: 5 }));
  expect(readScenario(scenario, changed).scenario).toEqual(scenario);
  expect(readScenario(scenario, []).scenario).toEqual(scenario);
});

describe('an unfinished draft', () => {
  const draft = edited(builtIn('pressor-occlusion'), ({ name, steps, initialState }) => {
    Object.assign(name, { en: '', es: '' });
    initialState.modules[0].programmed.vtbiMl = '2,,5';
    steps[0].offsetSec = 300;
    steps[1].offsetSec = '1:';
  });

  test('shows all its faults at once', () => {
    expect(faultsOf(draft)).toEqual([
      'name required',
      'initialState.modules.0.programmed.vtbiMl required',
      'steps.1.offsetSec required',
      'steps.0.offsetSec laterThanStep',
      'steps.2.offsetSec earlierThanStep',
    ]);
  });

  test('can be stored and read back as it was typed', () => {
    expect(scenarioDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
  });

  test.each([null, { steps: 'none' }, { initialState: {} }, { level: 'hard' }, { drugs: [{}] }])(
    'is not read back when its structure is broken: %j',
    (broken) => {
      expect(scenarioDraftSchema.safeParse(broken && { ...draft, ...broken }).success).toBe(false);
    },
  );
});

describe('drugs', () => {
  const withSpare = (draft, drugId) =>
    edited(draft, ({ initialState }) =>
      initialState.spares.push(newContainerDraft('pump', drugId)),
    );

  test('one that is picked is copied in', () => {
    expect(copiesIn(withSpare(named(), 'ICU:heparin'), library)).toEqual(['ICU:heparin']);
  });

  test('an unused copy is dropped, unless the scenario came with it', () => {
    const draft = { ...named(), drugs: [libraryDrug('ICU:heparin')] };
    expect(copiesIn(draft, library, [])).toEqual([]);
    expect(copiesIn(draft, library, draft.drugs)).toEqual(['ICU:heparin']);
  });

  test('one that is only ordered brings each entry with its label', () => {
    const prescription = { ...prescribe(libraryDrug('ICU:heparin'), ['A']), dose: 900 };
    const draft = edited(named(), ({ initialState }) =>
      initialState.orders.push({ ...newOrder('order'), prescription }),
    );
    expect(copiesIn(draft, library)).toEqual(['ICU:heparin', 'ICU:heparin-by-weight']);
  });

  test('a change of care area takes that area’s entry, and marks a drug that it lacks', () => {
    const moved = (id, area) => withCareArea(builtIn(id), careArea(area), library);
    expect(copiesIn(moved('door-open', 'ICU'), library)).toEqual(['ICU:heparin']);
    expect(faultsOf(moved('battery-failure', 'MS'))).toEqual([
      'initialState.modules.0.hanging.drugId otherCareArea',
      'initialState.modules.0.programmed.drugId otherCareArea',
    ]);
  });

  test('only an entry that was edited counts as changed', () => {
    const copies = builtIns.flatMap(({ drugs }) => drugs);
    const heparin = { ...libraryDrug('MS:heparin'), softMax: 1800 };
    expect(changedEntries(copies, library)).toEqual([]);
    expect(changedEntries(copies, [heparin])).toEqual([heparin]);
  });
});

describe('steps', () => {
  test('new ones come a minute apart, and ahead of the End', () => {
    expect(withNewStep(withNewStep([], 'a'), 'b').map((step) => step.offsetSec)).toEqual([0, 60]);
    const draft = builtIn('septic-shock');
    const steps = withNewStep(draft.steps, 'new');
    expect(steps.at(-2).id).toBe('new');
    expect(faultsOf({ ...draft, steps })).toEqual([]);
  });

  test('a copy has ids of its own, for its orders too', () => {
    const draft = builtIn('normal-infusion');
    const steps = withStepCopied(draft.steps, 1, newId);
    expect(steps[2].orders[0].prescription).toEqual(steps[1].orders[0].prescription);
    expect(faultsOf({ ...draft, steps })).toEqual([]);
  });

  test('another event drops what only the old one needed', () => {
    const { steps, initialState } = builtIn('pressor-occlusion');
    const hanging = withEvent(steps[0], 'hang', initialState.modules);
    expect(hanging).toMatchObject({ site: null, container: { syringeSizeMl: null } });
    expect(withEvent(hanging, 'air', initialState.modules).container).toBeNull();
  });
});

describe('the pump as it is now', () => {
  const restaged = ({ pump }, entries = library) =>
    playing(readScenario(withStartFromPump(named(), pump, entries, newId), entries).scenario);
  const figures = (bedside, slot) => {
    const { deliveredMl: _sinceTheStart, ...channel } = bedside.channel(slot);
    return channel;
  };

  test('gives the same channels, also when the library has lost the entry', () => {
    const drug = libraryDrug('ICU:norepinephrine-4mg');
    const live = running({ drug, weightKg: 71, dose: 1, override: true })
      .attach('C', 'syringe')
      .program({ slot: 'C', syringeSizeMl: 20, rate: 6, vtbi: 18 })
      .wait(minutes(30));
    const copy = restaged(live, []);
    expect(figures(copy, 'A')).toEqual({ ...figures(live, 'A'), rateMlH: 266.3, dose: 1 });
    expect(figures(copy, 'C')).toEqual({ ...figures(live, 'C'), vtbiLeftMl: 15 });
  });

  test.each(builtIns)('gives the start of $id back', (scenario) => {
    const { pump } = playing(scenario);
    const copy = restaged({ pump }).pump;
    expect(copy.modules).toEqual(pump.modules);
    expect(copy.power).toEqual(pump.power);
    expect(copy.bedside).toEqual({
      ...pump.bedside,
      orders: pump.bedside.orders.map((order) => ({ ...order, id: expect.any(String) })),
    });
  });

  test('leaves the typed patient alone where the pump has none', () => {
    const draft = builtIn('wrong-weight');
    const { initialState } = withStartFromPump(draft, idle().pump, library, newId);
    expect(initialState.patient).toEqual(draft.initialState.patient);
    expect(initialState.modules).toMatchObject([{ slot: 'A', programmed: null }]);
  });
});
