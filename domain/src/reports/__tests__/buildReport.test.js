import fc from 'fast-check';
import { canView, canViewAllergies, SECTIONS } from '../../permissions/permissions.js';
import { buildReport } from '../buildReport.js';
import { buildMembership, getTemplate, listItems } from './reportFixture.js';

const patient = {
	id: 'patient',
	lastName: 'Moreau',
	firstName: 'Hélène',
	birthDate: '1959-03-14',
	allergies: ['latex'],
	contacts: 'Daughter: 555 0100',
};
const RECORD_IDS = ['firstVisit', 'lastPain', 'activeDrug', 'note', 'photo', 'imageReport'];

function buildWith(selection, membership = buildMembership()) {
	return buildReport({
		membership,
		patient,
		items: listItems(membership),
		selection: { recordIds: [], message: '', ...selection },
		getTemplate,
	});
}

/** Decides from the report's content alone, without its `sourceSections`. */
function canViewContent(membership, report) {
	const contentBySection = {
		identity: report.patient.lastName,
		consultations: report.consultations[0],
		treatments: report.treatments[0],
		notes: report.notes[0],
		evaluations: report.scoreGroups[0],
		documents: report.photos[0],
	};
	return (
		SECTIONS.every((section) => !contentBySection[section] || canView(membership, section)) &&
		(!report.allergies || canViewAllergies(membership))
	);
}

const canOpen = (membership, report) =>
	report.sourceSections.every((section) => canView(membership, section));

const anyMembership = fc
	.subarray(SECTIONS)
	.map((sections) => buildMembership(Object.fromEntries(sections.map((name) => [name, 'none']))));
const anySelection = fc.record({
	recordIds: fc.subarray(RECORD_IDS),
	includesIdentity: fc.boolean(),
	includesAllergies: fc.boolean(),
});

function assertForAnyReport(predicate) {
	fc.assert(
		fc.property(anySelection, anyMembership, anyMembership, (selection, author, reader) =>
			predicate({ report: buildWith(selection, author), author, reader }),
		),
		{ numRuns: 1000 },
	);
}

test('a report holds only what its author may view', () => {
	assertForAnyReport(({ report, author }) => canViewContent(author, report));
});

test('the author views every source section', () => {
	assertForAnyReport(({ report, author }) => canOpen(author, report));
});

test('a member who views every source section may view all of the content', () => {
	assertForAnyReport(
		({ report, reader }) => !canOpen(reader, report) || canViewContent(reader, report),
	);
});

test.each([
	['a score', { recordIds: ['lastPain'] }, ['evaluations']],
	['a consultation without its links', { recordIds: ['firstVisit'] }, ['consultations']],
	['identity and allergies', { includesIdentity: true, includesAllergies: true }, ['identity']],
	['allergies under a pseudonym', { includesAllergies: true }, ['treatments']],
	['an image that is itself a report', { recordIds: ['imageReport'] }, ['notes', 'documents']],
])('sourceSections of %s name no other section', (_content, selection, expectedSections) => {
	expect(buildWith(selection).sourceSections).toEqual(expectedSections);
});

test('without identity, only the id of the patient remains', () => {
	expect(buildWith({ includesIdentity: false }).patient).toEqual({ id: 'patient' });
});

test('the identity never includes contacts', () => {
	expect(buildWith({ includesIdentity: true }).patient).not.toHaveProperty('contacts');
});
