// Runs before each screen test file, under both React Native presets.
import { configure } from '@testing-library/react-native';
import { PHONE_SIZE, setWindowSize } from '../windowSize.js';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
);

// Expo Router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
	...jest.requireActual('react-native-reanimated/mock'),
	useReducedMotion: () => true,
}));

// A DOM component runs in a web view, so only the browser tests see its content.
jest.mock('@/components/pdf/PdfPages', () => () => null);

// Nothing is laid out under Jest, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: measureList,
		measureFirstChildLayout: measureList,
		measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
	};
});

configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

beforeEach(() => setWindowSize(PHONE_SIZE));

// Sync with the real server updates screens at any time, so updates outside act() are expected.
beforeEach(() => {
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
