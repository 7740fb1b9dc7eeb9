import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColumnsTab } from '@/components/patientImport/ColumnsTab';
import { DateOrderChoice } from '@/components/patientImport/DateOrderChoice';
import { PreviewTab } from '@/components/patientImport/PreviewTab';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TabStrip } from '@/components/ui/TabStrip';
import { Text } from '@/components/ui/Text';
import { useImportReview } from '@/hooks/patientImport/useImportReview';
import { formatColumnField } from '@/lib/patientImport/formatImport';

const TABS = ['preview', 'columns'];

function FileLine({ file, rowCount, onPickFile }) {
	const { t } = useTranslation();
	return (
		<View className="flex-row items-center gap-3 px-4">
			<Text numberOfLines={1} ellipsizeMode="middle" className="flex-1 text-muted-foreground">
				{t('patientImport.review.file', { name: file.name, count: rowCount })}
			</Text>
			<Button
				variant="plain"
				label={t('patientImport.review.changeFile')}
				onPress={() => onPickFile()}
			/>
		</View>
	);
}

/** The preview and the columns of a file. Nothing is saved before `onConfirm(patients)`. */
export function ImportReview({ file, table, onPickFile, onConfirm }) {
	const { t } = useTranslation();
	const reviewState = useImportReview(table);
	const { review, isReviewing, progress, missingFields, dateOrder, setDateOrder } = reviewState;
	const hasMissingFields = missingFields.length > 0;
	const [tab, setTab] = useState(hasMissingFields ? 'columns' : 'preview');
	const needsDateOrder = Boolean(review?.ambiguousDate) && !dateOrder;
	const isReady = !isReviewing && !hasMissingFields && !needsDateOrder;
	const newRows = isReady ? review.rowsByStatus.new : [];

	const missingFieldsNotice = hasMissingFields ? (
		<Notice
			role="alert"
			tone="warning"
			title={t('patientImport.columns.missing', {
				count: missingFields.length,
				fields: missingFields.map(formatColumnField).join(', '),
			})}
			onPress={tab === 'preview' ? () => setTab('columns') : undefined}
		/>
	) : null;
	const dateOrderChoice = review?.ambiguousDate ? (
		<DateOrderChoice date={review.ambiguousDate} value={dateOrder} onChange={setDateOrder} />
	) : null;

	function renderTab() {
		if (tab === 'columns') {
			return (
				<ColumnsTab
					table={table}
					reviewState={reviewState}
					header={missingFieldsNotice}
					footer={dateOrderChoice}
				/>
			);
		}
		if (hasMissingFields) return <ScrollBody>{missingFieldsNotice}</ScrollBody>;
		if (needsDateOrder) {
			return (
				<ScrollBody>
					<Notice
						icon="help-circle"
						title={t('patientImport.dates.title')}
						message={t('patientImport.dates.message')}
					/>
					{dateOrderChoice}
				</ScrollBody>
			);
		}
		if (isReviewing) {
			return (
				<ScrollBody>
					<ProgressBar label={t('patientImport.review.checking')} progress={progress} />
					<SkeletonList />
				</ScrollBody>
			);
		}
		return (
			<PreviewTab table={table} reviewState={reviewState} onOpenColumns={() => setTab('columns')} />
		);
	}

	return (
		<>
			<FileLine file={file} rowCount={table.rows.length} onPickFile={onPickFile} />
			<TabStrip
				options={TABS.map((value) => ({ value, label: t(`patientImport.review.tabs.${value}`) }))}
				value={tab}
				onChange={setTab}
			/>
			{renderTab()}
			<BottomBar>
				<Button
					label={t('patientImport.review.confirm', { count: newRows.length })}
					disabled={newRows.length === 0}
					onPress={() => onConfirm(newRows.map(({ patient }) => patient))}
					className="flex-1"
				/>
			</BottomBar>
		</>
	);
}
