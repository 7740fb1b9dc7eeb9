import { ENTITIES } from '@curvalis/domain/entities';
import { NotSharedSection } from '@/components/patients/NotSharedSection';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';

/** A consultation's `linkedCount` records of `entity`. `rows` has one for each that is loaded. */
export function LinkedRecordsSection({
	entity,
	linkedCount,
	rows,
	title,
	emptyText,
	addLabel,
	onAdd,
}) {
	const { canView, canEdit } = usePermissions();
	const isLoaded = useIsLoaded(entity);
	const { section } = ENTITIES[entity];
	const canAdd = canEdit(section) && canEdit('consultations');

	if (!canView(section)) return <NotSharedSection title={title} />;
	if (!isLoaded && rows.length < linkedCount) {
		return (
			<Section title={title}>
				<SkeletonList rowCount={1} />
			</Section>
		);
	}

	return (
		<Section title={title}>
			<GroupedCard>
				{rows}
				{canAdd ? (
					<ListRow tone="tint" icon="add-circle-outline" title={addLabel} onPress={() => onAdd()} />
				) : null}
				{!canAdd && rows.length === 0 ? (
					<Text className="p-3.5 text-muted-foreground">{emptyText}</Text>
				) : null}
			</GroupedCard>
		</Section>
	);
}
