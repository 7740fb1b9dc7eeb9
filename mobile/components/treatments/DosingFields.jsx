import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FrequencyField } from '@/components/treatments/FrequencyField';
import { RouteField } from '@/components/treatments/RouteField';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

// Two fields share a row, except on the narrowest phones and with large text.
const ROW_CLASSES = 'flex-row flex-wrap gap-2.5';

export function DosingFields({ control }) {
	const { t } = useTranslation();
	const fieldClasses = useWindowLayout().isTextLarge ? 'w-full' : 'min-w-40 flex-1';
	return (
		<>
			<View className={ROW_CLASSES}>
				<FormField
					control={control}
					name="dose"
					label={t('fields.labels.dose')}
					placeholder={t('treatments.form.dosePlaceholder')}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="done"
					className={fieldClasses}
				/>
				<FormField
					control={control}
					name="route"
					as={RouteField}
					label={t('fields.labels.route')}
					className={fieldClasses}
				/>
			</View>
			<FormField
				control={control}
				name="frequency"
				as={FrequencyField}
				label={t('fields.labels.frequency')}
			/>
			<View className={ROW_CLASSES}>
				<FormField
					control={control}
					name="startDate"
					as={DateField}
					label={t('fields.labels.startDate')}
					className={fieldClasses}
				/>
				<FormField
					control={control}
					name="endDate"
					as={DateField}
					isClearable
					label={t('fields.labels.endDate')}
					placeholder={t('treatments.form.noEndDate')}
					className={fieldClasses}
				/>
			</View>
		</>
	);
}
