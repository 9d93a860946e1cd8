// Expo's rules, plus the one-way imports described in docs/architecture.md.
const { builtinModules } = require('node:module');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const FOLDERS = [
  'app',
  'ui',
  'state',
  'device',
  'theme',
  'core',
  'server',
  'scripts',
  'dev',
  'tests',
  'bench',
];
const MAY_IMPORT = {
  app: ['ui', 'state', 'device', 'theme', 'core'],
  ui: ['state', 'device', 'theme', 'core'],
  state: ['device', 'core'],
  device: ['core'],
  theme: [],
  core: [],
  server: ['core'],
  scripts: ['server', 'core', 'theme'],
  dev: ['scripts', 'server', 'core'],
};
const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)).map((other) => `./${other}`),
  message: `${folder}/ may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const heavyIndexes = [
  'phosphor-react-native',
  '@expo-google-fonts/figtree',
  '@expo-google-fonts/noto-sans-thai',
].map((name) => ({ name, message: 'Import the one icon or weight: the index bundles them all.' }));

module.exports = defineConfig([
  { ignores: ['dist/', 'var/', 'android/', 'ios/', '.expo/', 'public/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { paths: heavyIndexes }],
      'react-hooks/exhaustive-deps': 'error',
      // Node cannot import the named exports of CommonJS packages such as dayjs, which this rule asks for.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules,
          patterns: [
            {
              regex: '^(node:|react|expo|@expo|@react)',
              message: 'core/ runs everywhere: hand it a clock, storage or transport.',
            },
          ],
        },
      ],
    },
  },
]);
