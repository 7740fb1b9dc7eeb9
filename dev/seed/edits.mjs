import { addHours } from 'date-fns';
import { getPastInstant, getSeedId } from './seedValues.mjs';
import { withSession } from './withSession.mjs';

const KNEE_NOTE = 'Flexion 115°, walking unaided indoors. Stationary bike added.';
const CORRECTED_KNEE_NOTE =
	'Flexion 120°, walking unaided indoors. Stationary bike added, 10 minutes twice a day.';
const PRESSURE_NOTE =
	'Home blood pressure over seven days averages 132/78. No dizziness. Continue ramipril.';

/** Later edits of seeded records, oldest first. `fields` maps a field to its old and new value. */
const EDITS = [
	{
		entity: 'treatment',
		key: 'obrien/Levothyroxine',
		dayCount: 150,
		fields: { dose: ['75 micrograms', '100 micrograms'] },
	},
	{
		entity: 'patient',
		key: 'obrien',
		dayCount: 91,
		fields: { contacts: ['', '+44 7700 900121'], allergies: [[], ['nickel']] },
	},
	{
		entity: 'note',
		key: 'moreau/31',
		dayCount: 30,
		fields: {
			text: [
				PRESSURE_NOTE,
				`${PRESSURE_NOTE.replace('132/78', '134/78')} Recheck in three months.`,
			],
		},
	},
	{
		entity: 'consultation',
		key: 'bauer/25',
		author: 'member',
		dayCount: 25,
		fields: { note: [KNEE_NOTE, CORRECTED_KNEE_NOTE] },
	},
	{
		entity: 'consultation',
		key: 'bauer/25',
		dayCount: 24,
		fields: { note: [CORRECTED_KNEE_NOTE, `${CORRECTED_KNEE_NOTE} Wounds healed, calf soft.`] },
	},
];

function buildUpdateChange(space, { entity, key, dayCount, fields }) {
	const pickValues = (index) =>
		Object.fromEntries(Object.entries(fields).map(([field, values]) => [field, values[index]]));
	return {
		id: getSeedId('edit', space.id, entity, key, dayCount),
		spaceId: space.id,
		entity,
		entityId: getSeedId(entity, key),
		op: 'update',
		baseValues: pickValues(0),
		payload: pickValues(1),
		baseVersion: 0,
		createdAt: addHours(getPastInstant(dayCount), 8).toISOString(),
	};
}

/** Gives a few records a history, once: the change ids are the same on every run. */
export async function seedEdits(backend, { space, users }) {
	for (const edit of EDITS) {
		await withSession(backend, users[edit.author ?? 'owner'], (api) =>
			api.post('/sync/push', { changes: [buildUpdateChange(space, edit)] }),
		);
	}
}
