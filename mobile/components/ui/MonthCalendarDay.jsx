import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';

/** Seven columns share the width, which larger text would overflow. */
export const MAX_DAY_FONT_SCALE = 1.25;

/** The `dayComponent` of MonthCalendar. The library's own day is a 32 pt target. */
export function MonthCalendarDay({ date, state, marking = {}, onPress }) {
	const { t } = useTranslation();
	const { selected = false, marked = false } = marking;
	const isToday = state === 'today';
	const isDisabled = state === 'disabled';
	const labelParts = [
		isToday && t('common.today'),
		format(parseISO(date.dateString), 'EEEE d MMMM yyyy'),
		marked && t('common.hasAppointments'),
	];

	return (
		<Pressable
			role="button"
			aria-label={labelParts.filter(Boolean).join(', ')}
			accessibilityState={{ selected }}
			disabled={isDisabled}
			onPress={() => onPress(date)}
			className={twMerge(
				'h-12 w-full items-center justify-center gap-0.5 active:opacity-60',
				isDisabled && 'opacity-30',
			)}
		>
			<View
				className={twMerge(
					'h-9 w-9 items-center justify-center rounded-full bg-background',
					isToday && 'bg-tint-surface',
					selected && 'bg-primary',
				)}
			>
				<Text
					maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
					className={twMerge(
						'text-lg font-medium',
						isToday && 'text-tint',
						selected && 'text-primary-foreground',
					)}
				>
					{date.day}
				</Text>
			</View>
			<View className={twMerge('h-[5px] w-[5px] rounded-full bg-tint', !marked && 'opacity-0')} />
		</Pressable>
	);
}
