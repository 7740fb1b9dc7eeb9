import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DurationField } from '@/components/calendar/DurationField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateTimeFields } from '@/components/ui/DateTimeFields';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { usePractitionerName } from '@/hooks/calendar/usePractitionerName';

function FreeTimes({ form, times }) {
	const { t } = useTranslation();
	const selectedTime = useWatch({ control: form.control, name: 'time' });
	const label = t('calendar.form.freeTimes');
	if (times.length === 0) return <Field label={label} hint={t('calendar.form.noFreeTimes')} />;

	return (
		<Field label={label}>
			<ChipGroup
				isScrollable
				label={label}
				options={times.map((time) => ({ value: time, label: time }))}
				value={selectedTime}
				onChange={(time) =>
					form.setValue('time', time, { shouldDirty: true, shouldValidate: true })
				}
			/>
		</Field>
	);
}

function PractitionerField({ value, ...props }) {
	const { members } = useCurrentSpace();
	const getPractitionerName = usePractitionerName();
	// `value` may be a former member.
	const practitionerIds = new Set([...members.map(({ userId }) => userId), value, null]);
	const options = [...practitionerIds].map((practitionerId) => ({
		value: practitionerId,
		label: getPractitionerName({ practitionerId }),
	}));
	return <ChoiceField options={options} value={value} {...props} />;
}

export function AppointmentFields({ form, freeTimes, overlapWarning }) {
	const { t } = useTranslation();
	const { control } = form;
	return (
		<>
			<DateTimeFields
				control={control}
				dateLabel={t('fields.labels.date')}
				timeLabel={t('calendar.form.time')}
			/>
			{overlapWarning ? (
				<Notice role="alert" aria-live="polite" tone="warning" {...overlapWarning} />
			) : null}
			{freeTimes ? <FreeTimes form={form} times={freeTimes} /> : null}
			<FormField
				control={control}
				name="durationMin"
				as={DurationField}
				label={t('fields.labels.durationMin')}
			/>
			<FormField
				control={control}
				name="practitionerId"
				as={PractitionerField}
				label={t('fields.labels.practitionerId')}
			/>
			<FormField
				control={control}
				name="note"
				multiline
				label={t('fields.labels.note')}
				placeholder={t('calendar.form.notePlaceholder')}
				hint={t('calendar.form.noteHint')}
				inputClassName="min-h-20"
			/>
		</>
	);
}
