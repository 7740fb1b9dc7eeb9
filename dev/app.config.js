import { createAppConfig } from '../mobile/app.config.js';

export default {
	...createAppConfig('../mobile'),
	platforms: ['ios', 'android', 'web'],
	web: { bundler: 'metro', output: 'single' },
};
