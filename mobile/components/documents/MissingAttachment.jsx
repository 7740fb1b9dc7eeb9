import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/components/records/MissingRecord';
import { navigateBack } from '@/lib/navigateBack';

/** The body of a screen whose attachment is hidden, loading or absent (texts under `textKey`). */
export function MissingAttachment({ textKey = 'documents.notFound' }) {
	const { t } = useTranslation();

	return (
		<MissingRecord
			entity="attachment"
			icon="images-outline"
			title={t(`${textKey}.title`)}
			message={t(`${textKey}.message`)}
			actionLabel={t('common.back')}
			onAction={navigateBack}
		/>
	);
}
