import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'src/testing/**'];

const restrictedPaths = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Dimensions', 'Modal', 'useWindowDimensions'],
    message: 'Use Dialog, Sheet or useSafeAreaFrame.',
  },
  { name: 'lucide-react-native', message: 'Metro does not tree-shake: import icons/<name>.' },
  { name: 'date-fns', message: 'Metro does not tree-shake: import date-fns/<name>.' },
];
/** Props that work in the preview and do nothing on a phone. */
const previewOnlyProps = [
  { selector: 'JSXAttribute[name.name="aria-live"]', message: 'Use useAnnouncement.' },
  {
    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
    message: 'Use accessibilityRole="adjustable".',
  },
  {
    selector: '[name.name="ActivityIndicator"] > JSXAttribute[name.name="aria-label"]',
    message: 'Use accessible and accessibilityLabel.',
  },
];
const devPattern = {
  group: ['**/dev/**', 'react-native-web', 'react-dom'],
  message: 'The app must not import development code.',
};

export default defineConfig(
  globalIgnores([
    '.cache',
    'android',
    'ios',
    'out',
    'server',
    'test-results',
    'vendor',
    '**/generatedApi.ts',
  ]),
  javascript.configs.recommended,
  typescript.configs.recommended,
  { files: ['{src,dev}/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['**/*.js', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: restrictedPaths, patterns: [devPattern] }],
      'no-restricted-syntax': ['error', ...previewOnlyProps],
    },
  },
  {
    files: ['src/artwork/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            devPattern,
            {
              group: ['**/screens/**', '**/store/**', '**/services/**', '**/hooks/**'],
              allowTypeImports: true,
              message: 'artwork/ must not depend on screens, the store or HTTP.',
            },
          ],
        },
      ],
    },
  },
);
