import { parsePartialValues } from '@curvalis/domain/sync/parseValues';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDraftForm } from '@/hooks/records/useDraftForm';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import {
	createConsultationFormSchema,
	getConsultationFormValues,
	getNewConsultationFormValues,
} from '@/lib/consultations/consultationForm';

const PREFILLED_FIELDS = ['date', 'time', 'reason'];

/**
 * The editor's `draftForm`, the stored `consultation` (undefined before the first save), and
 * `saveConsultation(onSaved)`, which calls `onSaved(consultationId)` unless validation or storage
 * fails. The form stays usable after a save.
 */
export function useConsultationForm({ patientId, initialConsultationId, appointmentId }) {
	const { clock } = useServices();
	const { createRecord, updateRecord } = useRecordActions();
	const [startTime] = useState(() => clock.now().toISOString());
	const [consultationId, setConsultationId] = useState(initialConsultationId);
	const consultation = useRecord('consultation', consultationId);
	const appointment = useRecord('appointment', appointmentId);
	const onSavedRef = useRef(null);

	async function writeConsultation(values, openedConsultation) {
		if (!consultation) {
			return createRecord('consultation', { ...openedConsultation, ...values, patientId });
		}
		await updateRecord('consultation', openedConsultation, values);
		// The base of the next save. The stored record would not do: it may hold a colleague's text,
		// which that save would then replace without a conflict.
		return { ...openedConsultation, ...parsePartialValues('consultation', values) };
	}

	const draftForm = useDraftForm({
		entity: 'consultation',
		patientId,
		recordId: consultationId,
		prefilledFields: PREFILLED_FIELDS,
		schema: createConsultationFormSchema(clock),
		getFormValues: (openedConsultation) =>
			openedConsultation
				? getConsultationFormValues(openedConsultation)
				: getNewConsultationFormValues(startTime, appointment),
		onSubmit: writeConsultation,
		onSaved({ id }) {
			setConsultationId(id);
			onSavedRef.current(id);
		},
	});

	function saveConsultation(onSaved) {
		Keyboard.dismiss();
		onSavedRef.current = onSaved;
		return draftForm.submit();
	}

	return { draftForm, consultation, saveConsultation };
}
