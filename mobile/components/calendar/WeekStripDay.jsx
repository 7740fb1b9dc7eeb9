import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { MAX_DAY_FONT_SCALE } from '@/components/ui/MonthCalendarDay';
import { Text } from '@/components/ui/Text';

/** The `dayComponent` of the week strip. `marking` is `{ selected, today, appointmentCount }`. */
export function WeekStripDay({ date, marking = {}, onPress }) {
	const { t } = useTranslation();
	const { selected = false, today = false, appointmentCount = 0 } = marking;
	const day = parseISO(date.dateString);
	const labelParts = [
		today && t('common.today'),
		format(day, 'EEEE d MMMM'),
		t('calendar.count', { count: appointmentCount }),
	];

	return (
		<View className="h-[76px] w-full items-center justify-center gap-1">
			<Text aria-hidden variant="secondary" maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
				{format(day, 'EEEEE')}
			</Text>
			<Pressable
				role="button"
				aria-label={labelParts.filter(Boolean).join(', ')}
				accessibilityState={{ selected }}
				onPress={() => onPress(date)}
				className="w-full items-center gap-1 active:opacity-60"
			>
				<View
					className={twMerge(
						'h-9 w-9 items-center justify-center rounded-full bg-background',
						today && 'bg-tint-surface',
						selected && 'bg-primary',
					)}
				>
					<Text
						variant="rowTitle"
						maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
						className={twMerge(today && 'text-tint', selected && 'text-primary-foreground')}
					>
						{format(day, 'd')}
					</Text>
				</View>
				<View
					className={twMerge(
						'h-[5px] w-[5px] rounded-full bg-tint',
						!appointmentCount && 'opacity-0',
					)}
				/>
			</Pressable>
		</View>
	);
}
