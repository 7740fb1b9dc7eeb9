import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { getDraftRoute } from '@/lib/records/draftNavigation';
import { formatDateTime } from '@/lib/formatDate';
import { openTemplate } from '@/lib/templates/templateNavigation';

/** `draft` is a stored item of `useDraft`. */
export function TemplateDraftRow({ draft }) {
	const { value, openedRecord, savedAt } = draft;
	const { t } = useTranslation();
	const { clock } = useServices();
	const { title } = { ...openedRecord, ...value };
	return (
		<ListRow
			leading={<Avatar icon="create-outline" tone="warning" />}
			title={title.trim() || t('templates.untitled')}
			subtitle={t(openedRecord ? 'templates.draft.nextVersion' : 'templates.draft.new', {
				time: formatDateTime(savedAt, clock.now()),
			})}
			onPress={() => router.navigate(getDraftRoute(draft))}
		/>
	);
}

export function TemplateRow({ template }) {
	const { t } = useTranslation();
	const { title, version, versionNumber, items, isCheckIn, archivedAt } = template;
	const details = [
		t('templates.version', { version }),
		t('scores.itemCount', { count: items.length }),
		isCheckIn && t('templates.checkIn'),
		!versionNumber && t('sync.pendingMark'),
	];
	const icon = versionNumber ? 'clipboard-outline' : 'cloud-upload-outline';
	return (
		<ListRow
			leading={
				archivedAt ? <Avatar icon="archive-outline" tone="neutral" /> : <Avatar icon={icon} />
			}
			title={title}
			subtitle={details.filter(Boolean).join(' · ')}
			onPress={() => openTemplate(template)}
		/>
	);
}
