import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { useScrollIntoView } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

export function FieldError({ label, message }) {
	useAnnouncement(label ? `${label}: ${message}` : message);
	return (
		<View role="alert" aria-live="polite" className="flex-row items-center gap-1 px-0.5">
			<Icon name="alert-circle" size={15} color="destructive" />
			<Text className="flex-1 text-sm font-medium text-destructive">{message}</Text>
		</View>
	);
}

/** A label above a control, and its `error` or `hint` below. `ref.focus()` scrolls to it. */
export function Field({ ref, label, hint, error, className, children }) {
	const viewRef = useRef(null);
	const scrollIntoView = useScrollIntoView();
	useImperativeHandle(ref, () => ({ focus: () => scrollIntoView(viewRef.current) }), [
		scrollIntoView,
	]);

	return (
		<View ref={viewRef} collapsable={false} className={twMerge('mt-1 gap-1.5', className)}>
			{label ? (
				<Text variant="label" className="px-0.5">
					{label}
				</Text>
			) : null}
			{children}
			{error ? <FieldError label={label} message={error} /> : null}
			{hint && !error ? (
				<Text variant="secondary" className="px-0.5">
					{hint}
				</Text>
			) : null}
		</View>
	);
}
