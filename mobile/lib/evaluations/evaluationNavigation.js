import { router } from 'expo-router';

const getResultRoute = (evaluationId) => ({ pathname: '/evaluation', params: { evaluationId } });

export function openEvaluation(evaluationId) {
	router.push(getResultRoute(evaluationId));
}

/**
 * Closes the current sheet. A result screen below it is reused, so that results do not stack up.
 */
export function dismissToEvaluation(evaluationId) {
	router.dismissTo(getResultRoute(evaluationId));
}

export function openScoreAbout({ id, version }) {
	router.push({ pathname: '/score-about', params: { templateId: id, version } });
}

export function openScorePicker(patientId) {
	router.push({ pathname: '/score-picker', params: { patientId } });
}

export function openChart(patientId, series) {
	router.push({ pathname: '/chart', params: { patientId, series: series.key } });
}

export function openComparison(evaluationId) {
	router.push({ pathname: '/compare-evaluations', params: { evaluationId } });
}
