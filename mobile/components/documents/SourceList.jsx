import { MAX_ATTACHMENT_BYTES } from '@curvalis/domain/schemas/attachment';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { formatFileSize } from '@/lib/documents/formatFile';

const ICONS_BY_SOURCE = {
	camera: 'camera-outline',
	scan: 'scan-outline',
	gallery: 'images-outline',
	file: 'folder-open-outline',
};

export function SourceList({ selection }) {
	const { t } = useTranslation();
	const limit = formatFileSize(MAX_ATTACHMENT_BYTES);
	return (
		<>
			<Section footnote={t('documents.sources.footnote')}>
				<GroupedCard>
					{Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => (
						<ListRow
							key={source}
							leading={<Avatar icon={icon} />}
							title={t(`documents.sources.${source}.title`)}
							subtitle={t(`documents.sources.${source}.message`, { limit })}
							onPress={() => selection.addFile(source)}
						/>
					))}
				</GroupedCard>
			</Section>
			{selection.isPicking ? <Spinner /> : null}
		</>
	);
}
