import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/ui/useTheme';

/** `color` is a palette key. */
export function Spinner({ color = 'tint', size = 'small' }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
