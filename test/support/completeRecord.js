import { randomUUID } from 'node:crypto';
import { createSpace, setSubscription, signInUser } from './apiUsers.js';
import { uploadAttachment, uploadPhoto } from './attachments.js';
import { pushConcurrentEdits, pushRecord } from './changes.js';
import {
	buildAppointment,
	buildConsultation,
	buildEvaluation,
	buildNote,
	buildPatient,
	buildPhq9Answers,
	buildTemplate,
	buildTreatment,
} from './factories.js';

const OPTIONS = [
	{ label: 'No', points: 0 },
	{ label: 'Yes', points: 2 },
];

const EVERY_ITEM_TEMPLATE = buildTemplate({
	title: 'Knee review',
	hasLaterality: true,
	items: [
		{ key: 'pain', label: 'Pain', type: 'number', unit: 'points', required: true },
		{ key: 'limp', label: 'Limp', type: 'yesno', options: OPTIONS, required: true },
		{ key: 'aids', label: 'Aids', type: 'multi', options: OPTIONS, required: true },
		{
			key: 'stairs',
			label: 'Stairs',
			type: 'single',
			options: [...OPTIONS, { label: 'Not tried', points: null }],
			required: true,
		},
		{ key: 'site', label: 'Site', type: 'text', required: false },
		{ key: 'remark', label: 'Remark', type: 'text', required: false },
	],
	subscales: [{ key: 'walking', label: 'Walking', formula: 'limp + aids', bands: [] }],
});

/** Creates a space whose `patient` has every kind of record, with and without optional values. */
export async function createCompleteRecord(server) {
	const owner = await signInUser(server);
	await setSubscription(server, owner, { status: 'active' });
	const space = await createSpace(owner);
	const patient = await pushRecord(
		owner,
		space,
		'patient',
		buildPatient({
			recordNumber: 'R-0142',
			allergies: ['penicillin', 'latex'],
			contacts: '+33 6 12\nLyon\u000b',
		}),
	);
	const pushChild = (entity, values) =>
		pushRecord(owner, space, entity, { ...values, patientId: patient.id });

	const template = await pushRecord(owner, space, 'template', EVERY_ITEM_TEMPLATE);
	const answers = { pain: 0, limp: false, aids: [0, 1], stairs: 2, site: 'Knee', remark: '' };
	await pushChild(
		'evaluation',
		buildEvaluation({
			templateId: template.id,
			answers,
			side: 'left',
			date: '2026-10-01T09:00:00Z',
		}),
	);
	const evaluation = await pushChild(
		'evaluation',
		buildEvaluation({ answers: buildPhq9Answers(25) }),
	);

	const photo = await uploadPhoto(owner, patient);
	await uploadAttachment(owner, patient, { kind: 'report', title: 'Report' });
	const consultation = await pushChild(
		'consultation',
		buildConsultation({ evaluationIds: [evaluation.id], attachmentIds: [photo.id, randomUUID()] }),
	);
	await pushChild('consultation', buildConsultation({ reason: '', note: '' }));

	const allergyAcknowledgement = {
		allergies: ['penicillin'],
		acknowledgedAt: '2020-01-01T09:00:00Z',
	};
	await pushChild(
		'treatment',
		buildTreatment({
			drugName: 'Amoxicillin',
			rxcui: '308191',
			ingredients: ['amoxicillin'],
			allergyAcknowledgement,
			startDate: '2020-01-01',
			endDate: '2020-01-08',
		}),
	);
	await pushChild(
		'treatment',
		buildTreatment({ dose: '', route: '', frequency: '', startDate: '2021-01-01' }),
	);

	await pushChild(
		'appointment',
		buildAppointment({ note: 'Bring X-rays', practitionerId: owner.user.id }),
	);
	await pushChild('appointment', buildAppointment());

	const note = await pushChild('note', buildNote());
	await pushConcurrentEdits(owner, 'note', note, [
		{ text: 'Replaced édit' },
		{ text: 'Kept édit' },
	]);
	return { owner, space, patient, consultation };
}
