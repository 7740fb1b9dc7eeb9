import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@curvalis/domain/import/limits';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { formatFileSize } from '@/lib/documents/formatFile';
import { formatFileRefusal } from '@/lib/patientImport/formatImport';

const REQUIRED_COLUMN_ICONS = { name: 'person-outline', birthDate: 'calendar-outline' };
const OPTIONAL_COLUMN_ICONS = {
	details: 'id-card-outline',
	allergies: 'warning-outline',
	contacts: 'call-outline',
};

function ColumnGuide({ iconsByKey }) {
	const { t } = useTranslation();
	return (
		<GroupedCard>
			{Object.entries(iconsByKey).map(([key, icon]) => (
				<ListRow
					key={key}
					icon={icon}
					title={t(`patientImport.start.${key}.title`)}
					subtitle={t(`patientImport.start.${key}.hint`)}
				/>
			))}
		</GroupedCard>
	);
}

/** What a file must hold. `refusal` is the last picked `{ file, error }`, or null. */
export function ImportStart({ refusal, isPicking, onPickFile }) {
	const { t } = useTranslation();
	const space = useCurrentSpace();
	const limits = { maxRows: MAX_IMPORT_ROWS, maxSize: formatFileSize(MAX_IMPORT_BYTES) };
	return (
		<>
			<ScrollBody key={refusal?.file.uri}>
				{refusal ? (
					<Notice
						role="alert"
						tone="destructive"
						{...formatFileRefusal(refusal.error, refusal.file)}
					/>
				) : (
					<Text className="text-muted-foreground">
						{t('patientImport.start.introduction', { space: space?.name })}
					</Text>
				)}
				<Section title={t('patientImport.start.required')}>
					<ColumnGuide iconsByKey={REQUIRED_COLUMN_ICONS} />
				</Section>
				<Section
					title={t('patientImport.start.optional')}
					footnote={t('patientImport.start.limits', limits)}
				>
					<ColumnGuide iconsByKey={OPTIONAL_COLUMN_ICONS} />
				</Section>
			</ScrollBody>
			<BottomBar>
				<Button
					icon="document-outline"
					label={t('patientImport.start.chooseFile')}
					isLoading={isPicking}
					onPress={() => onPickFile()}
					className="flex-1"
				/>
			</BottomBar>
		</>
	);
}
