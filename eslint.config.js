import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['test/**/*.{js,jsx,cjs}', '**/__tests__/**/*.{js,jsx,mjs}'];

/** Returns an import pattern that matches `workspaceNames` by package name or by relative path. */
function forbidWorkspaces(...workspaceNames) {
	return {
		regex: `^(@curvalis/|(\\.\\./)+)(${workspaceNames.join('|')})(/|$)`,
		message: 'Imports run one way: dev -> mobile -> domain <- server <- dev.',
	};
}

/** Returns a config that rejects imports matching `patterns` in `files`, tests excepted. */
function restrictImports(files, patterns) {
	return {
		files,
		ignores: TEST_FILES,
		rules: { 'no-restricted-imports': ['error', { patterns }] },
	};
}

const NODE_MODULES_PATTERN = { regex: '^node:', message: 'Hermes has no Node modules.' };
const REACT_PATTERN = {
	regex: '^(@/|@?react|@?expo)',
	message: 'This directory also runs on plain Node: no React, Expo or "@/" imports.',
};
const NATIVE_DIALOG_PATTERN = {
	regex: '^react-native$',
	importNames: ['ActionSheetIOS', 'Alert', 'Modal'],
	message: 'A native dialog can open above the lock screen. Use those in components/ui.',
};
const MOBILE_PATTERNS = [
	forbidWorkspaces('server', 'dev', 'test'),
	NODE_MODULES_PATTERN,
	NATIVE_DIALOG_PATTERN,
];

export default defineConfig([
	globalIgnores(['**/.expo/', '**/dist/', 'coverage/', '{mobile,dev}/{ios,android}/']),
	{
		files: ['**/*.{js,jsx,mjs,cjs}'],
		extends: [js.configs.recommended],
		rules: {
			eqeqeq: ['error', 'smart'],
			'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
			'no-var': 'error',
			'prefer-const': 'error',
		},
	},
	{
		files: ['{mobile,dev}/**/*.{js,jsx}', 'test/**/*.jsx'],
		extends: [expoConfig],
		languageOptions: { ecmaVersion: 'latest' },
		settings: {
			'import/ignore': ['node_modules'],
			'import/resolver': { typescript: { project: 'mobile/jsconfig.json' } },
		},
	},
	{
		files: ['{server,bench}/**/*.js', '**/*.{mjs,cjs}', '**/*.config.js', ...TEST_FILES],
		languageOptions: { globals: globals.node },
	},
	{ files: TEST_FILES, languageOptions: { globals: globals.jest } },
	restrictImports(
		['domain/**/*.js'],
		[forbidWorkspaces('mobile', 'server', 'dev', 'test'), NODE_MODULES_PATTERN, REACT_PATTERN],
	),
	restrictImports(['server/**/*.js'], [forbidWorkspaces('mobile', 'dev', 'test')]),
	restrictImports(['mobile/*/**/*.{js,jsx}', 'mobile/{index.js,App.jsx}'], MOBILE_PATTERNS),
	restrictImports(
		['mobile/{api,storage,stores,sync}/**/*.js'],
		[...MOBILE_PATTERNS, REACT_PATTERN],
	),
]);
