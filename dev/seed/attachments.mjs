import { PDF_MIME } from '@curvalis/domain/attachments/fileTypes';
import { getVisitInstant } from './appointments.mjs';
import { drawLetter } from './drawLetter.mjs';
import { drawWoundPhoto } from './drawWoundPhoto.mjs';
import { getPatientId } from './patients.mjs';
import { getSeedId } from './seedValues.mjs';
import { withSession } from './withSession.mjs';

const BLOOD_RESULTS = {
	sender: 'Northfield Laboratory',
	subject: 'Hélène Moreau, born 14 March 1959',
	pages: [
		[
			'Blood results',
			'Test\tResult\tReference range',
			'',
			'Haemoglobin\t131 g/L\t115 to 160',
			'White cells\t6.2 x 10^9/L\t4.0 to 11.0',
			'Sodium\t139 mmol/L\t133 to 146',
			'Potassium\t4.4 mmol/L\t3.5 to 5.3',
			'Creatinine\t71 µmol/L\t45 to 84',
			'TSH\t2.1 mU/L\t0.4 to 4.0',
		],
	],
};

const VASCULAR_LETTER = {
	sender: 'Northfield Vascular Clinic',
	subject: 'Hannelore Weiß, born 9 December 1949',
	pages: [
		[
			'Dear Dr Marin,',
			'Thank you for referring Mrs Weiß, who has had an ulcer above the left medial',
			'malleolus for six weeks. It measures 4.4 by 3.4 cm and shows no sign of infection.',
			'',
			'Both foot pulses are palpable. Duplex shows reflux in the great saphenous vein.',
			'',
			'Ankle-brachial index\tLeft 1.02\tRight 1.06',
		],
		[
			'Plan',
			'1. Full compression bandaging, changed twice a week at your practice.',
			'2. A photograph with a ruler every two weeks.',
			'3. Review here in twelve weeks to discuss ablation.',
			'',
			'Yours sincerely,',
			'Mr Idris Vaughan, consultant vascular surgeon',
		],
	],
};

const buildPhoto = (title, lengthCm, sloughCount) => ({
	kind: 'photo',
	title,
	mime: 'image/jpeg',
	drawBytes: () => drawWoundPhoto({ lengthCm, sloughCount }),
});
const buildLetter = (kind, title, letter) => ({
	kind,
	title,
	mime: PDF_MIME,
	drawBytes: () => drawLetter(letter),
});

/** Patient key, days ago, file. */
const ATTACHMENT_ROWS = [
	['moreau', 186, buildLetter('document', 'Blood results', BLOOD_RESULTS)],
	['moreau', 134, buildPhoto('Graze, right shin', 2.6, 0)],
	['moreau', 120, buildPhoto('Graze, right shin', 0.8, 0)],
	['weiss', 45, buildLetter('scan', 'Vascular clinic letter', VASCULAR_LETTER)],
	['weiss', 43, buildPhoto('Left ankle ulcer', 4.4, 90)],
	['weiss', 29, buildPhoto('Left ankle ulcer', 3.7, 35)],
	['weiss', 15, buildPhoto('Left ankle ulcer', 2.7, 6)],
	['weiss', 1, buildPhoto('Left ankle ulcer', 1.7, 0)],
];

const getAttachmentId = (patientKey, dayCount) => getSeedId('attachment', patientKey, dayCount);

/** Returns the ids of the patient's attachments from `dayCount` days ago. */
export function listAttachmentIds(patientKey, dayCount) {
	const hasAttachment = ATTACHMENT_ROWS.some(
		([key, days]) => key === patientKey && days === dayCount,
	);
	return hasAttachment ? [getAttachmentId(patientKey, dayCount)] : [];
}

async function uploadAttachment(api, space, [patientKey, dayCount, { drawBytes, ...file }]) {
	const bytes = drawBytes();
	const { data } = await api.post('/attachments', {
		...file,
		id: getAttachmentId(patientKey, dayCount),
		spaceId: space.id,
		patientId: getPatientId(patientKey),
		sizeBytes: bytes.length,
		createdAt: getVisitInstant(patientKey, dayCount),
	});
	if (data.attachment.uploadState !== 'stored')
		await api.put(new URL(data.uploadUrl).pathname, bytes);
}

export function seedAttachments(backend, { space, users }) {
	return withSession(backend, users.owner, async (api) => {
		for (const row of ATTACHMENT_ROWS) {
			// Not fatal: a developer may have deleted the attachment's patient.
			await uploadAttachment(api, space, row).catch((error) =>
				console.warn(`Seed attachment of ${row[0]} was refused: ${error.message}`),
			);
		}
	});
}
