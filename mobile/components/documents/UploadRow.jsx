import { SyncRow } from '@/components/sync/SyncRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { useUploadStatus } from '@/hooks/documents/useUploadStatus';
import { formatFileSize } from '@/lib/documents/formatFile';
import { openUnsentItem } from '@/lib/records/recordNavigation';

/** An item of the upload queue on the Sync screen. */
export function UploadRow({ item }) {
	const { state, label, percent } = useUploadStatus(item.id);
	const patientLabel = usePatientLabel(item.patientId);
	const { title, sizeBytes } = item.change.payload;

	return (
		<>
			<SyncRow
				icon={ENTITY_ICONS.attachment}
				tone={state === 'failed' ? 'destructive' : 'tint'}
				title={title}
				patientLabel={patientLabel}
				status={`${label} · ${formatFileSize(sizeBytes)}`}
				onPress={() => openUnsentItem(item)}
			/>
			{state === 'uploading' ? <ProgressBar label={label} progress={percent / 100} /> : null}
		</>
	);
}
