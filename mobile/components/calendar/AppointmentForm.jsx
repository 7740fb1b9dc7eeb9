import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentFields } from '@/components/calendar/AppointmentFields';
import { PatientPicker } from '@/components/patients/PatientPicker';
import { Notice } from '@/components/ui/Notice';
import { PickerField } from '@/components/ui/PickerField';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useAvailability } from '@/hooks/calendar/useAvailability';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useOverlapWarning } from '@/hooks/calendar/useOverlapWarning';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/account/useSession';
import {
	createAppointmentFormSchema,
	getAppointmentFormValues,
	getNewAppointmentFormValues,
} from '@/lib/calendar/appointmentForm';
import { formatWeekdayDate } from '@/lib/calendar/formatAppointment';
import { formatIsoDate, formatTime } from '@/lib/formatDate';
import { formatPatientLabel, formatPatientName } from '@/lib/patients/formatPatient';
import { navigateBack } from '@/lib/navigateBack';
import { showSuccessToast } from '@/lib/toast';

const SCHEDULE_FIELDS = ['start', 'durationMin', 'practitionerId'];

/**
 * Edits `openedAppointment`, or books a new one. Without a patient, it first asks for one.
 * `calendarDate` is the day shown by the Calendar tab, if the form was opened from there.
 */
export function AppointmentForm({ openedAppointment, initialPatientId, calendarDate }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { user } = useSession();
	const { createRecord, updateRecord } = useRecordActions();
	const confirm = useConfirm();
	const currentDate = useCurrentDate();
	const [patientId, setPatientId] = useState(initialPatientId);
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const patient = useRecord('patient', patientId);
	const isStored = Boolean(useRecord('appointment', openedAppointment?.id));

	const schema = createAppointmentFormSchema(openedAppointment?.start);
	const { form, control, isDirty, submit, isSubmitting, submitError } = useSchemaForm({
		schema,
		defaultValues: openedAppointment
			? getAppointmentFormValues(openedAppointment)
			: getNewAppointmentFormValues({
					date: calendarDate ?? currentDate,
					practitionerId: user?.id,
				}),
		onSubmit: saveAppointment,
	});
	const leaveForm = useDiscardGuard(isDirty);
	const { overlaps, freeTimes } = useAvailability({
		control,
		schema,
		patientId,
		appointmentId: openedAppointment?.id,
	});
	const overlapWarning = useOverlapWarning(overlaps);

	async function confirmSchedule(values) {
		const isUnchanged =
			isStored && SCHEDULE_FIELDS.every((field) => values[field] === openedAppointment[field]);
		if (!overlapWarning || isUnchanged) return true;
		return confirm({
			...overlapWarning,
			confirmLabel: t('calendar.overlap.confirm'),
			cancelLabel: t('calendar.overlap.cancel'),
		});
	}

	async function saveAppointment(values) {
		if (!(await confirmSchedule(values))) return;
		if (isStored) await updateRecord('appointment', openedAppointment, values);
		else await createRecord('appointment', { ...values, patientId });

		const date = formatIsoDate(values.start);
		const showDate = () => router.dismissTo({ pathname: '/calendar', params: { date } });
		leaveForm(calendarDate && calendarDate !== date ? showDate : navigateBack);
		haptics.notifySuccess();
		showSuccessToast(
			t('calendar.form.saved', {
				date: formatWeekdayDate(date, currentDate),
				time: formatTime(values.start),
			}),
		);
	}

	function selectPatient({ id }) {
		setPatientId(id);
		setIsPickerOpen(false);
	}

	if (!patient || isPickerOpen) {
		return (
			<Sheet
				title={t('calendar.add')}
				subtitle={t('patients.picker.title')}
				onClose={patient ? () => setIsPickerOpen(false) : navigateBack}
			>
				<PatientPicker onSelect={selectPatient} autoFocus />
			</Sheet>
		);
	}

	return (
		<Sheet
			title={t(openedAppointment ? 'calendar.form.editTitle' : 'calendar.add')}
			subtitle={formatPatientLabel(patient)}
			onSave={submit}
			isSaving={isSubmitting}
			error={submitError}
		>
			<ScrollBody>
				{openedAppointment && !isStored ? (
					<Notice
						tone="warning"
						title={t('calendar.form.cancelledTitle')}
						message={t('calendar.form.cancelledMessage')}
					/>
				) : null}
				{initialPatientId ? null : (
					<PickerField
						label={t('common.patient')}
						valueLabel={formatPatientName(patient)}
						icon="search"
						onPress={() => setIsPickerOpen(true)}
					/>
				)}
				<AppointmentFields form={form} freeTimes={freeTimes} overlapWarning={overlapWarning} />
			</ScrollBody>
		</Sheet>
	);
}
