import { isSameDay } from 'date-fns';
import { getVisitInstant } from './appointments.mjs';
import { listAttachmentIds } from './attachments.mjs';
import { CONSULTATION_HISTORIES } from './consultationNotes.mjs';
import { buildEvaluations } from './evaluations.mjs';
import { getPatientId } from './patients.mjs';
import { getSeedId } from './seedValues.mjs';

/** Each consultation links the evaluations and files that its patient has on the same day. */
export function buildConsultations({ catalogue }) {
	const evaluations = buildEvaluations({ catalogue });

	return CONSULTATION_HISTORIES.flatMap(([patientKey, author, reason, notes]) =>
		Object.entries(notes).map(([dayCount, note]) => {
			const patientId = getPatientId(patientKey);
			const date = getVisitInstant(patientKey, Number(dayCount));
			const evaluationIds = evaluations
				.filter(({ payload }) => payload.patientId === patientId && isSameDay(payload.date, date))
				.map(({ entity, key }) => getSeedId(entity, key));
			const attachmentIds = listAttachmentIds(patientKey, Number(dayCount));
			return {
				entity: 'consultation',
				key: `${patientKey}/${dayCount}`,
				author,
				createdAt: date,
				payload: { patientId, date, reason, note, evaluationIds, attachmentIds },
			};
		}),
	);
}
