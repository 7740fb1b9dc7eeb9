import { useTranslation } from 'react-i18next';
import { OwnerOnlyState } from '@/components/sharing/OwnerOnlyState';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';

/** Renders the sheet `children(space)` when the user owns the current space. */
export function OwnerSheetGate({ children }) {
	const { t } = useTranslation();
	const space = useCurrentSpace();
	if (space?.role === 'owner') return children(space);
	return (
		<Sheet title={t('sharing.settings.title')} subtitle={space?.name}>
			<OwnerOnlyState />
		</Sheet>
	);
}
