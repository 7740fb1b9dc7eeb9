import omit from 'lodash/omit.js';
import { ENTITIES } from '../entities.js';
import { SECTIONS, canRestorePatient, canView, canViewAllergies } from './permissions.js';

const ALLERGY_FIELDS = ['allergies', 'hasNoKnownAllergies'];

/** Returns false when `membership` can see no record of `entity`, not even a tombstone. */
export function canViewEntity(membership, entity) {
	if (entity === 'patient' || entity === 'conflict') return true;
	return canView(membership, ENTITIES[entity].section);
}

/** Returns the sections, besides its own, that a member must view to see `record`. */
export function getSourceSections(entity, record) {
	if (entity !== 'attachment' || record.kind !== 'report') return [];
	return record.sourceSections ?? SECTIONS;
}

/** Returns the fields of `entity` that link to records of a section hidden from `membership`. */
export function listHiddenLinkFields(membership, entity) {
	const { linkSections } = ENTITIES[entity];
	return Object.keys(linkSections).filter((field) => !canView(membership, linkSections[field]));
}

function canViewConflict(membership, { entity, field, sourceSections }) {
	// A device's copy of a tombstone has no entity, and no content to hide.
	if (!entity) return true;
	if (entity === 'patient' && ALLERGY_FIELDS.includes(field)) return canViewAllergies(membership);
	if (listHiddenLinkFields(membership, entity).includes(field)) return false;
	const sections = [ENTITIES[entity].section, ...sourceSections];
	return sections.every((section) => canView(membership, section));
}

export function canViewRecord(membership, entity, record) {
	if (entity === 'conflict') return canViewConflict(membership, record);
	return (
		canViewEntity(membership, entity) &&
		getSourceSections(entity, record).every((section) => canView(membership, section))
	);
}

function removeContent({ id, spaceId, version, deletedAt }) {
	return { id, spaceId, version, deletedAt };
}

function buildPatientStub(membership, patient) {
	const { allergies, hasNoKnownAllergies } = patient;
	const stub = removeContent(patient);
	return allergies && canViewAllergies(membership)
		? { ...stub, allergies, hasNoKnownAllergies }
		: stub;
}

/** The result reads as if `fields` had never held a link. */
function removeLinks(record, fields) {
	const isWritten = (field) => record[field].length > 0 || record.fieldWrites?.[field];
	if (!fields.some(isWritten)) return record;
	const fieldWrites = omit(record.fieldWrites, fields);
	return {
		...record,
		...Object.fromEntries(fields.map((field) => [field, []])),
		fieldWrites: Object.keys(fieldWrites).length > 0 ? fieldWrites : null,
	};
}

/**
 * Returns `record` as `membership` may see it: the same object, a copy without hidden links, a
 * patient stub, a tombstone, or null when it is hidden. The server filters its responses with it,
 * and a device its cache.
 */
export function filterRecord(membership, entity, record) {
	if (!canViewRecord(membership, entity, record)) return null;
	if (record.deletedAt) {
		// An erased patient has no lastName.
		const isRestorable = entity === 'patient' && record.lastName && canRestorePatient(membership);
		return isRestorable ? record : removeContent(record);
	}
	if (entity === 'patient' && !canView(membership, 'identity')) {
		return buildPatientStub(membership, record);
	}
	return removeLinks(record, listHiddenLinkFields(membership, entity));
}
