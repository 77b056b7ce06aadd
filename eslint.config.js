import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A feature imports only those before it. */
const features = [
  ...[
    'business',
    'texting',
    'media',
    'team',
    'accounts',
    'alerts',
    'templates',
    'contacts',
    'inbox',
    'calls',
  ],
  ...[
    'schedule',
    'campaigns',
    'slot-offers',
    'tracking',
    'live-docs',
    'payments',
    'reviews',
    'reports',
    'first-steps',
  ],
];

/** What stands beside the features, and imports none of them. */
const sharedFolders = {
  contract: ['core'],
  server: ['core', 'database', 'events', 'tasks', 'http', 'pages'],
  app: ['ui', 'sync', 'device'],
};

const allowedWorkspaces = {
  contract: [],
  server: ['contract'],
  app: ['contract'],
  prod: ['server', 'contract'],
  dev: ['server', 'contract'],
};

const workspaceZones = Object.entries(allowedWorkspaces).map(([name, allowed]) => ({
  target: `${name}/src`,
  from: [...Object.keys(allowedWorkspaces), 'test', 'bench'].filter(
    (other) => other !== name && !allowed.includes(other),
  ),
}));

const featureZones = Object.entries(sharedFolders).flatMap(([workspace, shared]) => {
  const folders = (names) => names.map((name) => `${workspace}/src/${name}`);
  return [
    { target: folders(shared), from: folders(features) },
    ...features.slice(0, -1).map((name, index) => ({
      target: folders([name]),
      from: folders(features.slice(index + 1)),
    })),
  ];
});

const tests = ['**/*.test.{ts,tsx}', '**/*.journey.ts', 'app/test/**'];
const missingOnPhones = [
  'crypto',
  'window',
  'document',
  'localStorage',
  'sessionStorage',
  'navigator',
  'location',
  'history',
];

function forbidSyntax(files, selector, message) {
  const rules = { 'no-restricted-syntax': ['error', { selector, message }] };
  return { files: [files], ignores: tests, rules };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    'test-results',
    'playwright-report',
    '**/expo-env.d.ts',
  ]),
  js.configs.recommended,
  { files: ['app/**', 'dev/**/*.tsx'], extends: [expo] },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['server/src/**/assets/*.js', 'bench/browser/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked, importPlugin.flatConfigs.typescript],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import/resolver': { typescript: { project: 'app/tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // The rule's own shortcut rebuilds the whole graph for every file.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': ['error', { zones: [...workspaceZones, ...featureZones] }],
      // TypeScript checks these itself, without parsing every library again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,contract}/src/**'],
    ignores: ['**/*.web.{ts,tsx}', ...tests],
    rules: { 'no-restricted-globals': ['error', ...missingOnPhones] },
  },
  // Either import would put all of zod into the browser build.
  forbidSyntax(
    'contract/src/**',
    "ImportDeclaration[source.value='zod'][importKind='value'] > ImportSpecifier",
    "Write `import * as z from 'zod'`.",
  ),
  forbidSyntax(
    'app/src/**',
    "ImportDeclaration[source.value='zod'][importKind='value']",
    'Use `shapeOf` from the contract.',
  ),
  {
    files: [...tests, '*.config.ts'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
);
