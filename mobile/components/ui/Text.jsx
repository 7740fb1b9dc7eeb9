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

export function Text({ variant = 'body', className, ...props }) {
	return <NativeText className={twMerge(getTextClasses({ variant }), className)} {...props} />;
}
