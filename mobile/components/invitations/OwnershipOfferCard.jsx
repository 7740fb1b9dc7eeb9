import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptOwnership, declineOwnership } from '@/api/membersApi';
import { AnswerCard } from '@/components/invitations/AnswerCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePaywall } from '@/hooks/subscriptions/usePaywall';
import { useSharingRequest } from '@/hooks/spaces/useSharingRequest';
import { showSuccessToast } from '@/lib/toast';

export function OwnershipOfferCard({ offer }) {
	const { t } = useTranslation();
	const sendRequest = useSharingRequest();
	const { openPaywall } = usePaywall('spaces');
	const [isOverFreeLimit, setIsOverFreeLimit] = useState(false);

	async function acceptOffer() {
		setIsOverFreeLimit(false);
		try {
			await sendRequest(acceptOwnership, offer);
			showSuccessToast(t('invitations.ownership.accepted', { name: offer.spaceName }));
		} catch (error) {
			if (error.code !== 'subscription_required') throw error;
			setIsOverFreeLimit(true);
			openPaywall(acceptOffer);
		}
	}

	return (
		<AnswerCard
			spaceName={offer.spaceName}
			role="owner"
			senderName={offer.ownerName}
			senderEmail={offer.ownerEmail}
			onAccept={acceptOffer}
			onDecline={() => sendRequest(declineOwnership, offer)}
		>
			<Text>{t('invitations.ownership.message')}</Text>
			{isOverFreeLimit ? (
				<Notice
					role="alert"
					aria-live="assertive"
					tone="warning"
					title={t('invitations.ownership.limitTitle')}
					message={t('invitations.ownership.limitMessage')}
				/>
			) : null}
		</AnswerCard>
	);
}
