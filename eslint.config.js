// @ts-expect-error -- The package has no types.
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'test-results', 'apps/mobile/{android,ios}']),
  typescript.configs.strict,
  { files: ['apps/mobile/**'], extends: [expo], settings: { react: { version: '19' } } },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await fc.assert, or a failing property passes its test.',
        },
        {
          selector: ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/^ +$/]',
          message:
            'A space outside a Text crashes on a phone, though not on the web. Inside one, put it in the string.',
        },
      ],
      // TypeScript checks imports itself, and knows the workspace's aliases.
      'import/no-unresolved': 'off',
    },
  },
  {
    // Metro, Babel, Tailwind and Jest load these as CommonJS.
    files: ['apps/mobile/*.js', 'apps/mobile/plugins/*.js', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
