import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { usePaywall } from '@/hooks/subscriptions/usePaywall';

/** Says why the current space cannot be edited, if so, and leads its owner to the Paywall. */
export function ReadOnlySpaceNotice({ className }) {
	const { t } = useTranslation();
	const space = useCurrentSpace();
	const { openPaywall } = usePaywall('readOnly');
	if (!space || space.isWritable) return null;

	const isOwner = space.role === 'owner';
	return (
		<Notice
			tone="neutral"
			icon="lock-closed"
			title={t(`subscriptions.readOnly.${isOwner ? 'owner' : 'member'}`)}
			onPress={isOwner ? () => openPaywall() : undefined}
			className={className}
		/>
	);
}
