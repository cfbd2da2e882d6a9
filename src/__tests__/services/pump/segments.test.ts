import { hours, idle, libraryDrug, minutes, running } from '../../support/bedside';

const saline = libraryDrug('ICU:sodium-chloride');
const heparin = (weightKg = 75, vtbi = 250) =>
  running({ drug: libraryDrug('ICU:heparin-by-weight'), weightKg, dose: 18, vtbi });

describe('a secondary', () => {
  const piggyback = () =>
    running({ drug: saline, rate: 75, vtbi: 1000 })
      .soft('secondary')
      .choose(libraryDrug('ICU:cefazolin'))
      .enter()
      .enter(30)
      .confirmAndStart();

  test('runs first, and the primary resumes when its VTBI ends', () => {
    const bedside = piggyback().wait(minutes(15));
    expect(bedside.channel('A')).toMatchObject({ rateMlH: 100, secondaryBagMl: 25, bagMl: 1025 });
    expect(bedside.wait(minutes(75)).channel('A')).toMatchObject({
      segment: 'primary',
      vtbiLeftMl: 925,
      secondaryBagMl: 0,
      bagMl: 950,
      alarms: [],
    });
  });

  test.each([
    ['its clamp shut', { type: 'toggleClamp', slot: 'A', hook: 'secondary' }],
    ['its bag too low', { type: 'toggleSecondaryHeight', slot: 'A' }],
  ])('with %s, drains the primary at its own rate, with no alarm', (_, command) => {
    expect(piggyback().send(command).wait(minutes(15)).channel('A')).toMatchObject({
      vtbiLeftMl: 25,
      secondaryBagMl: 50,
      bagMl: 1000,
      alarms: [],
    });
  });

  test('can be stopped early', () => {
    const bedside = piggyback().wait(minutes(6)).soft('secondary').soft('stopSecondary');
    expect(bedside.channel('A')).toMatchObject({ rateMlH: 75, secondaryBagMl: null });
    expect(bedside.logged('secondaryEnded')[0].detail).toMatchObject({
      countedMl: 10,
      early: true,
    });
  });

  test('is refused, with the reason, where it does not belong', () => {
    expect(heparin().soft('secondary').refusal.code).toBe('secondaryOnDrug');
    const syringe = idle().attach('B', 'syringe');
    syringe.program({ slot: 'B', syringeSizeMl: 1, rate: 1, vtbi: 1 }).soft('secondary');
    expect(syringe.refusal.code).toBe('secondaryOnSyringe');
    const fluid = running({ rate: 75 }).soft('secondary').choose(libraryDrug('ICU:heparin'));
    expect(fluid.refusal.code).toBe('secondaryNotIntermittent');
  });
});

describe('a bolus', () => {
  const bolus = () => heparin().soft('bolus').enter(80).enter().confirmAndStart();

  test('ends by itself, out of the VTBI, and the continuous rate resumes', () => {
    const bedside = bolus();
    expect(bedside.channel('A')).toMatchObject({ dose: 80, rateMlH: 360, vtbiLeftMl: 60 });
    bedside.wait(minutes(70));
    expect(bedside.channel('A')).toMatchObject({ rateMlH: 13.5, vtbiLeftMl: 176.5, alarms: [] });
  });

  test('can be stopped early', () => {
    const bedside = bolus().wait(minutes(2)).soft('stopBolus');
    expect(bedside.channel('A')).toMatchObject({ rateMlH: 13.5, deliveredMl: 12 });
  });

  test('has its own limits, cap and shortest time', () => {
    const breachOf = (bedside) => bedside.refusal.breach;
    expect(heparin().soft('bolus').enter(90).display.prompt).toMatchObject({ limit: 80 });
    expect(breachOf(heparin().soft('bolus').enter(101))).toMatchObject({ limit: 100 });
    expect(breachOf(heparin(130).soft('bolus').enter(80))).toMatchObject({
      value: 10_400,
      limit: 10_000,
      unit: 'units',
    });
    expect(breachOf(heparin().soft('bolus').enter(80).enter(9))).toMatchObject({ limit: 10 });
  });

  test('is checked again after a change of weight', () => {
    const bedside = heparin().soft('bolus').enter(80).enter().soft('changeWeight').enter(130);
    expect(bedside.enter().refusal.breach).toMatchObject({ limit: 10_000 });
  });

  test('asks for a weight where only the bolus is dosed by it', () => {
    const bedside = running({ drug: libraryDrug('ICU:diltiazem'), dose: 10, vtbi: 125 });
    bedside.soft('bolus').enter(80).enter(0.25).enter().confirmAndStart();
    expect(bedside.channel('A')).toMatchObject({ vtbiLeftMl: 20, rateMlH: 400 });
  });

  test('is refused where the entry allows none, or more than is left, also at START', () => {
    expect(running({ drug: saline, rate: 75 }).soft('bolus').refusal.code).toBe('bolusNotAllowed');
    const tooLarge = { code: 'bolusTooLarge', volumeMl: 60, leftMl: 50 };
    expect(heparin(75, 50).soft('bolus').enter(80).refusal).toEqual(tooLarge);
    const slow = heparin(75, 63.5).soft('bolus').enter(80).enter().press('enter').wait(hours(1));
    expect(slow.press('start').refusal).toEqual(tooLarge);
  });
});

describe('a hold', () => {
  test('delivers nothing, then reminds, and waits for RESTART', () => {
    const bedside = heparin().soft('hold').enter(60).speed(60).wait(minutes(2));
    expect(bedside.alarmTimes('holdEnded')).toEqual([3600]);
    expect(bedside.channel('A').deliveredMl).toBe(0);
    expect(bedside.press('restart').channel('A')).toMatchObject({ state: 'running', alarms: [] });
  });

  test('that is ended early gives no reminder', () => {
    const bedside = heparin().soft('hold').enter(30).wait(minutes(5)).press('restart');
    expect(bedside.wait(hours(1)).channel('A')).toMatchObject({ deliveredMl: 13.5, alarms: [] });
  });
});
