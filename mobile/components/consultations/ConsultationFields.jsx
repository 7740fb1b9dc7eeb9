import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { TimeField } from '@/components/ui/TimeField';
import { useCurrentDate } from '@/hooks/useCurrentDate';

export function ConsultationFields({ form, isReadOnly }) {
	const { t } = useTranslation();
	const currentDate = useCurrentDate();
	const { control } = form;

	return (
		<>
			{isReadOnly ? null : (
				<View className="flex-row gap-2.5">
					<FormField
						control={control}
						name="date"
						as={DateField}
						label={t('consultations.date')}
						maxDate={currentDate}
						className="flex-[3]"
					/>
					<FormField
						control={control}
						name="time"
						as={TimeField}
						label={t('consultations.time')}
						className="flex-[2]"
					/>
				</View>
			)}
			<FormField
				control={control}
				name="reason"
				label={t('consultations.reason')}
				placeholder={t('consultations.reasonPlaceholder')}
				readOnly={isReadOnly}
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus('note')}
			/>
			<FormField
				control={control}
				name="note"
				label={t('consultations.note')}
				placeholder={t('consultations.notePlaceholder')}
				readOnly={isReadOnly}
				multiline
				scrollEnabled={false}
				inputClassName="min-h-44"
			/>
		</>
	);
}
