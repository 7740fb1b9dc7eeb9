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

// Node and browsers have these. Hermes in React Native 0.86, with Expo's polyfills, does not.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const HERMES_MISSING_GLOBALS = [
	'Buffer',
	'crypto',
	'document',
	'FinalizationRegistry',
	'Iterator',
	'localStorage',
	'WebAssembly',
];
const HERMES_MISSING_PROPERTIES = [
	{ object: 'AbortSignal', property: 'abort' },
	{ object: 'Array', property: 'fromAsync' },
	{ object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
	{ object: 'Map', property: 'groupBy' },
	{ object: 'Object', property: 'groupBy' },
	{ object: 'RegExp', property: 'escape' },
	{ object: 'Uint8Array', allowProperties: ['from', 'of'] },
	{ property: 'throwIfAborted' },
	{ property: 'toBase64' },
	{ property: 'toSorted' },
];
const ITERATOR_HELPER_SELECTOR = [
	'MemberExpression[property.name!="next"]',
	'CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
].join(' > ');
const HERMES_MISSING_SYNTAX = [
	{ selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
	{ selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no "v" flag.' },
];

const HERMES_CONFIG = {
	files: ['domain/src/**/*.js', 'mobile/**/*.{js,jsx}'],
	// The PDF viewer's pages run in a web view.
	ignores: [...TEST_FILES, 'mobile/components/pdf/!(PdfViewer.jsx)'],
	rules: {
		'no-restricted-globals': [
			'error',
			...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
		],
		'no-restricted-properties': [
			'error',
			...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
		],
		'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX],
	},
};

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
	HERMES_CONFIG,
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
