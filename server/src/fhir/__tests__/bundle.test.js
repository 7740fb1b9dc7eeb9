import { pushRecord } from '../../../../test/support/changes.js';
import { createCompleteRecord } from '../../../../test/support/completeRecord.js';
import {
	listDocumentTexts,
	listResources,
	readZip,
	requestPatientExport,
	requestSpaceExport,
} from '../../../../test/support/exports.js';
import { buildPatient } from '../../../../test/support/factories.js';
import {
	listFhirPackageIssues,
	listIntegrityIssues,
	listMedplumIssues,
} from '../../../../test/support/fhirValidation.js';
import { createMember } from '../../../../test/support/practice.js';
import { startTestServer } from '../../../../test/support/testServer.js';

let server;
let fixture;
const bundles = {};

const fetchBundle = async (apiUser, patient) =>
	(await requestPatientExport(apiUser, patient).expect(200)).body;

beforeAll(async () => {
	server = await startTestServer();
	fixture = await createCompleteRecord(server);
	const { owner, space, patient } = fixture;
	const files = await readZip((await requestSpaceExport(owner, space)).body);
	const member = await createMember(server, space, { evaluations: 'view', documents: 'view' });
	const addPatient = (values) => pushRecord(owner, space, 'patient', buildPatient(values));

	bundles.complete = await fetchBundle(owner, patient);
	bundles.archived = JSON.parse(files.get(`patients/Moreau Hélène ${patient.id}/bundle.json`));
	bundles.limited = await fetchBundle(member, patient);
	bundles.empty = await fetchBundle(owner, await addPatient());
	bundles.noKnownAllergies = await fetchBundle(
		owner,
		await addPatient({ hasNoKnownAllergies: true }),
	);
});
afterAll(() => server.stop());

describe.each(['complete', 'archived', 'limited', 'empty', 'noKnownAllergies'])(
	'the %s Bundle',
	(name) => {
		test('passes @medplum/core', () => {
			expect(listMedplumIssues(bundles[name])).toEqual([]);
		});

		test('passes the fhir package', () => {
			expect(listFhirPackageIssues(bundles[name])).toEqual([]);
		});

		test('has no dangling reference, empty element or time without an offset', () => {
			expect(listIntegrityIssues(bundles[name])).toEqual([]);
		});
	},
);

describe('the validators', () => {
	function changePatient(values) {
		const [entry, ...otherEntries] = bundles.empty.entry;
		return {
			...bundles.empty,
			entry: [{ ...entry, resource: { ...entry.resource, ...values } }, ...otherEntries],
		};
	}

	test('@medplum/core refuses a malformed date', () => {
		expect(() => listMedplumIssues(changePatient({ birthDate: '14/03/1959' }))).toThrow();
	});

	test('the fhir package refuses an unknown code', () => {
		expect(listFhirPackageIssues(changePatient({ gender: 'f' }))).not.toEqual([]);
	});

	test.each([
		{ managingOrganization: { reference: 'Organization/missing' } },
		{ telecom: [] },
		{ gender: '' },
		{ deceasedDateTime: '2027-01-08T09:00:00' },
	])('the integrity check refuses %j', (values) => {
		expect(listIntegrityIssues(changePatient(values))).toHaveLength(1);
	});
});

test('the Patient has the identity', () => {
	expect(listResources(bundles.complete, 'Patient')).toMatchObject([
		{
			name: [{ family: 'Moreau', given: ['Hélène'] }],
			gender: 'female',
			birthDate: '1959-03-14',
			identifier: [{ value: 'R-0142' }],
		},
	]);
});

test.each([
	['complete', ['penicillin', 'latex']],
	['noKnownAllergies', ['No known allergies']],
	['empty', []],
	['limited', []],
])('the %s Bundle has the allergy statements %j', (name, expected) => {
	expect(listResources(bundles[name], 'AllergyIntolerance').map(({ code }) => code.text)).toEqual(
		expected,
	);
});

test('a treatment has its RxNorm code, and is completed after its end date', () => {
	expect(listResources(bundles.complete, 'MedicationStatement')).toMatchObject([
		{ status: 'completed', medicationCodeableConcept: { coding: [{ code: '308191' }] } },
		{ status: 'active' },
	]);
});

test('an Observation has the result and the consultation of its evaluation', () => {
	expect(listResources(bundles.complete, 'Observation')).toMatchObject([
		{
			bodySite: { text: 'left, Knee' },
			component: [{ code: { text: 'Walking' }, valueQuantity: { value: 2 } }],
		},
		{
			valueQuantity: { value: 25 },
			interpretation: [{ text: 'Severe' }],
			note: [{ text: expect.any(String) }],
			encounter: { reference: `Encounter/${fixture.consultation.id}` },
		},
	]);
});

test('a QuestionnaireResponse has each given answer, zero and "no" included', () => {
	const [response] = listResources(bundles.complete, 'QuestionnaireResponse');

	expect(response.item.map(({ answer }) => answer)).toMatchObject([
		[{ valueQuantity: { value: 0, unit: 'points' } }],
		[{ valueCoding: { display: 'No' } }],
		[{ valueCoding: { display: 'No' } }, { valueCoding: { display: 'Yes' } }],
		[{ valueCoding: { display: 'Not tried' } }],
		[{ valueString: 'Knee' }],
	]);
});

test('an Appointment ends after its duration', () => {
	expect(listResources(bundles.complete, 'Appointment')[0].end).toBe('2027-03-29T07:30:00.000Z');
});

test('the documents hold the consultation note and both texts of an open conflict', () => {
	expect(listDocumentTexts(bundles.complete)).toEqual(
		expect.arrayContaining(['Stable.', 'Kept édit', 'Replaced édit']),
	);
});

test('only a Bundle that lacks a section is tagged as a subset', () => {
	expect([bundles.complete.meta, bundles.limited.meta]).toMatchObject([
		undefined,
		{ tag: [{ code: 'SUBSETTED' }] },
	]);
});
