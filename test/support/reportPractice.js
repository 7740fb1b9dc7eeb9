import { pushRecord } from './changes.js';
import {
	buildConsultation,
	buildEvaluation,
	buildPhq9Answers,
	buildTreatment,
} from './factories.js';
import { createPractice } from './practice.js';

/**
 * Creates a practice whose patient takes sertraline and scored 7, then 13, on the PHQ-9.
 * `consultation` links `evaluation`, the second result.
 */
export async function createReportPractice(server) {
	const { owner, space, patient } = await createPractice(server);
	const addRecord = (entity, values) =>
		pushRecord(owner, space, entity, { ...values, patientId: patient.id });
	const addResult = (total, localTime) => {
		const date = new Date(localTime).toISOString();
		return addRecord('evaluation', buildEvaluation({ answers: buildPhq9Answers(total), date }));
	};

	await addRecord('treatment', buildTreatment());
	await addResult(7, '2026-08-03T09:00');
	const evaluation = await addResult(13, '2026-11-02T09:00');
	const consultationValues = buildConsultation({ evaluationIds: [evaluation.id] });
	const consultation = await addRecord('consultation', consultationValues);
	return { owner, space, patient, evaluation, consultation };
}
