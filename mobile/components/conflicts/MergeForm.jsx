import { getComparedVersion } from '@curvalis/domain/conflicts/listConflictVersions';
import { ENTITIES } from '@curvalis/domain/entities';
import { mergeTexts } from '@curvalis/domain/text/mergeTexts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VersionCard } from '@/components/conflicts/VersionCard';
import { VersionChoiceSheet } from '@/components/conflicts/VersionChoiceSheet';
import { DraftNotice } from '@/components/sync/DraftNotice';
import { CopyButton } from '@/components/ui/CopyButton';
import { DiffText } from '@/components/ui/DiffText';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useConflictResolution } from '@/hooks/sync/useConflictResolution';
import { useDraftForm } from '@/hooks/records/useDraftForm';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { useServices } from '@/hooks/useServices';
import { MERGE_DRAFT_PREFIX } from '@/lib/records/draftNavigation';
import { showSuccessToast } from '@/lib/toast';

function getNoticeKey(canResolve, versions) {
	if (!canResolve) return 'blocked';
	if (versions.length === 0) return 'resolvedElsewhere';
	return versions.length === 2 ? 'twoTexts' : 'severalTexts';
}

/** Merges the texts of a free-text field. The form starts with the sentences of all of them. */
export function MergeForm({ conflict }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const confirm = useConfirm();
	const { entity, entityId, patientId, field } = conflict;
	const patientLabel = usePatientLabel(patientId);
	const { conflicts, versions, canResolve, resolveConflicts } = useConflictResolution(conflict);
	// A conflict that arrives later stays open, because its text is not in the form.
	const [openedConflicts] = useState(conflicts);
	const getText = (version) => version.values[field];

	const draftForm = useDraftForm({
		entity,
		patientId,
		recordId: entityId,
		draftKey: `${MERGE_DRAFT_PREFIX}${openedConflicts.at(-1)?.id}`,
		schema: ENTITIES[entity].schema.pick({ [field]: true }),
		getFormValues: () => ({ [field]: versions.map(getText).reduce(mergeTexts, '') }),
		onSubmit: (values, openedRecord) => resolveConflicts(values, openedRecord, openedConflicts),
		onSaved() {
			draftForm.leaveForm();
			haptics.notifySuccess();
			showSuccessToast(t('conflicts.merge.saved'));
		},
	});
	const mergedText = draftForm.form.getValues(field);

	async function replaceText(version) {
		const hasTypedText = draftForm.isDirty && !versions.map(getText).includes(mergedText);
		const dialog = {
			title: t('conflicts.merge.replace.title'),
			message: t('conflicts.merge.replace.message'),
			confirmLabel: t('conflicts.merge.replace.confirm'),
			isDestructive: true,
		};
		if (hasTypedText && !(await confirm(dialog))) return;
		draftForm.form.setValue(field, getText(version), { shouldValidate: true });
		haptics.notifySelection();
	}

	const canMerge = canResolve && versions.length > 0;
	if (!canMerge && !draftForm.isDirty) return <VersionChoiceSheet conflict={conflict} />;

	return (
		<Sheet
			title={t('conflicts.merge.title', { context: field })}
			subtitle={patientLabel}
			onSave={canResolve ? draftForm.submit : undefined}
			isSaving={draftForm.isSubmitting}
			error={draftForm.submitError}
		>
			<ScrollBody className="pt-1">
				<Notice
					tone="warning"
					icon="git-merge-outline"
					title={t(`conflicts.merge.notices.${getNoticeKey(canResolve, versions)}`)}
				/>
				{versions.map((version) => (
					<VersionCard
						key={version.key}
						version={version}
						ownTitle={t('conflicts.merge.ownTitle')}
						actionLabel={t('conflicts.merge.useText')}
						onAction={canResolve ? replaceText : undefined}
					>
						<DiffText
							text={getText(version) || t('conflicts.merge.emptyText')}
							comparedText={getText(getComparedVersion(versions, version))}
						/>
					</VersionCard>
				))}
				<DraftNotice draftForm={draftForm} />
				<FormField
					control={draftForm.control}
					name={field}
					label={t('conflicts.merge.label', { context: field })}
					multiline
					scrollEnabled={false}
					readOnly={!canResolve}
					inputClassName="min-h-36"
				/>
				{canResolve ? null : <CopyButton text={mergedText} />}
			</ScrollBody>
		</Sheet>
	);
}
