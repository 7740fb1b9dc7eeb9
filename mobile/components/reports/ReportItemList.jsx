import { ENTITIES } from '@curvalis/domain/entities';
import { REPORT_ENTITIES } from '@curvalis/domain/reports/reportItems';
import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ReportItemHeading } from '@/components/reports/ReportItemHeading';
import { ReportItemRow } from '@/components/reports/ReportItemRow';
import { GroupedCell } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { VirtualList } from '@/components/ui/VirtualList';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { listItemRows } from '@/lib/reports/itemRows';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };
const KEYBOARD_OFFSET = 24;

/** Keeps a text field in the header above the keyboard. */
function renderScrollView(props) {
	return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

function HiddenSectionsNotice() {
	const { t } = useTranslation();
	const { canView } = usePermissions();
	const names = REPORT_ENTITIES.filter((entity) => !canView(ENTITIES[entity].section)).map(
		(entity) => t(`reports.items.${entity}`),
	);
	if (names.length === 0) return null;
	return (
		<Notice
			tone="neutral"
			icon="eye-off-outline"
			title={t('reports.items.notShared', { sections: names.join(', ') })}
			className="mt-4"
		/>
	);
}

/** The checkboxes of `items` under `header`. `onChange` receives the new `recordIds`. */
export function ReportItemList({ items, recordIds, onChange, header }) {
	const { t } = useTranslation();
	// A preselected row stays in the list when it is cleared.
	const [shownIds] = useState(() => new Set(recordIds));
	const [expandedEntities, setExpandedEntities] = useState([]);
	const selectedIds = new Set(recordIds);
	const expandSection = (entity) => setExpandedEntities(union(expandedEntities, [entity]));

	function renderHeading(entity) {
		const sectionIds = items[entity].map(({ id }) => id);
		return (
			<ReportItemHeading
				entity={entity}
				count={sectionIds.length}
				selectedCount={sectionIds.filter((id) => selectedIds.has(id)).length}
				onSelectAll={() => {
					expandSection(entity);
					onChange(union(recordIds, sectionIds));
				}}
				onClear={() => onChange(difference(recordIds, sectionIds))}
			/>
		);
	}

	function renderRow({ item: { type, entity, record, hiddenCount, isFirst, isLast } }) {
		if (type === 'heading') return renderHeading(entity);
		return (
			<GroupedCell isFirst={isFirst} isLast={isLast}>
				{type === 'record' ? (
					<ReportItemRow
						entity={entity}
						record={record}
						isSelected={selectedIds.has(record.id)}
						onToggle={() => onChange(xor(recordIds, [record.id]))}
					/>
				) : (
					<ListRow
						tone="tint"
						icon="chevron-down"
						title={t('reports.items.showMore', { count: hiddenCount })}
						onPress={() => expandSection(entity)}
					/>
				)}
			</GroupedCell>
		);
	}

	return (
		<View className="mt-2 flex-1">
			<VirtualList
				data={listItemRows(items, { expandedEntities, shownIds })}
				keyExtractor={({ key }) => key}
				getItemType={({ type, entity }) => `${type}/${entity}`}
				renderItem={renderRow}
				ListHeaderComponent={header}
				ListFooterComponent={HiddenSectionsNotice}
				renderScrollComponent={renderScrollView}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				contentContainerStyle={CONTENT_STYLE}
			/>
		</View>
	);
}
