import { useTranslation } from 'react-i18next';
import { DateTimeFields } from '@/components/ui/DateTimeFields';
import { FormField } from '@/components/ui/FormField';
import { useCurrentDate } from '@/hooks/useCurrentDate';

export function ConsultationFields({ form, isReadOnly }) {
	const { t } = useTranslation();
	const currentDate = useCurrentDate();
	const { control } = form;

	return (
		<>
			{isReadOnly ? null : (
				<DateTimeFields
					control={control}
					dateLabel={t('fields.labels.date')}
					timeLabel={t('consultations.time')}
					maxDate={currentDate}
				/>
			)}
			<FormField
				control={control}
				name="reason"
				label={t('fields.labels.reason')}
				placeholder={t('consultations.reasonPlaceholder')}
				readOnly={isReadOnly}
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus('note')}
			/>
			<FormField
				control={control}
				name="note"
				label={t('fields.labels.note')}
				placeholder={t('consultations.notePlaceholder')}
				readOnly={isReadOnly}
				multiline
				scrollEnabled={false}
				inputClassName="min-h-44"
			/>
		</>
	);
}
