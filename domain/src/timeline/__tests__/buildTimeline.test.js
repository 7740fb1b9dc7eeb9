import { buildTimeline } from '../buildTimeline.js';

const getInstant = (day, hours) => new Date(2027, 0, day, hours).toISOString();
const listIds = (entries) => entries.map(({ record }) => record.id);

test('orders records of different entities newest first', () => {
	const entries = buildTimeline({
		note: [{ id: 'note', createdAt: getInstant(2, 9) }],
		attachment: [{ id: 'attachment', createdAt: getInstant(3, 9) }],
	});

	expect(listIds(entries)).toEqual(['attachment', 'note']);
});

test('orders a backdated evaluation by its clinical date', () => {
	const entries = buildTimeline({
		evaluation: [{ id: 'evaluation', date: getInstant(1, 9), createdAt: getInstant(5, 9) }],
		note: [{ id: 'note', createdAt: getInstant(2, 9) }],
	});

	expect(listIds(entries)).toEqual(['note', 'evaluation']);
});

test('starts a new day at local midnight', () => {
	const instants = [getInstant(2, 23), getInstant(2, 0), getInstant(1, 23)];

	const entries = buildTimeline({
		note: instants.map((createdAt) => ({ id: createdAt, createdAt })),
	});

	expect(entries).toMatchObject([
		{ isFirstOfDay: true, isLastOfDay: false },
		{ isFirstOfDay: false, isLastOfDay: true },
		{ isFirstOfDay: true, isLastOfDay: true },
	]);
});
