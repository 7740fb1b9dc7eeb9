import { isImage } from '@curvalis/domain/attachments/fileTypes';
import { ATTACHMENT_KINDS } from '@curvalis/domain/schemas/attachment';
import { router } from 'expo-router';
import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttachmentTile } from '@/components/documents/AttachmentTile';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBody } from '@/components/ui/SkeletonList';
import { VirtualList } from '@/components/ui/VirtualList';
import { useAttachments } from '@/hooks/documents/useAttachments';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRefresh } from '@/hooks/records/useRefresh';

const MIN_COLUMN_COUNT = 2;
const COLUMN_WIDTH = 180;
// With the 5 points around each cell, this gives the screen's padding of 16.
const CONTENT_STYLE = { paddingHorizontal: 11, paddingBottom: 24 };

function renderTile({ item }) {
	return (
		<View className="grow p-[5px]">
			<AttachmentTile attachment={item} />
		</View>
	);
}

export function DocumentsTab({ patientId }) {
	const { t } = useTranslation();
	const canAdd = usePermissions().canEdit('documents');
	const isLoaded = useIsLoaded('attachment');
	const refreshProps = useRefresh();
	const attachments = useAttachments(patientId);
	const [selectedFilter, setSelectedFilter] = useState('all');
	const [width, setWidth] = useState(0);
	const openRoute = (pathname) => router.navigate({ pathname, params: { patientId } });

	if (!isLoaded) return <SkeletonBody />;
	if (attachments.length === 0) {
		return (
			<ScrollBody {...refreshProps}>
				<EmptyState
					icon="images-outline"
					title={t('documents.empty.title')}
					message={t(canAdd ? 'documents.empty.message' : 'documents.empty.readOnlyMessage')}
					actionLabel={t('patients.record.actions.addDocument')}
					onAction={canAdd ? () => openRoute('/attachment-form') : undefined}
				/>
			</ScrollBody>
		);
	}

	const groups = { all: attachments, ...groupBy(attachments, 'kind') };
	const filter = groups[selectedFilter] ? selectedFilter : 'all';
	const filterOptions = ['all', ...ATTACHMENT_KINDS]
		.filter((value) => groups[value])
		.map((value) => ({
			value,
			label: t(`documents.filters.${value}`, { count: groups[value].length }),
		}));

	const header = (
		<View className="gap-1 px-[5px] pt-3">
			<View className="flex-row gap-2.5">
				{canAdd ? (
					<Button
						variant="secondary"
						icon="add"
						label={t('documents.add')}
						aria-label={t('patients.record.actions.addDocument')}
						onPress={() => openRoute('/attachment-form')}
						className="flex-1 px-2"
					/>
				) : null}
				{attachments.filter(isImage).length > 1 ? (
					<Button
						variant="secondary"
						icon="git-compare-outline"
						label={t('documents.compare.action')}
						onPress={() => openRoute('/compare-photos')}
						className="flex-1 px-2"
					/>
				) : null}
			</View>
			<ChipGroup
				isScrollable
				label={t('fields.labels.kind')}
				options={filterOptions}
				value={filter}
				onChange={setSelectedFilter}
			/>
		</View>
	);

	return (
		<View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
			<VirtualList
				data={groups[filter]}
				numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / COLUMN_WIDTH))}
				keyExtractor={({ id }) => id}
				renderItem={renderTile}
				ListHeaderComponent={header}
				contentContainerStyle={CONTENT_STYLE}
				{...refreshProps}
			/>
		</View>
	);
}
