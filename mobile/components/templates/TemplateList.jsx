import { FlashList } from '@shopify/flash-list';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { TemplateDraftRow, TemplateRow } from '@/components/templates/TemplateRows';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { GroupedCell } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/useCurrentSpaceId';
import { useIsLoaded } from '@/hooks/useIsLoaded';
import { useRefresh } from '@/hooks/useRefresh';
import { useSubscription } from '@/hooks/useSubscription';
import { useTemplateFamilies } from '@/hooks/useTemplateFamilies';

function useSections() {
	const spaceId = useCurrentSpaceId();
	const drafts = useAccountStore('drafts', ({ items }) => items).filter(
		(item) => item.entity === 'template' && item.spaceId === spaceId,
	);
	const templates = useTemplateFamilies().map(({ latest }) => latest);
	const [archived, published] = partition(templates, 'archivedAt');
	return [
		{ name: 'drafts', entries: drafts.reverse() },
		{ name: 'published', entries: published },
		{ name: 'archived', entries: archived },
	];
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
	const { t } = useTranslation();
	const refreshProps = useRefresh();
	const isLoaded = useIsLoaded('template');
	const rows = useSections().flatMap((section) =>
		section.entries.map((entry) => ({ section, entry })),
	);

	function renderRow({ item: { section, entry } }) {
		const isFirst = entry === section.entries[0];
		return (
			<>
				{isFirst ? (
					<Text variant="label" role="heading" className="px-0.5 pb-2 pt-4">
						{t(`templates.sections.${section.name}`)}
					</Text>
				) : null}
				<GroupedCell isFirst={isFirst} isLast={entry === section.entries.at(-1)}>
					{section.name === 'drafts' ? (
						<TemplateDraftRow draft={entry} />
					) : (
						<TemplateRow template={entry} />
					)}
				</GroupedCell>
			</>
		);
	}

	return (
		<FlashList
			data={rows}
			keyExtractor={({ entry }) => entry.id}
			getItemType={({ section }) => section.name}
			renderItem={renderRow}
			ListEmptyComponent={
				isLoaded ? <NoTemplates onCreate={onCreate} /> : <SkeletonList rowCount={3} />
			}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: ADD_BUTTON_CLEARANCE }}
			maintainVisibleContentPosition={{ disabled: true }}
			{...refreshProps}
		/>
	);
}
