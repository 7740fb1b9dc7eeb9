import { isTreatmentActive } from '@curvalis/domain/treatments/treatmentPhase';
import { isResumedAsNewCourse } from '@curvalis/domain/treatments/treatmentStatus';
import { useTranslation } from 'react-i18next';
import { HistoryRow } from '@/components/history/HistoryRow';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCurrentDate } from '@/hooks/useCurrentDate';

export function TreatmentActions({ treatment, onStop, onResume, onDelete }) {
	const { t } = useTranslation();
	const currentDate = useCurrentDate();
	const isNewCourse = isResumedAsNewCourse(treatment, currentDate);
	return (
		<Section footnote={isNewCourse ? t('treatments.resume.newCourse') : undefined}>
			<GroupedCard>
				<HistoryRow entity="treatment" record={treatment} />
				{isTreatmentActive(treatment, currentDate) ? (
					<ListRow
						icon="stop-circle-outline"
						tone="tint"
						title={t('treatments.stop.action')}
						onPress={onStop}
					/>
				) : (
					<ListRow
						icon="play-circle-outline"
						tone="tint"
						title={t('treatments.resume.action')}
						onPress={onResume}
					/>
				)}
				<ListRow
					icon="trash-outline"
					tone="destructive"
					title={t('treatments.delete.action')}
					onPress={onDelete}
				/>
			</GroupedCard>
		</Section>
	);
}
