import { getHourOfDay, getWeekLayout } from '@curvalis/domain/calendar/getWeekLayout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BLOCK_COLORS, WeekGridDrawing } from '@/components/calendar/WeekGridDrawing';
import { WEEK_PADDING } from '@/components/calendar/WeekStrip';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/account/useSession';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatIsoDate } from '@/lib/formatDate';

/** The week strip is indented by this width, so that its days head the grid's columns. */
export const HOUR_AXIS_WIDTH = 22;

const GRID_HEIGHT = 200;
const VERTICAL_PADDING = 10;
const HOUR_LABEL_HEIGHT = 16;
const COLUMNS_STYLE = {
	height: GRID_HEIGHT,
	marginLeft: HOUR_AXIS_WIDTH + WEEK_PADDING,
	marginRight: WEEK_PADDING,
};

function Legend({ kinds }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	return (
		<View className="flex-row flex-wrap justify-center gap-x-4 pt-2">
			{kinds.map((kind) => (
				<View key={kind} className="flex-row items-center gap-1.5">
					<View
						className="h-2.5 w-2.5 rounded-sm"
						style={{ backgroundColor: colors[BLOCK_COLORS[kind]] }}
					/>
					<Text variant="secondary">{t(`calendar.legend.${kind}`)}</Text>
				</View>
			))}
		</View>
	);
}

/**
 * The busy and free hours of `days`. Screen readers skip it: the list below has the same content.
 */
export function WeekGrid({ days, overlappingIds, currentTime, onSelect }) {
	const { user } = useSession();
	const [width, setWidth] = useState(0);
	const { startHour, endHour, gridHours, blocksByDay } = getWeekLayout(days);
	const hourHeight = (GRID_HEIGHT - 2 * VERTICAL_PADDING) / (endHour - startHour);
	const getY = (hour) => VERTICAL_PADDING + (hour - startHour) * hourHeight;
	const today = {
		index: days.findIndex(({ date }) => date === formatIsoDate(currentTime)),
		hour: getHourOfDay(currentTime),
	};

	function getKind({ appointment }) {
		if (overlappingIds.has(appointment.id)) return 'overlap';
		return appointment.practitionerId === user?.id ? 'mine' : 'others';
	}

	const drawnKinds = new Set(blocksByDay.flat().map(getKind));

	return (
		<View aria-hidden className="pt-1">
			{gridHours.map((hour) => (
				<Text
					key={hour}
					allowFontScaling={false}
					className="absolute left-2 mt-1 text-xs text-muted-foreground"
					style={{ top: getY(hour) - HOUR_LABEL_HEIGHT / 2 }}
				>
					{String(hour).padStart(2, '0')}
				</Text>
			))}
			<View style={COLUMNS_STYLE} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
				{width > 0 ? (
					<WeekGridDrawing
						blocksByDay={blocksByDay}
						gridHours={gridHours}
						today={today}
						width={width}
						height={GRID_HEIGHT}
						getY={getY}
						getKind={getKind}
					/>
				) : null}
				<View className="absolute inset-0 flex-row">
					{days.map(({ date }) => (
						<Pressable
							key={date}
							tabIndex={-1}
							onPress={() => onSelect(date)}
							className="flex-1 bg-background opacity-0 active:opacity-40"
						/>
					))}
				</View>
			</View>
			<Legend kinds={Object.keys(BLOCK_COLORS).filter((kind) => drawnKinds.has(kind))} />
		</View>
	);
}
