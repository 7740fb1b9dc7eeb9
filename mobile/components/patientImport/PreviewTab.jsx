import { ROW_STATUSES } from '@curvalis/domain/import/reviewRows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PreviewRow } from '@/components/patientImport/PreviewRow';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { GroupedList } from '@/components/ui/VirtualList';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatCell, formatColumnName } from '@/lib/patientImport/formatImport';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

/** What the user should know before trusting the list of new patients. */
function PreviewNotices({ headers, reviewState, onOpenProblems, onOpenColumns }) {
	const { t } = useTranslation();
	const { review, columnFields } = reviewState;
	const problemCount = review.rowsByStatus.problem.length;
	const unusedNames = headers.flatMap((header, index) =>
		header && !columnFields[index] ? formatColumnName(headers, index) : [],
	);
	return (
		<>
			{problemCount > 0 ? (
				<Notice
					tone="warning"
					title={t('patientImport.preview.problemCount', { count: problemCount })}
					onPress={onOpenProblems}
					className="mb-2.5"
				/>
			) : null}
			{unusedNames.length > 0 ? (
				<Notice
					tone="neutral"
					title={t('patientImport.preview.unusedColumns', {
						count: unusedNames.length,
						names: formatCell(unusedNames.join(', ')),
					})}
					onPress={onOpenColumns}
					className="mb-2.5"
				/>
			) : null}
			{review.hasTwoDigitYears ? (
				<Notice
					tone="neutral"
					title={t('patientImport.preview.twoDigitYears')}
					className="mb-2.5"
				/>
			) : null}
		</>
	);
}

/** The rows of the file, by what the import will do with them. */
export function PreviewTab({ table, reviewState, onOpenColumns }) {
	const { t } = useTranslation();
	const currentDate = useCurrentDate();
	const { rowsByStatus } = reviewState.review;
	const statuses = ROW_STATUSES.filter((value) => rowsByStatus[value].length > 0);
	const [status, setStatus] = useState(statuses[0]);
	const rows = rowsByStatus[status];

	const header =
		status === 'new' ? (
			<PreviewNotices
				headers={table.headers}
				reviewState={reviewState}
				onOpenProblems={() => setStatus('problem')}
				onOpenColumns={onOpenColumns}
			/>
		) : (
			<Text variant="secondary" className="px-0.5 pb-2.5">
				{t(`patientImport.preview.hints.${status}`)}
			</Text>
		);

	return (
		<>
			<View className="px-4 py-1.5">
				<ChipGroup
					isScrollable
					label={t('patientImport.preview.filter')}
					options={statuses.map((value) => ({
						value,
						label: t(`patientImport.preview.statuses.${value}`, {
							total: rowsByStatus[value].length,
						}),
					}))}
					value={status}
					onChange={setStatus}
				/>
			</View>
			<GroupedList
				key={status}
				data={rows}
				keyExtractor={({ row }) => `${row}`}
				renderRow={(item) => <PreviewRow {...item} status={status} currentDate={currentDate} />}
				ListHeaderComponent={header}
				contentContainerStyle={CONTENT_STYLE}
			/>
		</>
	);
}
