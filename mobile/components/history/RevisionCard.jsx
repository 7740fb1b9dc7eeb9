import { isReceivedLate } from '@curvalis/domain/audit/eventTimes';
import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldList } from '@/components/records/FieldList';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { GroupedCard } from '@/components/ui/Card';
import { DiffText } from '@/components/ui/DiffText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/tones';
import { useFieldRows } from '@/hooks/records/useFieldRows';
import { useServices } from '@/hooks/useServices';
import { formatDateTime } from '@/lib/formatDate';
import { formatMemberName } from '@/lib/spaces/formatMember';

const SIDES = {
	before: { icon: 'remove-circle-outline', tone: 'destructive' },
	after: { icon: 'add-circle-outline', tone: 'success' },
};

/** A record with a single field, such as a note, needs no label. */
function Values({ rows, comparedRows = rows, tone }) {
	if (rows.length === 1) {
		return <DiffText text={rows[0].text} comparedText={comparedRows[0].text} tone={tone} />;
	}
	return (
		<FieldList
			rows={rows}
			comparedRows={comparedRows}
			tone={tone}
			hidesEqualRows={comparedRows !== rows}
		/>
	);
}

function ComparisonSide({ side, rows, comparedRows }) {
	const { t } = useTranslation();
	const { icon, tone } = SIDES[side];
	return (
		<View className="gap-1.5 px-3.5 py-3">
			<View className="flex-row items-center gap-1.5">
				<Icon name={icon} size={15} color={TONES[tone].color} />
				<Text variant="label">{t(`history.${side}`)}</Text>
			</View>
			<Values rows={rows} comparedRows={comparedRows} tone={tone} />
		</View>
	);
}

function RevisionByline({ revision, isLatest }) {
	const { t } = useTranslation();
	const now = useServices().clock.now();
	const { action, writtenAt, receivedAt } = revision;
	const authorName = formatMemberName({ displayName: revision.authorName });
	return (
		<View accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
			<Avatar name={authorName} />
			<View className="flex-1">
				<View className="flex-row flex-wrap items-center justify-between gap-x-2">
					<Text variant="rowTitle" className="shrink">
						{authorName}
					</Text>
					{isLatest ? <Badge label={t('history.latest')} /> : null}
				</View>
				<Text variant="secondary">
					{t(`history.actions.${action}`, { time: formatDateTime(writtenAt, now) })}
				</Text>
				{isReceivedLate(writtenAt, receivedAt) ? (
					<Text variant="secondary">
						{t('history.received', { time: formatDateTime(receivedAt, now) })}
					</Text>
				) : null}
			</View>
		</View>
	);
}

/** One version of a record: the first in full, and a later one as what it changed. */
export function RevisionCard({ entity, revision, isLatest }) {
	const { t } = useTranslation();
	const getFieldRows = useFieldRows();

	/** The three states of the allergies share one row, so that a change between two reads as one. */
	function listRows({ hasNoKnownAllergies, ...values }) {
		const allergies = hasNoKnownAllergies
			? [t('fields.labels.hasNoKnownAllergies')]
			: values.allergies;
		return getFieldRows(entity, { ...values, allergies });
	}

	const rows = listRows(revision.values);
	const previousRows = listRows({ ...revision.values, ...revision.previousValues });
	const hasDifferences = !isEqual(rows, previousRows);

	return (
		<GroupedCard className="mb-2.5">
			<RevisionByline revision={revision} isLatest={isLatest} />
			{revision.action === 'record_created' ? (
				<View className="px-3.5 py-3">
					<Values rows={rows} />
				</View>
			) : null}
			{hasDifferences ? (
				<ComparisonSide side="before" rows={previousRows} comparedRows={rows} />
			) : null}
			{hasDifferences ? (
				<ComparisonSide side="after" rows={rows} comparedRows={previousRows} />
			) : null}
		</GroupedCard>
	);
}
