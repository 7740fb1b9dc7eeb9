import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

export function Card({ className, ...props }) {
	return <View className={twMerge('overflow-hidden rounded-xl bg-card', className)} {...props} />;
}

/** A card with a separator between its children. */
export function GroupedCard({ children, ...props }) {
	return (
		<Card {...props}>
			{Children.toArray(children).map((child, index) => (
				<Fragment key={child.key}>
					{index > 0 ? <View className="h-px bg-border" /> : null}
					{child}
				</Fragment>
			))}
		</Card>
	);
}

/** One row of a virtualised list whose rows together look like a GroupedCard. */
export function GroupedCell({ isFirst, isLast, className, ...props }) {
	return (
		<View
			className={twMerge(
				'overflow-hidden bg-card',
				isFirst ? 'rounded-t-xl' : 'border-t border-border',
				isLast && 'rounded-b-xl',
				className,
			)}
			{...props}
		/>
	);
}
