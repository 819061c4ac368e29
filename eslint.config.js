import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { configs as typescript } from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** The app's layers from the top. A layer imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'providers',
  'services',
  'database',
  'device',
  'language',
  'theme',
];
const WITHOUT_REACT = ['services', 'database', 'language'];

const NO_DEV = { regex: '(^|/)dev/', message: 'What ships never imports from dev/.' };
const NO_REACT = {
  regex: '^(react|expo|@react-|@expo/|@/device/adapters)',
  message: 'This layer also runs in Node.',
};
const ONE_TRANSLATION = {
  regex: '^react-i18next$',
  message: 'Take useTranslation from providers/LanguageProvider, which costs far less.',
};

const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }],
});

const layerRules = LAYERS.map((layer, depth) => {
  const above = LAYERS.slice(0, depth).join('|');
  const patterns = [];
  if (above)
    patterns.push({
      regex: `^(@/|(\\.\\./)+)(${above})/`,
      message: 'Imports only point down the layers.',
    });
  if (WITHOUT_REACT.includes(layer)) patterns.push(NO_REACT);
  if (layer !== 'providers') patterns.push(ONE_TRANSLATION);
  return { files: [`${APP}/${layer}/**`], ignores: TESTS, rules: forbidImports(...patterns) };
});

const HERMES_LACKS = [
  { property: 'toSorted' },
  { property: 'toWellFormed' },
  { property: 'localeCompare' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((builtIn) => ({ ...builtIn, message: 'Hermes lacks it, or is far too slow at it.' }));

const RAW_COLOUR = '/#[0-9a-f]{3,8}\\b|rgba?\\(|(^|\\s)dark:/i';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  expo,
  {
    rules: {
      // TypeScript and the bundlers check these, and know the workspaces' exports and paths.
      ...Object.fromEntries(
        [
          'no-unresolved',
          'namespace',
          'named',
          'default',
          'export',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal', 'unknown'], 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'parent', position: 'before' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      ...Object.assign({}, ...typescript.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  ...layerRules,
  {
    files: [`${APP}/**`, 'packages/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_LACKS],
      'no-restricted-globals': [
        'error',
        'Intl',
        'crypto',
        'Buffer',
        'process',
        'window',
        'document',
      ],
    },
  },
  {
    files: ['packages/domain/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports({
        regex: '^(node:|@/|@jorakhata/|react|expo)',
        message: 'The domain is pure.',
      }),
      'no-restricted-properties': [
        'error',
        ...HERMES_LACKS,
        { object: 'Date', property: 'now', message: 'The domain has no clock.' },
        { object: 'Math', property: 'random', message: 'The domain has no randomness.' },
      ],
    },
  },
  {
    files: ['apps/server/**'],
    ignores: TESTS,
    rules: forbidImports({
      regex: '^@/',
      message: 'The server shares only the domain with the app.',
    }),
  },
  {
    files: ['dev/simulation/truth/model/**'],
    rules: forbidImports({
      regex: '^(?!\\./|(\\.\\./)+acting/dice$)',
      message: 'The model shares no code with the product.',
    }),
  },
  {
    files: [`${APP}/{navigation,screens,components}/**`],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'text',
              'hint',
              'body',
              'caption',
              'placeholder',
              'aria-label',
            ],
          },
          callees: { exclude: ['t', 'format\\.\\w+'] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${RAW_COLOUR}], TemplateElement[value.raw=${RAW_COLOUR}]`,
          message: 'Use a role from the palette.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=Pressable]:not(:has(JSXAttribute[name.name=onPressIn]))',
          message: 'Use Tappable, which guards against a double tap.',
        },
      ],
    },
  },
);
