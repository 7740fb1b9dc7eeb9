import { useTranslation } from 'react-i18next';
import { TreatmentRow } from '@/components/treatments/TreatmentRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBody } from '@/components/ui/SkeletonList';
import { SectionedList } from '@/components/ui/VirtualList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRefresh } from '@/hooks/records/useRefresh';
import { useTreatments } from '@/hooks/treatments/useTreatments';
import { openTreatment } from '@/lib/records/recordNavigation';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

export function TreatmentsTab({ patientId }) {
	const { t } = useTranslation();
	const canAdd = usePermissions().canEdit('treatments');
	const isLoaded = useIsLoaded('treatment');
	const refreshProps = useRefresh();
	const { active, stopped } = useTreatments(patientId);
	const sections = [
		{ key: 'active', title: t('treatments.active'), items: active },
		{ key: 'stopped', title: t('treatments.stopped'), items: stopped },
	];
	const openForm = () => openTreatment(patientId);

	if (!isLoaded) return <SkeletonBody />;
	if (active.length + stopped.length === 0) {
		return (
			<ScrollBody {...refreshProps}>
				<EmptyState
					icon="medkit-outline"
					title={t('treatments.empty.title')}
					message={t(canAdd ? 'treatments.empty.message' : 'treatments.empty.readOnlyMessage')}
					actionLabel={t('treatments.add')}
					onAction={canAdd ? openForm : undefined}
				/>
			</ScrollBody>
		);
	}
	return (
		<SectionedList
			sections={sections}
			renderRow={(treatment) => <TreatmentRow treatment={treatment} />}
			ListHeaderComponent={
				canAdd ? (
					<Button
						variant="secondary"
						icon="add"
						label={t('treatments.add')}
						onPress={openForm}
						className="mt-3"
					/>
				) : null
			}
			contentContainerStyle={CONTENT_STYLE}
			{...refreshProps}
		/>
	);
}
