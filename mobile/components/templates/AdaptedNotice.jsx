import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** Says that a copy of a built-in template is not that instrument. */
export function AdaptedNotice({ template: { adaptedFrom } }) {
	const { t } = useTranslation();
	if (!adaptedFrom) return null;
	return (
		<Notice
			title={t('templates.adapted.title', { adaptedFrom })}
			message={t('templates.adapted.message')}
		/>
	);
}
