import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { twMerge } from 'tailwind-merge';

const getTextClasses = cva('text-foreground', {
	variants: {
		variant: {
			title: 'text-3xl font-bold tracking-tight',
			heading: 'text-xl font-bold',
			rowTitle: 'text-lg font-semibold',
			body: 'text-base',
			secondary: 'text-sm text-muted-foreground',
			label: 'text-sm font-semibold text-muted-foreground',
			link: 'text-base font-medium text-tint',
		},
	},
});

// Like the system's own styles, large text grows less than body text.
const MAX_FONT_SCALES = { title: 1.4, heading: 1.7 };

export function Text({ variant = 'body', className, ...props }) {
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
			className={twMerge(getTextClasses({ variant }), className)}
			{...props}
		/>
	);
}
