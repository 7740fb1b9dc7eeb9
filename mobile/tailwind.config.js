const path = require('node:path');
const { PALETTES } = require('./constants/palette');

module.exports = {
	content: ['app', 'components', 'constants'].map((directory) =>
		path.join(__dirname, directory, '**/*.{js,jsx}'),
	),
	darkMode: 'class',
	presets: [require('nativewind/preset')],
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
