import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TemplateList } from '@/components/templates/TemplateList';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { AddButton } from '@/components/ui/AddButton';
import { NotSharedState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePaywall } from '@/hooks/subscriptions/usePaywall';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useServices } from '@/hooks/useServices';
import { openTemplateForm } from '@/lib/templates/templateNavigation';

export function TemplatesScreen() {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const { createId } = useServices();
	const { canView, canEdit } = usePermissions();
	const { requirePremium } = usePaywall('templates');
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const openMenu = canEdit('evaluations')
		? () => requirePremium(() => setIsMenuOpen(true))
		: undefined;
	const actions = [
		{
			label: t('templates.new.blank'),
			icon: 'create-outline',
			onPress: () => openTemplateForm({ draftKey: createId() }),
		},
		{
			label: t('templates.new.copy'),
			icon: 'copy-outline',
			onPress: () => router.navigate('/template-source'),
		},
	];

	return (
		<Screen>
			<ScreenHeader title={t('templates.title')} />
			<View className="flex-1" style={{ marginBottom: insets.bottom }}>
				{canView('evaluations') ? <TemplateList onCreate={openMenu} /> : <NotSharedState />}
				{openMenu ? <AddButton label={t('templates.new.title')} onPress={openMenu} /> : null}
			</View>
			<ActionMenu
				title={t('templates.new.title')}
				actions={actions}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
		</Screen>
	);
}
