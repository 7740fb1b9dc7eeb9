import { MAX_TITLE_LENGTH } from '@curvalis/domain/schemas/template';
import { checkFormValues } from '@curvalis/domain/templates/checkFormValues';
import {
	BLANK_TEMPLATE,
	getCopyValues,
	getFormValues,
} from '@curvalis/domain/templates/formValues';
import { createTemplateFormSchema } from '@curvalis/domain/templates/templateFormSchema';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraftForm } from '@/hooks/records/useDraftForm';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { useTemplates } from '@/hooks/scores/useTemplates';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';
import { showSuccessToast } from '@/lib/toast';

// The draft of a copy holds every field, so that it reopens without its source.
const ALL_FIELDS = Object.keys(getFormValues(BLANK_TEMPLATE));

function useFormSchema(familyId) {
	const templates = useTemplates();
	return useMemo(() => {
		const isOtherFamily = (template) => !familyId || template.familyId !== familyId;
		return createTemplateFormSchema(templates.filter(isOtherFamily));
	}, [templates, familyId]);
}

/**
 * The `useDraftForm` of the next version of `baseTemplate`, or else of a new template that starts
 * blank or as a copy of `sourceTemplate`. `check` is the result of `checkFormValues` for `values`.
 */
export function useTemplateForm({ baseTemplate, sourceTemplate, draftKey }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { createRecord } = useRecordActions();
	const schema = useFormSchema(baseTemplate?.familyId);

	function getInitialValues() {
		if (!sourceTemplate) return getFormValues(baseTemplate ?? BLANK_TEMPLATE);
		const title = formatSeriesTitle({ template: sourceTemplate });
		const copyTitle = t('templateForm.copyTitle', { title }).slice(0, MAX_TITLE_LENGTH);
		return getCopyValues(sourceTemplate, copyTitle);
	}

	async function publishTemplate(definition) {
		const { familyId, id: baseTemplateId } = baseTemplate ?? {};
		await createRecord('template', { ...definition, familyId, baseTemplateId });
	}

	const draftForm = useDraftForm({
		entity: 'template',
		recordId: baseTemplate?.id,
		draftKey,
		schema,
		getFormValues: getInitialValues,
		prefilledFields: ALL_FIELDS,
		onSubmit: publishTemplate,
		onSaved() {
			haptics.notifySuccess();
			draftForm.leaveForm();
			showSuccessToast(t('templateForm.publish.done'));
		},
	});
	const { control } = draftForm;
	const values = useWatch({ control });

	return {
		...draftForm,
		values,
		check: useMemo(() => checkFormValues(values, schema), [values, schema]),
		setItems: useController({ control, name: 'items' }).field.onChange,
		setBands: useController({ control, name: 'bands' }).field.onChange,
		setScoring: useController({ control, name: 'scoring' }).field.onChange,
	};
}
