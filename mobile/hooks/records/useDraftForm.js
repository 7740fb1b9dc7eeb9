import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useDraft } from '@/hooks/records/useDraft';
import { useRecord } from '@/hooks/records/useRecord';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { showErrorToast } from '@/lib/toast';

export const NEW_RECORD_DRAFT_KEY = 'new';

const NO_FIELDS = [];

/**
 * A `useSchemaForm` with a discard guard, whose changed fields are kept in an encrypted draft.
 * Mount it once the record `recordId` (undefined for a new one) is loaded, keyed by both ids.
 *
 * `openedRecord` is that record as it was when editing began, before a restart too. An incoming
 * change alters neither it nor the form, so `updateRecord` detects a conflict against it.
 *
 * - `getFormValues(openedRecord)` returns the values of the unchanged form.
 * - `prefilledFields` are kept in a new record's draft even if unchanged, because their initial
 *   values, such as the current time, would differ after a restart.
 * - `onSubmit(values, openedRecord)` saves. A form that stays open returns the saved record, which
 *   becomes the next `openedRecord`.
 * - `onSaved(savedRecord)` runs after the draft is removed, and usually calls `leaveForm`.
 */
export function useDraftForm({
	entity,
	patientId,
	recordId,
	draftKey = recordId ?? NEW_RECORD_DRAFT_KEY,
	schema,
	getFormValues,
	prefilledFields = NO_FIELDS,
	onSubmit,
	onSaved,
}) {
	const record = useRecord(entity, recordId);
	const storedDraft = useDraft({ entity, patientId, key: draftKey });
	const { draft, saveDraft, clearDraft } = storedDraft;
	const buildBase = (openedRecord) => ({ openedRecord, values: getFormValues(openedRecord) });
	const [base, setBase] = useState(() => buildBase(storedDraft.openedRecord ?? record));
	const [isRestored, setIsRestored] = useState(draft !== null);
	const [draftError, setDraftError] = useState(null);

	const schemaForm = useSchemaForm({
		schema,
		defaultValues: { ...base.values, ...draft },
		onSubmit: saveValues,
	});
	const formValues = useWatch({ control: schemaForm.control });
	const changedValues = useMemo(
		() => pickBy(formValues, (value, field) => !isEqual(value, base.values[field])),
		[formValues, base],
	);
	const isDirty = Object.keys(changedValues).length > 0;
	const leaveForm = useDiscardGuard(isDirty, { onDiscard: clearDraft, canKeepDraft: !draftError });

	useEffect(() => {
		const prefilledValues = base.openedRecord ? {} : pick(base.values, prefilledFields);
		const draftValues = { ...prefilledValues, ...changedValues };
		const write = isDirty ? saveDraft(draftValues, base.openedRecord) : clearDraft();
		write.then(() => setDraftError(null), setDraftError);
	}, [isDirty, changedValues, base, prefilledFields, saveDraft, clearDraft]);

	async function saveValues(values) {
		const submittedValues = cloneDeep(schemaForm.form.getValues());
		const savedRecord = await onSubmit(values, base.openedRecord);
		// Not reported as a failed save, because a second attempt would duplicate the record.
		await clearDraft().catch(showErrorToast);
		setBase({ openedRecord: savedRecord ?? base.openedRecord, values: submittedValues });
		setIsRestored(false);
		onSaved?.(savedRecord);
	}

	/** Discards the changes and starts again from the current record. */
	function resetForm() {
		const newBase = buildBase(record);
		schemaForm.form.reset(newBase.values);
		setBase(newBase);
		setIsRestored(false);
	}

	/** Removes the draft and leaves without asking. */
	async function discardForm() {
		resetForm();
		await clearDraft();
		leaveForm();
	}

	return {
		...schemaForm,
		isDirty,
		openedRecord: base.openedRecord,
		isRestored,
		draftError,
		resetForm,
		discardForm,
		leaveForm,
	};
}
