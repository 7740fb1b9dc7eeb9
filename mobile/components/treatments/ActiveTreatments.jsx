import { useTranslation } from 'react-i18next';
import { NotSharedSection } from '@/components/patients/NotSharedSection';
import { TreatmentRow } from '@/components/treatments/TreatmentRow';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useTreatments } from '@/hooks/treatments/useTreatments';
import { openTreatment } from '@/lib/records/recordNavigation';

/** The row that adds a treatment shows while there is none, or always with `hasAddRow`. */
export function ActiveTreatments({ patientId, hasAddRow = false }) {
	const { t } = useTranslation();
	const { canView, canEdit } = usePermissions();
	const isLoaded = useIsLoaded('treatment');
	const { active } = useTreatments(patientId);
	const title = t('treatments.summary.title');
	if (!canView('treatments')) return <NotSharedSection title={title} />;

	const canAdd = canEdit('treatments');
	const isEmpty = active.length === 0;
	return (
		<Section title={title}>
			{isLoaded ? (
				<GroupedCard>
					{active.map((treatment) => (
						<TreatmentRow key={treatment.id} treatment={treatment} />
					))}
					{canAdd && (isEmpty || hasAddRow) ? (
						<ListRow
							icon="add-circle-outline"
							tone="tint"
							title={t('treatments.summary.add')}
							onPress={() => openTreatment(patientId)}
						/>
					) : null}
					{!canAdd && isEmpty ? (
						<Text className="px-3.5 py-3">{t('treatments.summary.none')}</Text>
					) : null}
				</GroupedCard>
			) : (
				<SkeletonList rowCount={2} />
			)}
		</Section>
	);
}
