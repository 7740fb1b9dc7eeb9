import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiffText } from '@/components/ui/DiffText';
import { Text } from '@/components/ui/Text';

/**
 * The labels and values of `rows` (from `useFieldRows`), with what differs from `comparedRows`
 * highlighted in `tone`. A row that is empty on both sides is omitted, and with `hidesEqualRows`
 * so is any row that is the same on both.
 */
export function FieldList({ rows, comparedRows = rows, tone, hidesEqualRows = false }) {
	const { t } = useTranslation();
	const comparedTexts = new Map(comparedRows.map(({ key, text }) => [key, text]));
	const getComparedText = (key) => comparedTexts.get(key) ?? '';
	const visibleRows = rows.filter(
		({ key, text }) => text !== getComparedText(key) || (text !== '' && !hidesEqualRows),
	);

	return (
		<View className="gap-2">
			{visibleRows.map(({ key, label, text }) => (
				<View key={key} className="flex-row flex-wrap items-baseline gap-x-3 gap-y-0.5">
					<Text variant="secondary" className="min-w-24 shrink">
						{label}
					</Text>
					<DiffText
						text={text || t('fields.notRecorded')}
						comparedText={getComparedText(key)}
						tone={tone}
					/>
				</View>
			))}
		</View>
	);
}
