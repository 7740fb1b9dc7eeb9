import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

/** Replaces a section that the member may not view, so that hidden never reads as empty. */
export function NotSharedSection({ title }) {
	const { t } = useTranslation();
	return (
		<Section title={title}>
			<Notice tone="neutral" icon="eye-off-outline" title={t('common.notShared.title')} />
		</Section>
	);
}
