import { useTranslation } from 'react-i18next';
import { NotSharedState, ReadOnlyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePermissions } from '@/hooks/spaces/usePermissions';

/** Replaces a form for a member who may not edit documents. */
export function UneditableSheet({ patientId }) {
	const { t } = useTranslation();
	const { canView } = usePermissions();
	return (
		<Sheet title={t('documents.title')} subtitle={usePatientLabel(patientId)}>
			<ScrollBody>
				{canView('documents') ? (
					<ReadOnlyState
						title={t('documents.form.readOnlyTitle')}
						message={t('documents.form.readOnlyMessage')}
					/>
				) : (
					<NotSharedState />
				)}
			</ScrollBody>
		</Sheet>
	);
}
