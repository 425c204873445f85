import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/__tests__/**', '**/test/**', 'e2e/**'];

/** Matches another workspace, by its package name or by a relative path into it. */
const workspaces = (...names) => ({
  regex: `^(@graat/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run one way: dev and tests → frontend, backend → domain.',
});

const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'e2e/output/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: tests,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  { files: ['frontend/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  forbid(['domain/src/**'], workspaces('frontend', 'backend', 'dev', 'e2e'), {
    regex: '^(react|expo|hono|@hono/|pg$|node:)',
    message: 'The domain is pure: it runs on the phone and on the server alike.',
  }),
  forbid(['backend/src/**'], workspaces('frontend', 'dev', 'e2e')),
  forbid(['frontend/index.ts', 'frontend/src/**'], workspaces('backend', 'dev', 'e2e')),
  forbid(['frontend/src/**/{screens,components}/**'], workspaces('backend', 'dev', 'e2e'), {
    regex: '(^|/)(store|services)(/|$)|^(axios|react-redux)$',
    allowTypeImports: true,
    message: 'A screen calls hooks, a hook the store, the store the services.',
  }),
);
