import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';

/** The body of an owner's screen for anyone else, who gets there by a link or after a transfer. */
export function OwnerOnlyState() {
	const { t } = useTranslation();
	return (
		<ScrollBody>
			<EmptyState
				icon="lock-closed-outline"
				tone="neutral"
				title={t('sharing.ownerOnly.title')}
				message={t('sharing.ownerOnly.message')}
			/>
		</ScrollBody>
	);
}
