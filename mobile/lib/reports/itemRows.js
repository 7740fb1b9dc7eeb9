import { REPORT_ENTITIES } from '@curvalis/domain/reports/reportItems';

const COLLAPSED_RECORD_COUNT = 3;

function listSectionRows(entity, records, isShown) {
	const recordRows = records
		.filter((record, index) => index < COLLAPSED_RECORD_COUNT || isShown(record))
		.map((record) => ({ type: 'record', key: record.id, record }));
	const hiddenCount = records.length - recordRows.length;
	const moreRows = hiddenCount > 0 ? [{ type: 'more', key: `${entity}/more`, hiddenCount }] : [];
	const cardRows = [...recordRows, ...moreRows].map((row, index, rows) => ({
		...row,
		entity,
		isFirst: index === 0,
		isLast: index === rows.length - 1,
	}));
	return [{ type: 'heading', key: entity, entity }, ...cardRows];
}

/**
 * Returns the list rows for the `items` of `listReportItems`. Unless it is one of
 * `expandedEntities`, a section shows only its first records and those in `shownIds`.
 */
export function listItemRows(items, { expandedEntities, shownIds }) {
	return REPORT_ENTITIES.filter((entity) => items[entity].length > 0).flatMap((entity) =>
		listSectionRows(
			entity,
			items[entity],
			({ id }) => expandedEntities.includes(entity) || shownIds.has(id),
		),
	);
}
