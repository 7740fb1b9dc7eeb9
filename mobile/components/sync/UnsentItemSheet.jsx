import { useTranslation } from 'react-i18next';
import { UnsentFile } from '@/components/documents/UnsentFile';
import { UploadNotice } from '@/components/documents/UploadNotice';
import { SpaceScope } from '@/components/providers/SpaceScope';
import { FieldList } from '@/components/records/FieldList';
import { UnsentItemActions } from '@/components/sync/UnsentItemActions';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useUnsentItems } from '@/hooks/sync/useUnsentItems';
import { useUnsentItemText } from '@/hooks/sync/useUnsentItemText';
import { formatFieldRows } from '@/lib/records/fieldRows';

function StatusNotice({ item: { status, reason, attachment } }) {
	const { t } = useTranslation();
	if (attachment && status === 'pending') return <UploadNotice attachmentId={attachment.id} />;
	const isRejected = status === 'rejected';
	const textKey = isRejected ? `sync.reasons.${reason}` : `sync.item.${status}`;
	return (
		<Notice
			tone={isRejected ? 'destructive' : 'tint'}
			title={t([`${textKey}.title`, 'sync.reasons.unknown.title'])}
			message={t([`${textKey}.message`, 'sync.reasons.unknown.message'])}
		/>
	);
}

function UnsentItemDetails({ item }) {
	const { title, patientLabel, actionText, rows } = useUnsentItemText(item);
	const contentText = formatFieldRows(rows);
	return (
		<Sheet title={title} subtitle={patientLabel}>
			<ScrollBody className="pt-1">
				<StatusNotice item={item} />
				<Section title={actionText}>
					{contentText ? (
						<Card className="px-3.5 py-3">
							<FieldList rows={rows} />
						</Card>
					) : null}
				</Section>
				{item.attachment ? <UnsentFile attachment={item.attachment} /> : null}
				<UnsentItemActions item={item} contentText={contentText} />
			</ScrollBody>
		</Sheet>
	);
}

/** Shows the content of a pending change, a rejected item or a draft. */
export function UnsentItemSheet({ itemId }) {
	const { t } = useTranslation();
	const { pendingItems, uploadItems, rejectedItems, draftItems } = useUnsentItems();
	const item = [...rejectedItems, ...pendingItems, ...uploadItems, ...draftItems].find(
		({ id }) => id === itemId,
	);

	if (!item) {
		return (
			<Sheet title={t('sync.title')}>
				<EmptyState
					icon="checkmark-done-outline"
					tone="success"
					title={t('sync.item.missing.title')}
					message={t('sync.item.missing.message')}
				/>
			</Sheet>
		);
	}
	return (
		<SpaceScope value={item.spaceId}>
			<UnsentItemDetails item={item} />
		</SpaceScope>
	);
}
