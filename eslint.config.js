import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.demo/', 'data/']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'apps/*/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      // tsc already checks imports, and these rules parse every library again to do it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // These rules are about what Metro inlines into the app.
    ignores: ['apps/mobile/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // There is no React here, so a name that starts with "use" is no hook.
    files: ['apps/server/**', 'e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
