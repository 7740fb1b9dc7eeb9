import { buildUniformPermissions } from '../../permissions/permissions.js';
import { buildTemplate } from '../../scoring/__tests__/templateFactories.js';
import { listReportItems } from '../reportItems.js';

export const CURRENT_DATE = '2027-01-08';

export const getTemplate = (id, version = 1) => buildTemplate({ id, version });

function buildRecord(id, month, fields) {
	const date = `2026-0${month}-01T09:00:00Z`;
	return { id, patientId: 'patient', date, createdAt: date, ...fields };
}

export function buildEvaluation(id, month, total, fields) {
	const answers = { q1: total, q2: 0 };
	return buildRecord(id, month, { templateId: 'pain', templateVersion: 1, answers, ...fields });
}

function buildTreatment(id, endDate) {
	return buildRecord(id, 1, { status: 'active', startDate: '2026-01-01', endDate });
}

const RECORDS_BY_ENTITY = {
	consultation: [
		buildRecord('firstVisit', 1, { evaluationIds: ['firstPain'], attachmentIds: ['photo', 'pdf'] }),
		buildRecord('lastVisit', 3, { evaluationIds: [], attachmentIds: [] }),
	],
	evaluation: [
		buildEvaluation('firstPain', 1, 3),
		buildEvaluation('lastPain', 3, 1),
		buildEvaluation('mood', 2, 2, { templateId: 'mood' }),
	],
	treatment: [buildTreatment('activeDrug', null), buildTreatment('endedDrug', '2026-02-01')],
	note: [buildRecord('note', 1), buildRecord('otherNote', 1, { patientId: 'otherPatient' })],
	attachment: [
		buildRecord('photo', 1, { kind: 'photo', mime: 'image/jpeg' }),
		buildRecord('pdf', 1, { kind: 'document', mime: 'application/pdf' }),
		buildRecord('imageReport', 1, { kind: 'report', mime: 'image/png', sourceSections: ['notes'] }),
	],
};

/** Returns a member who views every section, apart from the levels in `permissions`. */
export function buildMembership(permissions) {
	return { role: 'member', permissions: { ...buildUniformPermissions('view'), ...permissions } };
}

export function listItems(membership) {
	return listReportItems({
		membership,
		patientId: 'patient',
		recordsByEntity: RECORDS_BY_ENTITY,
		currentDate: CURRENT_DATE,
	});
}
