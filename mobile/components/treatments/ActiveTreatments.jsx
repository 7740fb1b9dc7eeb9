import { useTranslation } from 'react-i18next';
import { NotSharedSection } from '@/components/patients/NotSharedSection';
import { TreatmentRow } from '@/components/treatments/TreatmentRow';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useIsLoaded } from '@/hooks/useIsLoaded';
import { usePermissions } from '@/hooks/usePermissions';
import { useTreatments } from '@/hooks/useTreatments';
import { openTreatment } from '@/lib/openTreatment';

function EmptyRow({ patientId }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	if (!canEdit('treatments'))
		return <Text className="px-3.5 py-3">{t('treatments.summary.none')}</Text>;
	return (
		<ListRow
			icon="add"
			tone="tint"
			title={t('treatments.summary.add')}
			onPress={() => openTreatment(patientId)}
		/>
	);
}

/** The Summary's section. */
export function ActiveTreatments({ patientId }) {
	const { t } = useTranslation();
	const { canView } = usePermissions();
	const isLoaded = useIsLoaded('treatment');
	const { active } = useTreatments(patientId);
	const title = t('treatments.summary.title');
	if (!canView('treatments')) return <NotSharedSection title={title} />;

	return (
		<Section title={title}>
			{isLoaded ? (
				<GroupedCard>
					{active.map((treatment) => (
						<TreatmentRow key={treatment.id} treatment={treatment} />
					))}
					{active.length === 0 ? <EmptyRow patientId={patientId} /> : null}
				</GroupedCard>
			) : (
				<SkeletonList rowCount={2} />
			)}
		</Section>
	);
}
