import { getDefaultSelection, getSelectionErrorCode } from '../reportItems.js';
import { buildMembership, CURRENT_DATE, getTemplate, listItems } from './reportFixture.js';

const items = listItems(buildMembership());

function listPreselectedIds(ids) {
	return getDefaultSelection(items, { ...ids, currentDate: CURRENT_DATE, getTemplate }).recordIds;
}

test('a consultation preselects itself, its scores and photos, and the active treatments', () => {
	const recordIds = listPreselectedIds({ consultationId: 'firstVisit' });

	expect(recordIds).toEqual(['firstVisit', 'firstPain', 'activeDrug', 'photo']);
});

test('the record preselects the latest consultation and results, and the active treatments', () => {
	expect(listPreselectedIds()).toEqual(['lastVisit', 'lastPain', 'mood', 'activeDrug']);
});

test('an evaluation preselects only itself', () => {
	expect(listPreselectedIds({ evaluationId: 'firstPain' })).toEqual(['firstPain']);
});

test('the records of another patient are not offered', () => {
	expect(items.note).toMatchObject([{ id: 'note' }]);
});

test('a selection whose only record was deleted is empty', () => {
	expect(getSelectionErrorCode(items, { recordIds: ['deleted'], message: ' ' })).toBe(
		'report_empty',
	);
});

test.each([
	[12, null],
	[13, 'report_photo_limit'],
])('a selection of %i photos has the error code %s', (photoCount, expectedCode) => {
	const recordIds = Array.from({ length: photoCount }, (_, index) => `photo${index}`);
	const photoItems = { ...items, attachment: recordIds.map((id) => ({ id })) };

	expect(getSelectionErrorCode(photoItems, { recordIds, message: '' })).toBe(expectedCode);
});
