import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { TreatmentRow } from '@/components/treatments/TreatmentRow';
import { Button } from '@/components/ui/Button';
import { GroupedCell } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBody } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useIsLoaded } from '@/hooks/useIsLoaded';
import { usePermissions } from '@/hooks/usePermissions';
import { useRefresh } from '@/hooks/useRefresh';
import { useTreatments } from '@/hooks/useTreatments';
import { openTreatment } from '@/lib/openTreatment';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

function buildRows(heading, treatments) {
	return treatments.map((treatment, index) => ({
		treatment,
		heading,
		isFirst: index === 0,
		isLast: index === treatments.length - 1,
	}));
}

function renderRow({ item: { treatment, heading, isFirst, isLast } }) {
	return (
		<>
			{isFirst ? (
				<Text variant="label" role="heading" className="px-0.5 pb-2 pt-4">
					{heading}
				</Text>
			) : null}
			<GroupedCell isFirst={isFirst} isLast={isLast}>
				<TreatmentRow treatment={treatment} />
			</GroupedCell>
		</>
	);
}

export function TreatmentsTab({ patientId }) {
	const { t } = useTranslation();
	const canAdd = usePermissions().canEdit('treatments');
	const isLoaded = useIsLoaded('treatment');
	const refreshProps = useRefresh();
	const { active, stopped } = useTreatments(patientId);
	const rows = [
		...buildRows(t('treatments.active'), active),
		...buildRows(t('treatments.stopped'), stopped),
	];
	const openForm = () => openTreatment(patientId);

	if (!isLoaded) return <SkeletonBody />;
	if (rows.length === 0) {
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
		<FlashList
			data={rows}
			keyExtractor={({ treatment }) => treatment.id}
			renderItem={renderRow}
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
			// FlashList would otherwise scroll to follow a row that moves to the other group.
			maintainVisibleContentPosition={{ disabled: true }}
			{...refreshProps}
		/>
	);
}
