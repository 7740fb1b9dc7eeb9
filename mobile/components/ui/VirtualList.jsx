import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { GroupedCell } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

// FlashList would otherwise scroll to keep a row in view, and so hide one inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

export function VirtualList(props) {
	return <FlashList maintainVisibleContentPosition={NO_SCROLL_ANCHORING} {...props} />;
}

/** A VirtualList that looks like one GroupedCard. `renderRow` receives `(item, index)`. */
export function GroupedList({ data, renderRow, ...listProps }) {
	function renderCell({ item, index }) {
		return (
			<GroupedCell isFirst={index === 0} isLast={index === data.length - 1}>
				{renderRow(item, index)}
			</GroupedCell>
		);
	}

	return <VirtualList data={data} renderItem={renderCell} {...listProps} />;
}

function SectionTitle({ section }) {
	return (
		<Text variant="label" role="heading" className="px-0.5 pb-2 pt-4">
			{section.title}
		</Text>
	);
}

/**
 * A VirtualList with one card for each of `sections` (`{ key, title, items }`) that has items.
 * Each item has an `id`. `renderRow` receives `(item, section)`, and `Heading` receives `section`.
 */
export function SectionedList({ sections, renderRow, Heading = SectionTitle, ...listProps }) {
	const cells = useMemo(
		() =>
			sections.flatMap((section) => section.items.map((item, index) => ({ section, item, index }))),
		[sections],
	);

	function renderCell({ item: { section, item, index } }) {
		return (
			<>
				{index === 0 ? <Heading section={section} /> : null}
				<GroupedCell isFirst={index === 0} isLast={index === section.items.length - 1}>
					{renderRow(item, section)}
				</GroupedCell>
			</>
		);
	}

	return (
		<VirtualList
			data={cells}
			keyExtractor={({ section, item }) => `${section.key}/${item.id}`}
			renderItem={renderCell}
			{...listProps}
		/>
	);
}
