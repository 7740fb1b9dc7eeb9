import { COLUMN_FIELDS } from '@curvalis/domain/import/columns';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { GroupedList } from '@/components/ui/VirtualList';
import { formatCell, formatColumnField, formatColumnName } from '@/lib/patientImport/formatImport';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 24 };
const SAMPLE_ROW_COUNT = 50;

function findSampleCell({ rows }, columnIndex) {
	const cells = rows.slice(0, SAMPLE_ROW_COUNT).map((row) => row.cells[columnIndex]);
	return cells.find(Boolean) ?? '';
}

/**
 * Each column of the file with a sample value and its field. `header` and `footer` are elements.
 */
export function ColumnsTab({ table, reviewState, header, footer }) {
	const { columnFields, setColumnField } = reviewState;
	const [openColumn, setOpenColumn] = useState(null);
	const columns = columnFields.map((field, index) => ({
		index,
		field,
		name: formatColumnName(table.headers, index),
	}));

	function selectField(field) {
		setColumnField(openColumn.index, field);
		setOpenColumn(null);
	}

	function renderColumn(column, index) {
		const fieldLabel = formatColumnField(column.field);
		return (
			<ListRow
				title={column.name}
				subtitle={formatCell(findSampleCell(table, index)) || '—'}
				trailing={<Badge label={fieldLabel} tone={column.field ? 'tint' : 'neutral'} />}
				onPress={() => setOpenColumn(column)}
			/>
		);
	}

	return (
		<>
			{header ? <View className="px-4 pt-3">{header}</View> : null}
			<GroupedList
				data={columns}
				keyExtractor={({ index }) => `${index}`}
				renderRow={renderColumn}
				ListFooterComponent={<View className="pt-2.5">{footer}</View>}
				contentContainerStyle={CONTENT_STYLE}
			/>
			<BottomDialog
				title={openColumn?.name}
				isOpen={openColumn !== null}
				onClose={() => setOpenColumn(null)}
			>
				<GroupedCard role="radiogroup">
					{[...COLUMN_FIELDS, null].map((field) => (
						<RadioRow
							key={String(field)}
							title={formatColumnField(field)}
							isSelected={field === openColumn?.field}
							onPress={() => selectField(field)}
						/>
					))}
				</GroupedCard>
			</BottomDialog>
		</>
	);
}
