import { PATIENT_CHILD_ENTITIES } from '@curvalis/domain/entities';
import { getErasureCutoff } from '@curvalis/domain/sync/patientRestore';
import { withTransaction } from '../database/withTransaction.js';
import { findRecords } from '../records/recordQueries.js';
import { RECORD_TABLES } from '../records/recordTables.js';
import { lockSpaceCounter, writeSpaceRecords } from '../records/spaceWrites.js';

/** The tables whose rows are deleted with their patient. Each has `space_id` and `patient_id`. */
const PATIENT_CONTENT_TABLES = [
	...PATIENT_CHILD_ENTITIES.map((entity) => RECORD_TABLES[entity].name),
	'record_revisions',
];

/** A device that receives it drops the patient's other records, so those need no tombstone. */
function buildTombstone(patient, version) {
	const { id, spaceId, deletedAt, createdAt, updatedAt, authorId, updatedBy } = patient;
	return { id, spaceId, version, deletedAt, createdAt, updatedAt, authorId, updatedBy };
}

async function listExpiredPatientIdsBySpace(database, cutoff) {
	const { rows } = await database.query(
		`SELECT space_id AS "spaceId", array_agg(patients.id) AS "patientIds"
		FROM patients JOIN spaces ON spaces.id = patients.space_id
		WHERE patients.deleted_at < $1 AND last_name IS NOT NULL
			AND (spaces.deleted_at IS NULL OR spaces.deleted_at >= $1)
		GROUP BY space_id`,
		[cutoff],
	);
	return rows;
}

async function erasePatients(client, { spaceId, patientIds, cutoff }) {
	const counter = await lockSpaceCounter(client, spaceId);
	// Read again under the lock: one may have been restored, or erased by another run.
	const candidates = await findRecords(client, spaceId, 'patient', { id: patientIds });
	const patients = candidates.filter(
		({ deletedAt, lastName }) => deletedAt !== null && deletedAt < cutoff && lastName !== null,
	);

	for (const table of PATIENT_CONTENT_TABLES) {
		await client.query(`DELETE FROM ${table} WHERE space_id = $1 AND patient_id = ANY($2)`, [
			spaceId,
			patients.map(({ id }) => id),
		]);
	}
	const tombstones = patients.map((patient, index) => buildTombstone(patient, counter + index + 1));
	await writeSpaceRecords(client, spaceId, {
		changedRecords: { patient: tombstones },
		counter: counter + tombstones.length,
	});
	return tombstones.length;
}

/** Erases the content of every patient whose restore period has ended, one space at a time. */
export async function eraseExpiredPatients({ pool, clock, logger }) {
	const cutoff = getErasureCutoff(clock.now().toISOString());
	for (const { spaceId, patientIds } of await listExpiredPatientIdsBySpace(pool, cutoff)) {
		const patientCount = await withTransaction(pool, (client) =>
			erasePatients(client, { spaceId, patientIds, cutoff }),
		);
		logger.info({ spaceId, patientCount }, 'patients erased');
	}
}
