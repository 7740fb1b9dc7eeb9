import { screen } from '@testing-library/react-native';
import { createSpace, signInUser } from '../support/apiUsers.js';
import { pushRecord } from '../support/changes.js';
import { buildEvaluation } from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

const PHQ9_TITLE = 'Patient Health Questionnaire-9';

let server;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());

async function renderScoresTab(profile) {
	const user = await signInUser(server, profile);
	await renderApp({ server, user, space: await createSpace(user), location: '/scores' });
}

function searchScores(query) {
	return fillField('Name, abbreviation or condition', query);
}

function listHeadings() {
	return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

test('a search for "phq9" finds the PHQ-9', async () => {
	await renderScoresTab();

	await searchScores('phq9');

	expect(await screen.findByText(PHQ9_TITLE)).toBeOnTheScreen();
});

test('the first screen of Recommended shows the specialty of the profession', async () => {
	await renderScoresTab({ profession: 'physiotherapist' });

	await pressControl('radio', 'Recommended');

	expect(listHeadings()).toContain('Rehabilitation');
});

test('a starred score is listed under Favourites', async () => {
	await renderScoresTab();
	await searchScores('phq9');

	await pressButton(`Add to favourites: ${PHQ9_TITLE}`);
	await pressButton('Clear search');
	await pressControl('radio', 'Favourites');

	expect(await screen.findByText(PHQ9_TITLE)).toBeOnTheScreen();
});

test('About gives the range of each band', async () => {
	await renderScoresTab();
	await searchScores('phq9');

	await pressButton(`About ${PHQ9_TITLE}`);

	expect(await screen.findByText('15 to 19')).toBeOnTheScreen();
});

test('the picker starts with the scores already used for the patient', async () => {
	const { owner, space, patient } = await createPractice(server);
	await pushRecord(owner, space, 'evaluation', buildEvaluation({ patientId: patient.id }));

	await renderApp({ server, user: owner, location: `/score-picker?patientId=${patient.id}` });
	await screen.findAllByText(PHQ9_TITLE);

	expect(listHeadings().slice(0, 2)).toEqual(['Choose a score', 'Used for this patient']);
});
