import { findNewDuplicatePatients } from '@curvalis/domain/patients/findDuplicatePatients';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DuplicatePatientDialog } from '@/components/patients/DuplicatePatientDialog';
import { PatientFields } from '@/components/patients/PatientFields';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useServices } from '@/hooks/useServices';
import { useSpaceRecords } from '@/hooks/records/useSpaceRecords';
import { formatPatientLabel } from '@/lib/patients/formatPatient';
import { createPatientFormSchema, getPatientFormValues } from '@/lib/patients/patientForm';
import { showSuccessToast } from '@/lib/toast';

/** Edits `patient`, or registers a new one if it is undefined. */
export function PatientForm({ patient }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const space = useCurrentSpace();
	const currentDate = useCurrentDate();
	const patients = useSpaceRecords('patient');
	const { createRecord, updateRecord } = useRecordActions();
	const [openedPatient] = useState(patient);
	const [duplicateWarning, setDuplicateWarning] = useState(null);
	const save = useAsyncAction(savePatient, { onError: () => haptics.notifyError() });
	const { form, isDirty, submit, submitError } = useSchemaForm({
		schema: createPatientFormSchema(currentDate),
		defaultValues: getPatientFormValues(openedPatient),
		onSubmit: saveUnlessDuplicate,
	});
	const leaveForm = useDiscardGuard(isDirty);

	function openPatient(patientId) {
		leaveForm(() => router.dismissTo(`/patient/${patientId}`));
	}

	async function savePatient(values) {
		setDuplicateWarning(null);
		if (openedPatient) {
			await updateRecord('patient', openedPatient, values);
			leaveForm();
			showSuccessToast(t('patients.form.saved'));
		} else {
			const createdPatient = await createRecord('patient', values);
			openPatient(createdPatient.id);
		}
		haptics.notifySuccess();
	}

	async function saveUnlessDuplicate(values) {
		Keyboard.dismiss();
		const duplicates = findNewDuplicatePatients(patients, values, openedPatient);
		if (duplicates.length > 0) setDuplicateWarning({ duplicates, values });
		else await save.run(values);
	}

	return (
		<Sheet
			title={t(openedPatient ? 'patients.form.editTitle' : 'patients.form.createTitle')}
			subtitle={openedPatient ? formatPatientLabel(openedPatient) : space.name}
			onSave={submit}
			isSaving={save.isRunning}
			error={save.error ?? submitError}
		>
			<ScrollBody>
				<PatientFields form={form} autoFocus={!openedPatient} />
			</ScrollBody>
			{duplicateWarning ? (
				<DuplicatePatientDialog
					duplicates={duplicateWarning.duplicates}
					saveLabel={t(openedPatient ? 'patients.duplicate.update' : 'patients.duplicate.create')}
					onOpenRecord={openPatient}
					onSave={() => save.run(duplicateWarning.values)}
					onCancel={() => setDuplicateWarning(null)}
				/>
			) : null}
		</Sheet>
	);
}
