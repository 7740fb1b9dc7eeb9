import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { TemplateDraftRow, TemplateRow } from '@/components/templates/TemplateRows';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { SectionedList } from '@/components/ui/VirtualList';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { useRefresh } from '@/hooks/records/useRefresh';
import { useSubscription } from '@/hooks/subscriptions/useSubscription';
import { useTemplateFamilies } from '@/hooks/templates/useTemplateFamilies';

function useSections() {
	const { t } = useTranslation();
	const spaceId = useCurrentSpaceId();
	const drafts = useAccountStore('drafts', ({ items }) => items).filter(
		(item) => item.entity === 'template' && item.spaceId === spaceId,
	);
	const templates = useTemplateFamilies().map(({ latest }) => latest);
	const [archived, published] = partition(templates, 'archivedAt');
	return [
		{ key: 'drafts', title: t('templates.sections.drafts'), items: drafts.reverse() },
		{ key: 'published', title: t('templates.sections.published'), items: published },
		{ key: 'archived', title: t('templates.sections.archived'), items: archived },
	];
}

function renderRow(item, section) {
	return section.key === 'drafts' ? (
		<TemplateDraftRow draft={item} />
	) : (
		<TemplateRow template={item} />
	);
}

function NoTemplates({ onCreate }) {
	const { t } = useTranslation();
	const { hasPremium } = useSubscription();
	return (
		<EmptyState
			icon="construct-outline"
			title={t('templates.empty.title')}
			message={t(onCreate ? 'templates.empty.message' : 'templates.empty.readOnlyMessage')}
			actionLabel={t('templates.empty.action')}
			onAction={onCreate}
		>
			{onCreate && !hasPremium ? (
				<Text variant="secondary">{t('templates.empty.premium')}</Text>
			) : null}
		</EmptyState>
	);
}

/** The user's drafts, then the space's published and archived templates. */
export function TemplateList({ onCreate }) {
	const refreshProps = useRefresh();
	const isLoaded = useIsLoaded('template');
	const sections = useSections();

	return (
		<SectionedList
			sections={sections}
			getItemType={({ section }) => section.key}
			renderRow={renderRow}
			ListEmptyComponent={
				isLoaded ? <NoTemplates onCreate={onCreate} /> : <SkeletonList rowCount={3} />
			}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: ADD_BUTTON_CLEARANCE }}
			{...refreshProps}
		/>
	);
}
