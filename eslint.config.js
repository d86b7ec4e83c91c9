import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const mayNotImport = (files, ...group) => ({
  files: [files],
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

export default defineConfig(
  { ignores: ['dist', 'test-results', 'frontend/{ios,android,.expo}'] },
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: [...tests, '**/*.js'],
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        process: 'readonly',
        console: 'readonly',
        require: 'readonly',
        module: 'readonly',
        __dirname: 'readonly',
      },
    },
  },
  mayNotImport('domain/**', 'node:*', 'react*', 'expo*', '**/backend/**', '**/frontend/**'),
  mayNotImport('backend/**', '**/frontend/**', '**/testing/**'),
  mayNotImport('frontend/**', '**/backend/**', '**/testing/**'),
  { files: ['frontend/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: ['frontend/theme/**', ...tests],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|white$|black$)/]',
          message: 'Colours belong in theme/.',
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Words belong in domain/i18n/.' },
        {
          selector: 'JSXAttribute[name.name=/^(label|title|placeholder|aria-label)$/] > Literal',
          message: 'Words belong in domain/i18n/.',
        },
      ],
    },
  },
);
