import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

const MAX_INLINE_LABEL_LENGTH = 7;
const ICONS = {
	radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
	checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

function Option({ role, label, points, isSelected, isLarge, className, onPress }) {
	const { t } = useTranslation();
	const { isTextLarge } = useWindowLayout();
	const hasPoints = points !== null;
	return (
		<View className={twMerge('justify-center border-border', className)}>
			<Pressable
				role={role}
				aria-label={label}
				aria-checked={isSelected}
				accessibilityHint={hasPoints ? t('evaluations.item.points', { count: points }) : undefined}
				onPress={onPress}
				className={twMerge(
					'min-h-11 grow flex-row items-center gap-3 px-3.5 py-2.5',
					isSelected ? 'bg-tint-surface active:opacity-70' : 'bg-card active:bg-border',
					isLarge && 'min-h-16 px-4',
					hasPoints && (isTextLarge ? 'pr-16' : 'pr-11'),
				)}
			>
				<Icon
					name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
					size={isLarge ? 28 : 22}
					color={isSelected ? 'tint' : 'muted-foreground'}
				/>
				<Text className={twMerge('flex-1', isLarge && 'text-xl')}>{label}</Text>
			</Pressable>
			{/* Outside the option, so that its visible text is the name that voice control accepts. */}
			{hasPoints ? (
				<View aria-hidden className="pointer-events-none absolute right-3.5">
					<Text variant="secondary">{points}</Text>
				</View>
			) : null}
		</View>
	);
}

/** True for a label such as "7" or "0 – No pain". */
function hasPointsInLabel({ label, points }) {
	return label.split(' – ')[0] === String(points);
}

function listSelectedIndexes(answer) {
	if (answer === undefined || answer === null) return [];
	return Array.isArray(answer) ? answer : [Number(answer)];
}

function getAnswerAfterPress(item, selectedIndexes, index) {
	if (item.type === 'multi') {
		return xor(selectedIndexes, [index]).sort((first, second) => first - second);
	}
	if (!item.required && selectedIndexes.includes(index)) return null;
	return item.type === 'yesno' ? Boolean(index) : index;
}

/** The options of a single, multi or yesno item. A second press clears an optional answer. */
export function ChoiceInput({ item, input, errorCode, showsPoints, isCheckIn, onChange }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { isTextLarge } = useWindowLayout();
	const { label, options } = item;
	const selectedIndexes = listSelectedIndexes(input);
	const isMulti = item.type === 'multi';
	const isInline =
		!isCheckIn &&
		!isTextLarge &&
		options.length === 2 &&
		options.every((option) => option.label.length <= MAX_INLINE_LABEL_LENGTH);
	const hasPointsColumn = showsPoints && !options.every(hasPointsInLabel);
	const separatorClass = isInline ? 'border-l' : 'border-t';

	function pressOption(index) {
		Keyboard.dismiss();
		haptics.notifySelection();
		onChange(getAnswerAfterPress(item, selectedIndexes, index));
	}

	return (
		<>
			<Card
				role={isMulti ? 'group' : 'radiogroup'}
				aria-label={label}
				className={twMerge(isInline && 'flex-row', errorCode && 'border border-destructive')}
			>
				{options.map((option, index) => (
					<Option
						key={index}
						role={isMulti ? 'checkbox' : 'radio'}
						label={option.label}
						points={hasPointsColumn ? option.points : null}
						isSelected={selectedIndexes.includes(index)}
						isLarge={isCheckIn}
						className={twMerge(isInline && 'flex-1', index > 0 && separatorClass)}
						onPress={() => pressOption(index)}
					/>
				))}
			</Card>
			{errorCode ? <FieldError message={t(`evaluations.errors.${errorCode}`)} /> : null}
		</>
	);
}
