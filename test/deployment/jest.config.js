// The *.check.js files need PostgreSQL's programs or the npm registry, so `npm test` leaves them out.
export default {
	testEnvironment: 'node',
	testMatch: ['<rootDir>/*.{check,test}.js'],
	testTimeout: 300_000,
	transform: {},
	verbose: true,
};
