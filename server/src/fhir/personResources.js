import { getAllergyStatus } from '@curvalis/domain/patients/patientAllergies';
import { getPseudonym, isPatientStub } from '@curvalis/domain/patients/patientStub';
import { buildHl7Coding, buildReference, buildUrn, deriveId } from './elements.js';

const GENDERS_BY_SEX = { f: 'female', m: 'male', other: 'other', unknown: 'unknown' };
const RECORD_NUMBER_TYPE = { coding: [buildHl7Coding('v2-0203', 'MR')] };
const NO_KNOWN_ALLERGY = {
	coding: [{ system: 'http://snomed.info/sct', code: '716186003' }],
	text: 'No known allergies',
};

export function buildPatient(patient) {
	const resource = { resourceType: 'Patient', id: patient.id };
	if (isPatientStub(patient)) {
		return {
			...resource,
			name: [{ use: 'anonymous', text: `Patient ${getPseudonym(patient.id)}` }],
		};
	}
	const { spaceId, recordNumber, contacts } = patient;
	return {
		...resource,
		identifier: recordNumber && [
			{ type: RECORD_NUMBER_TYPE, system: buildUrn(spaceId), value: recordNumber },
		],
		name: [{ family: patient.lastName, given: [patient.firstName] }],
		telecom: contacts && [{ system: 'other', value: contacts }],
		gender: GENDERS_BY_SEX[patient.sex],
		birthDate: patient.birthDate,
		managingOrganization: buildReference('Organization', spaceId),
	};
}

/** Returns no resource when allergies are not recorded or are hidden. */
export function buildAllergyIntolerances(patient) {
	const codes =
		getAllergyStatus(patient) === 'noneKnown'
			? [NO_KNOWN_ALLERGY]
			: (patient.allergies ?? []).map((text) => ({ text }));
	return codes.map((code) => ({
		resourceType: 'AllergyIntolerance',
		id: deriveId('AllergyIntolerance', patient.id, code.text),
		clinicalStatus: { coding: [buildHl7Coding('allergyintolerance-clinical', 'active')] },
		code,
		patient: buildReference('Patient', patient.id),
	}));
}

export function buildOrganization({ id, name }) {
	return { resourceType: 'Organization', id, name };
}

/** As in the app, someone who has left the space is not named. */
export function buildPractitioner(userId, space) {
	const member = space.members.find((candidate) => candidate.userId === userId);
	return {
		resourceType: 'Practitioner',
		id: userId,
		name: [{ text: member ? member.displayName : 'Former member' }],
		qualification: [{ code: { text: member?.profession } }],
	};
}
