import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { APPEARANCES, useTheme } from '@/hooks/ui/useTheme';

export function AppearanceSection() {
	const { t } = useTranslation();
	const { appearance, setAppearance } = useTheme();
	return (
		<Section title={t('accounts.appearance.title')}>
			<SegmentedControl
				label={t('accounts.appearance.title')}
				options={APPEARANCES.map((value) => ({ value, label: t(`accounts.appearance.${value}`) }))}
				value={appearance}
				onChange={setAppearance}
			/>
		</Section>
	);
}
