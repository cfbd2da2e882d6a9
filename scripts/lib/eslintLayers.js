/** The architecture as ESLint rules: imports run one way, and the core is pure. */
const path = require('node:path');

const service = (name) => `src/services/${name}`;

/** Each of these may import only those before it. */
const CORE = [
  'src/utils',
  ...['clinical', 'pump', 'scenario', 'session', 'debrief', 'practice'].map(service),
];
const coreBefore = (folder) => CORE.slice(0, CORE.indexOf(folder));

const UNWORDED = [...CORE, ...['lock', 'library', 'records'].map(service)];
const PURE = [...UNWORDED, service('transfer')];
const PORTS = service('ports.ts');
const WORDING = [service('i18n'), service('reports')];

const MAY_IMPORT = {
  ...Object.fromEntries(CORE.map((folder) => [folder, coreBefore(folder)])),
  [service('library')]: coreBefore(service('pump')),
  [service('lock')]: ['src/utils'],
  [service('records')]: [...CORE, service('lock')],
  [service('i18n')]: UNWORDED,
  [service('reports')]: [...UNWORDED, service('i18n')],
  [service('transfer')]: [...UNWORDED, ...WORDING],
  [PORTS]: PURE,
  [service('device')]: ['src/utils', PORTS],
  [service('storage')]: [...PURE, PORTS],
  [service('runtime')]: [...PURE, ...WORDING, PORTS],
  'src/components': [...PURE, service('i18n')],
  'src/screens': [...PURE, ...WORDING, PORTS, service('runtime'), 'src/components'],
  app: ['src/screens'],
};

const zones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
  target: layer,
  from: 'src',
  except: [layer, ...allowed]
    .filter((folder) => folder.startsWith('src/'))
    .map((folder) => path.posix.relative('src', folder)),
  message: `${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const NOT_SHIPPED = {
  target: ['index.tsx', 'app', 'src'],
  from: ['dev', 'scripts'],
  message: 'Nothing shipped imports dev tooling.',
};

const IMPURE = 'The core is pure: take time, randomness and the device as arguments.';
const IMPURE_GLOBALS = [
  ...['Date', 'performance', 'crypto', 'setTimeout', 'setInterval', 'requestAnimationFrame'],
  ...['window', 'document', 'navigator', 'localStorage', 'fetch', 'process', 'globalThis'],
];

module.exports = [
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: path.resolve(__dirname, '../..'), zones: [...zones, NOT_SHIPPED] },
      ],
    },
  },
  {
    files: PURE.map((folder) => `${folder}/**/*.{ts,tsx}`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|zustand|node:)', message: IMPURE }] },
      ],
      'no-restricted-globals': [
        'error',
        ...IMPURE_GLOBALS.map((name) => ({ name, message: IMPURE })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: IMPURE },
      ],
    },
  },
  {
    files: ['src/components/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/services/(?!i18n/)',
              allowTypeImports: true,
              message: "Components take only the core's types: props in, callbacks out.",
            },
          ],
        },
      ],
    },
  },
];
