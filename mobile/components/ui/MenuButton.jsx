import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';

/** An icon button that opens an ActionMenu. Renders nothing when `actions` is empty. */
export function MenuButton({ title, actions, ...buttonProps }) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	if (actions.length === 0) return null;

	function openMenu() {
		Keyboard.dismiss();
		setIsOpen(true);
	}

	return (
		<>
			<IconButton
				icon="ellipsis-horizontal-circle-outline"
				size={26}
				label={t('common.moreActions')}
				onPress={openMenu}
				{...buttonProps}
			/>
			<ActionMenu
				title={title}
				actions={actions}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
