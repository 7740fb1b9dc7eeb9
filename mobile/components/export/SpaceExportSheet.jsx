import { useTranslation } from 'react-i18next';
import { buildSpaceExportRequest } from '@/api/exportApi';
import { ExportSheet } from '@/components/export/ExportSheet';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ENTITY_ICONS } from '@/constants/entityIcons';

const ICONS_BY_PART = {
	bundles: 'folder-outline',
	attachments: ENTITY_ICONS.attachment,
	patients: 'people-outline',
	evaluations: ENTITY_ICONS.evaluation,
};

export function SpaceExportSheet({ space }) {
	const { t } = useTranslation();
	return (
		<ExportSheet
			scope="space"
			subtitle={space.name}
			fileTitle={space.name}
			request={buildSpaceExportRequest(space)}
		>
			<GroupedCard>
				{Object.entries(ICONS_BY_PART).map(([part, icon]) => (
					<ListRow
						accessible
						key={part}
						icon={icon}
						title={t(`dataExport.space.${part}.title`)}
						subtitle={t(`dataExport.space.${part}.hint`)}
					/>
				))}
			</GroupedCard>
		</ExportSheet>
	);
}
