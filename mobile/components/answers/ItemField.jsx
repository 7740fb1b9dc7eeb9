import { memo, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { ItemInput } from '@/components/answers/ItemInput';
import { Icon } from '@/components/ui/Icon';
import { useScrollIntoView } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/tones';
import { formatItemHelp } from '@/lib/templates/formatTemplate';

const NOTE_ICONS = { tint: 'document-text-outline', warning: 'alert-circle' };

function ItemHeading({ item, position, hasError }) {
	const { t } = useTranslation();
	const help = formatItemHelp(item);
	return (
		<View className="flex-row items-baseline gap-2">
			{position ? (
				<Text
					variant="rowTitle"
					className={hasError ? 'text-destructive' : 'text-muted-foreground'}
				>
					{position}
				</Text>
			) : null}
			<View className="flex-1 gap-0.5">
				<Text variant="rowTitle" className={hasError ? 'text-destructive' : undefined}>
					{item.label}
				</Text>
				{help ? <Text variant="secondary">{help}</Text> : null}
			</View>
			{item.required ? null : <Text variant="secondary">{t('common.optional')}</Text>}
		</View>
	);
}

function ItemNote({ text, tone }) {
	return (
		<View className="flex-row items-center gap-1 px-0.5">
			<Icon name={NOTE_ICONS[tone]} size={15} color={TONES[tone].color} />
			<Text className={twMerge('flex-1 text-sm font-medium', TONES[tone].text)}>{text}</Text>
		</View>
	);
}

/**
 * One item of any type, inside a ScrollBody. It is memoised, so `onChange(itemKey, input)` must be
 * stable. `ref` has `scrollIntoView()` and `focus()`; the return key focuses `nextFieldRef`.
 */
export const ItemField = memo(function ItemField({
	ref,
	nextFieldRef,
	item,
	position,
	input,
	errorCode,
	showsPoints = false,
	note,
	noteTone = 'tint',
	onChange,
}) {
	const viewRef = useRef(null);
	const inputRef = useRef(null);
	const scrollIntoView = useScrollIntoView();

	useImperativeHandle(ref, () => ({
		scrollIntoView: () => scrollIntoView(viewRef.current),
		focus: () => inputRef.current.focus(),
	}));

	return (
		<View ref={viewRef} collapsable={false} testID={`item-${item.key}`} className="mt-1.5 gap-2">
			<ItemHeading item={item} position={position} hasError={errorCode === 'required'} />
			<ItemInput
				ref={inputRef}
				item={item}
				input={input}
				errorCode={errorCode}
				showsPoints={showsPoints}
				onChange={(newInput) => onChange(item.key, newInput)}
				onNext={nextFieldRef && (() => nextFieldRef.current.focus())}
			/>
			{note ? <ItemNote text={note} tone={noteTone} /> : null}
		</View>
	);
});
