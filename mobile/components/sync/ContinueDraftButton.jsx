import { ENTITIES } from '@curvalis/domain/entities';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useSpaces } from '@/hooks/spaces/useSpaces';
import { getDraftRoute, getMergedConflictId } from '@/lib/records/draftNavigation';
import { showErrorToast } from '@/lib/toast';

function useCanContinue(draft) {
	const { canEdit } = usePermissions();
	const conflictId = getMergedConflictId(draft);
	const conflict = useRecord('conflict', conflictId);
	const patient = useRecord('patient', draft.patientId);
	const section = ENTITIES[draft.entity]?.section;
	if (draft.patientId && !patient) return false;
	if (conflictId && (!conflict || conflict.resolvedAt)) return false;
	return !section || canEdit(section);
}

/** Opens the form of the stored `draft` in its own space. Absent if that form cannot be saved. */
export function ContinueDraftButton({ draft }) {
	const { t } = useTranslation();
	const { selectSpace } = useSpaces();
	const canContinue = useCanContinue(draft);

	async function openForm() {
		await selectSpace(draft.spaceId);
		router.dismissTo(getDraftRoute(draft), { withAnchor: true });
	}

	const { run } = useAsyncAction(openForm, { onError: showErrorToast });
	if (!canContinue) return null;
	return <Button label={t('sync.item.continueDraft')} onPress={() => run()} />;
}
