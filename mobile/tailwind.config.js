import { fileURLToPath } from 'node:url';
import nativewindPreset from 'nativewind/preset';
import { PALETTES } from './constants/palette.js';

export default {
	content: ['app', 'components', 'constants'].map(
		(directory) => `${fileURLToPath(new URL(directory, import.meta.url))}/**/*.{js,jsx}`,
	),
	darkMode: 'class',
	presets: [nativewindPreset],
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
		},
		fontSize: {
			xs: ['12px', '16px'],
			sm: ['13px', '18px'],
			base: ['15px', '21px'],
			lg: ['16px', '22px'],
			xl: ['20px', '26px'],
			'2xl': ['24px', '31px'],
			'3xl': ['30px', '36px'],
		},
		extend: { maxWidth: { readable: '680px' } },
	},
};
