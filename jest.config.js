import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

const require = createRequire(import.meta.url);

const MOBILE_ALIAS = { '^@/(.*)$': '<rootDir>/mobile/$1' };

/** Packages that ship JSX, Flow or ES modules, which the React Native presets must transform. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
	'react-native',
	'@react-native',
	'expo',
	'@expo',
	'nativewind',
	'standard-navigation',
	'@rn-primitives',
	'@shopify/flash-list',
];

/** Returns a project that runs native ES modules on Node, with no transform. */
function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
	return {
		displayName,
		testEnvironment: 'node',
		transform: {},
		moduleNameMapper: MOBILE_ALIAS,
		testMatch,
		testPathIgnorePatterns: ['/node_modules/', ...testPathIgnorePatterns],
	};
}

/** Returns a project that renders screens under the jest-expo preset of `platform`. */
function createScreenProject(platform, testMatch) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		runtime: '<rootDir>/test/support/jest/CommonJsRuntime.cjs',
		setupFilesAfterEnv: ['<rootDir>/test/support/jest/setupScreens.js'],
		testMatch,
		transform: {
			'\\.m?[jt]sx?$': [
				'babel-jest',
				{
					configFile: require.resolve('./mobile/babel.config.cjs'),
					caller: { name: 'metro', bundler: 'metro', platform },
					plugins: ['babel-plugin-transform-import-meta'],
				},
			],
		},
		transformIgnorePatterns: [
			`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
			'/node_modules/.*(babel|/plugin/)',
		],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/test/support/jest/emptyModule.cjs',
			...MOBILE_ALIAS,
			// The presets stub fetch and XMLHttpRequest, so requests use the Node build of axios.
			'^axios$': require.resolve('axios'),
		},
	};
}

export default {
	// With an empty cache, the first screen test also waits for Babel to transform the whole app.
	testTimeout: 180_000,
	// Jest would leave one core idle. More than four workers can exhaust PostgreSQL's 100 connections.
	maxWorkers: Math.min(availableParallelism(), 4),
	// Node never frees the ES modules of a finished test file.
	workerIdleMemoryLimit: '1200MB',
	projects: [
		createNodeProject('domain', ['<rootDir>/domain/**/*.test.js']),
		createNodeProject('server', ['<rootDir>/server/**/*.test.js']),
		createNodeProject(
			'node',
			['<rootDir>/{test,mobile,dev}/**/*.test.{js,mjs}'],
			['<rootDir>/test/browser/'],
		),
		createScreenProject('ios', ['<rootDir>/test/screens/*.test.jsx']),
		createScreenProject('android', ['<rootDir>/test/screens/*.acceptance.test.jsx']),
		{
			...createNodeProject('browser', ['<rootDir>/test/browser/*.test.js']),
			globalSetup: '<rootDir>/test/support/browser/globalSetup.js',
			globalTeardown: '<rootDir>/test/support/browser/globalTeardown.js',
		},
	],
};
