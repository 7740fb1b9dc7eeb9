import { router } from 'expo-router';

const getResultRoute = (evaluationId) => ({ pathname: '/evaluation', params: { evaluationId } });

export function openEvaluation(evaluationId) {
	router.push(getResultRoute(evaluationId));
}

/** Closes the current sheet. A result screen below it is reused, so that results do not stack up. */
export function dismissToEvaluation(evaluationId) {
	router.dismissTo(getResultRoute(evaluationId));
}

export function openScoreAbout({ id, version }) {
	router.push({ pathname: '/score-about', params: { templateId: id, version } });
}
