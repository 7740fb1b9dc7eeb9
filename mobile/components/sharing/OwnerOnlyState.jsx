import { useTranslation } from 'react-i18next';
import { ReadOnlyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';

/** The body of an owner's screen for anyone else, who gets there by a link or after a transfer. */
export function OwnerOnlyState() {
	const { t } = useTranslation();
	return (
		<ScrollBody>
			<ReadOnlyState
				title={t('sharing.ownerOnly.title')}
				message={t('sharing.ownerOnly.message')}
			/>
		</ScrollBody>
	);
}
