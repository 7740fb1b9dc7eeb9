import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FrequencyField } from '@/components/treatments/FrequencyField';
import { RouteField } from '@/components/treatments/RouteField';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';

// Two fields share a row, except on the narrowest phones.
const ROW_CLASSES = 'flex-row flex-wrap gap-2.5';
const HALF_ROW_CLASSES = 'min-w-40 flex-1';

export function DosingFields({ control }) {
	const { t } = useTranslation();
	return (
		<>
			<View className={ROW_CLASSES}>
				<FormField
					control={control}
					name="dose"
					label={t('treatments.form.dose')}
					placeholder={t('treatments.form.dosePlaceholder')}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="done"
					className={HALF_ROW_CLASSES}
				/>
				<FormField
					control={control}
					name="route"
					as={RouteField}
					label={t('treatments.form.route')}
					className={HALF_ROW_CLASSES}
				/>
			</View>
			<FormField
				control={control}
				name="frequency"
				as={FrequencyField}
				label={t('treatments.form.frequency')}
			/>
			<View className={ROW_CLASSES}>
				<FormField
					control={control}
					name="startDate"
					as={DateField}
					label={t('treatments.form.startDate')}
					className={HALF_ROW_CLASSES}
				/>
				<FormField
					control={control}
					name="endDate"
					as={DateField}
					isClearable
					label={t('treatments.form.endDate')}
					placeholder={t('treatments.form.noEndDate')}
					className={HALF_ROW_CLASSES}
				/>
			</View>
		</>
	);
}
