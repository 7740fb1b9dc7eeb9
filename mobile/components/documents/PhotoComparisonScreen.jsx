import { isImage } from '@curvalis/domain/attachments/fileTypes';
import { selectPhotoPair } from '@curvalis/domain/attachments/selectPhotoPair';
import { differenceInCalendarDays } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { MissingAttachment } from '@/components/documents/MissingAttachment';
import { PhotoPane } from '@/components/documents/PhotoPane';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { RecordHeading } from '@/components/records/RecordHeading';
import { Badge } from '@/components/ui/Badge';
import { BottomBar } from '@/components/ui/BottomBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAttachments } from '@/hooks/documents/useAttachments';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';

const LAYOUTS = ['sideBySide', 'stacked'];

function PhotoComparison({ photos, attachmentId }) {
	const { t } = useTranslation();
	const [layout, setLayout] = useState(LAYOUTS[0]);
	const [chosenIdsByPane, setChosenIdsByPane] = useState({});
	const pair = selectPhotoPair(photos, attachmentId).map(
		(defaultPhoto, paneIndex) =>
			photos.find(({ id }) => id === chosenIdsByPane[paneIndex]) ?? defaultPhoto,
	);
	const dayCount = Math.abs(differenceInCalendarDays(pair[0].createdAt, pair[1].createdAt));

	return (
		<>
			<View className="flex-row px-4 pt-2">
				<Badge icon="time-outline" label={t('documents.compare.interval', { count: dayCount })} />
			</View>
			<View className={twMerge('flex-1 gap-2.5 px-4 py-3', layout === 'sideBySide' && 'flex-row')}>
				{pair.map((photo, paneIndex) => (
					<PhotoPane
						key={`${layout}/${paneIndex}`}
						photo={photo}
						photos={photos}
						onChange={({ id }) => setChosenIdsByPane({ ...chosenIdsByPane, [paneIndex]: id })}
					/>
				))}
			</View>
			<BottomBar>
				<View className="flex-1">
					<SegmentedControl
						label={t('documents.compare.layout')}
						options={LAYOUTS.map((value) => ({ value, label: t(`documents.compare.${value}`) }))}
						value={layout}
						onChange={setLayout}
					/>
				</View>
			</BottomBar>
		</>
	);
}

/** Two of the patient's photos, starting from `attachmentId` or from the latest. */
export function PhotoComparisonScreen({ patientId, attachmentId }) {
	const { t } = useTranslation();
	const patientLabel = usePatientLabel(patientId);
	const photos = useAttachments(patientId).filter(isImage);

	function renderBody() {
		if (!patientLabel) return <MissingPatient />;
		if (photos.length < 2) return <MissingAttachment textKey="documents.compare.tooFew" />;
		return <PhotoComparison photos={photos} attachmentId={attachmentId} />;
	}

	return (
		<Screen isFullWidth>
			<ScreenHeader />
			<View className="px-4">
				<RecordHeading title={t('documents.compare.title')} patientId={patientId} />
			</View>
			{renderBody()}
		</Screen>
	);
}
