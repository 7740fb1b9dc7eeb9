import { treatmentSchema } from '@curvalis/domain/schemas/treatment';
import {
	isResumedAsNewCourse,
	resumeTreatment,
	stopTreatment,
} from '@curvalis/domain/treatments/treatmentStatus';
import {
	buildAcknowledgement,
	reviewTreatment,
} from '@curvalis/domain/treatments/treatmentWarnings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useConfirmDeletion } from '@/hooks/records/useConfirmDeletion';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useDrugIngredients } from '@/hooks/treatments/useDrugIngredients';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { formatWarningReasons, formatWarningTitle } from '@/lib/treatments/formatAllergyWarning';
import { showSuccessToast } from '@/lib/toast';

const EMPTY_VALUES = {
	drugName: '',
	rxcui: null,
	ingredients: [],
	dose: '',
	route: '',
	frequency: '',
	endDate: null,
};

/**
 * The state of the treatment editor. `treatment` is undefined for a new one. `save`, `stop` and
 * `resume` all store what is typed, and all pass the allergy check.
 */
export function useTreatmentForm({ patient, treatment }) {
	const { t } = useTranslation();
	const { clock, haptics } = useServices();
	const navigation = useNavigation();
	const confirm = useConfirm();
	const currentDate = useCurrentDate();
	const { createRecord, updateRecord } = useRecordActions();
	const confirmDeletion = useConfirmDeletion('treatment', closeForm);
	const [openedTreatment] = useState(treatment);
	const form = useForm({
		resolver: zodResolver(treatmentSchema),
		defaultValues: openedTreatment ?? {
			...EMPTY_VALUES,
			patientId: patient.id,
			startDate: currentDate,
		},
	});
	const [drugName, rxcui, ingredients] = useWatch({
		control: form.control,
		name: ['drugName', 'rxcui', 'ingredients'],
	});
	const lookup = useDrugIngredients({ rxcui, ingredients });
	const leaveForm = useDiscardGuard(form.formState.isDirty);
	const notifyError = () => haptics.notifyError();
	const action = useAsyncAction((runAction) => runAction(), { onError: notifyError });
	const createSubmitHandler = (onValid) => () =>
		action.run(form.handleSubmit(onValid, notifyError));

	function closeForm() {
		haptics.notifySuccess();
		leaveForm();
	}

	function confirmWarnings(warnings) {
		notifyError();
		return confirm({
			title: formatWarningTitle(warnings),
			message: `${formatWarningReasons(warnings)} ${t('treatments.warning.dialogMessage')}`,
			confirmLabel: t('treatments.warning.acknowledge'),
			cancelLabel: t('treatments.warning.cancel'),
			isDestructive: true,
		});
	}

	/** Writes `formValues` over `previous`, or as a new record if that is undefined. */
	async function writeTreatment(formValues, previous, message) {
		Keyboard.dismiss();
		const values = { ...formValues, ingredients: await lookup.loadIngredients(formValues) };
		// The user may have discarded the form during a slow lookup.
		if (!navigation.isFocused()) return;

		const review = reviewTreatment({ values, previous, allergies: patient.allergies, currentDate });
		if (review.mustAcknowledge && !(await confirmWarnings(review.warnings))) return;
		values.allergyAcknowledgement = review.mustAcknowledge
			? buildAcknowledgement(review.warnings, clock.now())
			: review.allergyAcknowledgement;

		if (previous) await updateRecord('treatment', previous, values);
		else await createRecord('treatment', values);
		closeForm();
		showSuccessToast(message);
	}

	function saveValues(values) {
		return writeTreatment(values, openedTreatment, t('treatments.form.saved'));
	}

	function saveAsStopped(values) {
		return writeTreatment(
			stopTreatment(values, currentDate),
			openedTreatment,
			t('treatments.stop.done'),
		);
	}

	function saveAsResumed(values) {
		const previous = isResumedAsNewCourse(values, currentDate) ? undefined : openedTreatment;
		return writeTreatment(
			resumeTreatment(values, currentDate),
			previous,
			t('treatments.resume.done'),
		);
	}

	async function deleteTreatment() {
		await confirmDeletion(openedTreatment, {
			title: t('treatments.delete.title', { drugName: openedTreatment.drugName }),
			message: t('treatments.delete.message'),
			doneMessage: t('treatments.delete.done'),
		});
	}

	return {
		form,
		drug: { drugName: drugName.trim(), ingredients: lookup.ingredients },
		hasLookupFailed: lookup.isError,
		isSaving: action.isRunning,
		error: action.error,
		save: createSubmitHandler(saveValues),
		stop: createSubmitHandler(saveAsStopped),
		resume: createSubmitHandler(saveAsResumed),
		deleteTreatment: () => action.run(deleteTreatment),
	};
}
