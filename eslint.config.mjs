import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**'];
const DOMAIN = 'packages/domain/src/**';
const CLIENT = 'packages/client/src/**';
const SERVER = 'apps/server/src/**';
const APP = 'apps/mobile/src/**';

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const otherApp = (regex) => ({ regex, message: 'The app and the server share only the domain package.' });

/** The features that others may use, lowest first. Each may use only those before it; the rest may use them all. */
const SERVER_LENDERS = [
  'geocode',
  'orgs',
  'auth',
  'route-sheet',
  'billing',
  'directory',
  'jobs',
  'messages',
  'photos',
  'escalation',
];
const APP_LENDERS = [
  'addresses',
  'alerts',
  'offline',
  'messages',
  'photos',
  'auth',
  'billing',
  'partners',
  'team',
  'directory',
  'driver',
  'settings',
  'job',
  'desk',
];

function featureZones(source, lenders) {
  return readdirSync(new URL(`${source}/features`, import.meta.url)).map((feature) => {
    const below = lenders.includes(feature) ? lenders.slice(0, lenders.indexOf(feature)) : lenders;
    return {
      target: `${source}/features/${feature}`,
      from: `${source}/features`,
      except: [`./${feature}`, ...below.map((lender) => `./${lender}/index.ts`)],
      message: 'A feature uses only the index.ts of a lender listed before it in eslint.config.mjs.',
    };
  });
}

const floorZone = (source, floors, above) => ({
  target: floors.map((name) => `${source}/${name}`),
  from: above.map((name) => `${source}/${name}`),
  message: 'A lower floor may not depend on a higher one.',
});
const SERVER_FLOORS = [
  'backup',
  'config.ts',
  'context.ts',
  'core',
  'db',
  'http',
  'outbound',
  'runtime',
  'settings',
];

// Node has all of these, so no test would notice that a phone lacks them.
const BEYOND_HERMES = [
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)$/]",
    message: "Hermes's Intl has only Collator, NumberFormat and DateTimeFormat.",
  },
  {
    selector: "Property[key.name='signDisplay'], Property[key.name='notation'][value.value='compact']",
    message: "On iOS, Hermes's NumberFormat has neither signDisplay nor compact notation.",
  },
];
const READING_THE_CLOCK = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: 'Rules take the time as an argument.',
};

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache}/',
    'apps/mobile/{android,ios,public}/',
    'data*/',
    '{test-results,playwright-report}/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: [DOMAIN, CLIENT, SERVER, APP].map((folder) => `${folder}/*.{ts,tsx}`),
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true, ignoreVoidReturningFunctions: true },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            floorZone('apps/server/src', SERVER_FLOORS, ['features']),
            ...featureZones('apps/server/src', SERVER_LENDERS),
            floorZone('apps/mobile/src', ['platform'], ['sync']),
            floorZone(
              'apps/mobile/src',
              ['platform', 'ui', 'sync', 'i18n'],
              ['parts', 'features', 'shell', 'app'],
            ),
            floorZone('apps/mobile/src', ['parts'], ['features', 'shell', 'app']),
            floorZone('apps/mobile/src', ['features'], ['app']),
            ...featureZones('apps/mobile/src', APP_LENDERS),
          ],
        },
      ],
    },
  },
  {
    files: [`${DOMAIN}/*.ts`],
    ignores: TESTS,
    rules: {
      ...forbidImports({
        regex: '^(node:|react|expo|@taxi/)|/apps/',
        message: 'The domain is pure: no I/O, no React, nothing from the apps.',
      }),
      'no-restricted-syntax': ['error', ...BEYOND_HERMES, READING_THE_CLOCK],
    },
  },
  {
    files: [`${CLIENT}/*.ts`],
    ignores: TESTS,
    rules: {
      ...forbidImports({
        regex: '^(node:|p?react|expo|@/)|/apps/',
        message: 'The client runs in the app and on a light page, so it uses nothing of either.',
      }),
      'no-restricted-syntax': ['error', ...BEYOND_HERMES],
    },
  },
  {
    files: [`${SERVER}/*.ts`],
    ignores: TESTS,
    rules: forbidImports(otherApp('^@taxi/mobile|/mobile/')),
  },
  {
    files: [`${APP}/*.{ts,tsx}`],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      ...forbidImports(otherApp('^(node:|@taxi/server)|/server/src/')),
      'no-restricted-syntax': ['error', ...BEYOND_HERMES],
      // React ignores what an event handler returns.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    // Tests, benchmarks and tools fail loudly on a missing value, which is what they should do.
    files: [...TESTS, '{bench,e2e,simulation}/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    // Metro, Babel and Jest load these as CommonJS, and Jest's mock factories cannot use imports.
    files: ['apps/mobile/**/*.{js,cjs}', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
