import { workbook, type Rows } from './workbooks';

// A workbook in the manner of pump software's exports. All its figures are made up.

const PROFILES = ['Adult ICU', 'Cardiac ICU', 'Emergency', 'Med-Surg', 'Oncology', 'Labour ward'];

const ENTRY_HEADERS = [
  'Line Item',
  'Profile',
  'Drug Name',
  'Therapy Name',
  'Drug Amount  (- - = custom concentration)',
  'Drug Amount Units',
  'Diluent Volume (- - = custom concentration)',
  'Diluent Volume Units',
  'Concentration',
  'Module (P = pump, S = syringe)',
  'Dosing Units',
];

function limitHeaders(group: string, limits: string): string[] {
  return limits.split(',').map((limit) => `${group}  Limits ${limit}`);
}

const CONCENTRATION_HEADERS = [
  'Conc. Limits Units',
  ...limitHeaders('Conc.', 'Hard Min,Soft Min,Soft Max'),
];

const CONTINUOUS = [
  ['Milrinone', 20, 'mg', 100, 'mcg/kg/min', 0.125, 0.5, 0.75, 'mcg/kg', 50],
  ['Heparin', 25000, 'unit', 500, 'unit/h', 400, 2000, null, 'unit', 5000],
  ['Oxytocin', 10, 'unit', 1000, 'milliunit/min', 1, 20, 40, null, null],
  ['Magnesium sulfate', 20, 'gram', 500, 'gram/h', 1, 2, null, 'gram', 4],
  ['Epoprostenol', 0.5, 'mg', 100, 'nanogram/kg/min', 2, 40, 100, null, null],
  ['Norepinephrine', 4, 'mg', 250, 'mcg/kg/min', 0.01, 0.1 * 3, 1, null, null],
] as const;

/** Every 25th row is a concentration typed at the bedside. */
export function continuousRows(count: number): Rows {
  const rows = Array.from({ length: count }, (_, index) => {
    const [name, amount, unit, volume, doseUnit, softMin, softMax, hardMax, bolusUnit, bolusMax] =
      CONTINUOUS[index % CONTINUOUS.length] ?? CONTINUOUS[0];
    const round = Math.floor(index / CONTINUOUS.length);
    const protocol = Math.floor(round / PROFILES.length);
    const isCustom = index % 25 === 24;
    return [
      ...[index + 1, PROFILES[round % PROFILES.length] ?? null, name],
      ...[protocol > 0 ? `protocol ${protocol}` : null, isCustom ? '- -' : amount, unit],
      ...[isCustom ? '- -' : volume, 'mL', isCustom ? null : `${amount / volume} ${unit}/mL`, 'P'],
      ...[doseUnit, softMin, softMax, hardMax, softMin, bolusUnit, null, bolusMax, null, null],
      ...[bolusUnit && `${bolusUnit}/min`, null, bolusUnit && 7, bolusUnit && 9, null],
      ...[`${unit}/mL`, 0.001, 0.002, 777, 'No', index % 4 === 0 ? 'High-alert drug' : null],
    ];
  });
  const headers = [
    ...ENTRY_HEADERS,
    ...[...limitHeaders('Dose', 'Soft Min,Soft Max,Hard Max'), 'Dose Initial Value'],
    ...['Bolus Dose Units', ...limitHeaders('Bolus Dose', 'Soft Min,Soft Max,Hard Max')],
    ...['Bolus Dose Initial Value', 'Bolus Dose Admin Rate Units'],
    ...limitHeaders('Bolus Dose Admin Rate', 'Soft Min,Soft Max,Hard Max,Initial Value'),
    ...[...CONCENTRATION_HEADERS, 'Anesthesia Only', 'Clinical Advisory Name'],
  ];
  return [[null, 'Continuous drugs (training data set)'], headers, ...rows];
}

function intermittentRows(count: number): Rows {
  const rows = Array.from({ length: count }, (_, index) => [
    ...[index + 1, PROFILES[index % PROFILES.length] ?? null],
    ...[`Antibiotic ${Math.floor(index / PROFILES.length) + 1}`, null, 1, 'gram', 100, 'mL', null],
    ...['P', ['mg', 'mg/kg', 'mg/m2'][index % 3] ?? null, 500, 1500, 2000],
    ...['00:15', '00:30', '01:30', '01:00', 'mg/mL', 1, 2, 50],
  ]);
  const headers = [
    ...ENTRY_HEADERS,
    ...limitHeaders('Dose', 'Soft Min,Soft Max,Hard Max'),
    ...limitHeaders('Duration', 'Hard Min (hh:mm),Soft Min (hh:mm),Soft Max (hh:mm)'),
    ...['Duration Initial Value', ...CONCENTRATION_HEADERS],
  ];
  return [[null, 'Intermittent drugs (training data set)'], headers, ...rows];
}

function settingRows(title: string): Rows {
  const rows = PROFILES.map((profile, index) => [index + 1, profile, title, 'Enabled', 999]);
  return [[null, title], ['Line Item', 'Profile', 'Setting Name', 'Value', 'Max Rate'], ...rows];
}

/** 21 sheets, with 150 continuous rows of 31 columns and 950 intermittent rows. */
export function pharmacyWorkbook(): Promise<Uint8Array> {
  const others = (titles: string): Record<string, Rows> =>
    Object.fromEntries(titles.split(',').map((title) => [title, settingRows(title)]));
  return workbook({
    Cover: [[null, 'Data set report'], [], ['Name', 'Training data set'], ['Version', '12.1']],
    ...others('Contents,Approvals,Profiles,Unit settings,Pump settings,Syringe settings'),
    'Master Drug List': [['Drug Name', 'Alias', 'Code'], ...CONTINUOUS.map(([name]) => [name])],
    Intermittent: intermittentRows(950),
    'PCA Drugs': continuousRows(4),
    'Continuous-Bolus': continuousRows(150),
    ...others(
      'Fluids,Therapies,Advisories,Channel labels,Syringes,Alarms,Pressure,KVO,Units,Notes',
    ),
  });
}
