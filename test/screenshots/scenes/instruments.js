import { readFile } from 'node:fs/promises';
import { getPatientId } from '../../../dev/seed/patients.mjs';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { signInUser } from '../../support/apiUsers.js';
import { pushRecord } from '../../support/changes.js';
import { buildEvaluation } from '../../support/factories.js';

const EXAMPLES_DIRECTORY = new URL('../../../domain/catalogue-examples/', import.meta.url);

/** Specialty, template id and side of instruments that strain the layout. */
const INSTRUMENTS = [
	// Long band labels, and many bands.
	['addiction', 'cows'],
	['cardiology', 'nyha'],
	['surgery-anaesthesia', 'asa-physical-status'],
	// Conditional bands.
	['rehabilitation', 'chair-stand-30s'],
	['endocrinology-nutrition', 'weight-loss-percent'],
	// Many sites.
	['rehabilitation', 'mrc-muscle-grade', 'left'],
	// Many subscales, and long subscale labels.
	['general-practice', 'rand-36'],
	['cardiology', 'orthostatic-hypotension'],
	['paediatrics', 'mid-parental-height'],
	// Long units.
	['nephrology-urology', 'kidney-failure-risk'],
	// No total.
	['general-practice', 'vital-signs'],
	['paediatrics', 'tanner'],
];

async function readExampleAnswers(specialty, templateId) {
	const text = await readFile(new URL(`${specialty}/${templateId}.json`, EXAMPLES_DIRECTORY));
	return JSON.parse(text)[0].answers;
}

export const scenes = INSTRUMENTS.map(([specialty, templateId, side]) => ({
	name: templateId,
	async run({ page, server, capture }) {
		const patientId = getPatientId('silva');
		const answers = await readExampleAnswers(specialty, templateId);
		const evaluation = buildEvaluation({ patientId, templateId, side, answers });
		const owner = await signInUser(server, TEST_LOGINS.owner);
		await pushRecord(owner, server.practice.space, 'evaluation', evaluation);
		await page.goto(`/patient/${patientId}`);
		const card = page.getByTestId(/^latest-score-/);
		await card.waitFor();
		await capture('summary');
		await card.getByRole('button').first().click();
		await capture('result');
		await page.getByRole('button', { name: 'More actions' }).click();
		await page.getByRole('button', { name: 'Correct evaluation' }).click();
		await page.getByTestId('live-result').waitFor();
	},
}));
