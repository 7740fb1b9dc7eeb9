import { MAX_IMPORT_BYTES } from '@curvalis/domain/import/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { buildDelete, pullAll, pushChanges } from '../support/changes.js';
import { buildLargePatientCsv } from '../support/patientCsv.js';
import { createMember, createPractice } from '../support/practice.js';
import { launchApp, renderApp } from '../support/renderApp.jsx';
import { pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDevice, saveNote } from '../support/testDevice.js';

const HEADER = 'Last name,First name,Date of birth';
const MIXED_CSV = `${HEADER}\nLee,Ann,1980-03-01\nMoreau,Helene,1959-03-14\nRoy,Al,1980-02-31`;

let server;
let owner;
let space;
let patient;
let device;

beforeAll(async () => {
	server = await startServerProcess();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	device = await createTestDevice({ server, user: owner, space });
});
afterAll(() => server.stop());

async function pickFile(content) {
	device.services.documentPicker.queueFile({
		name: 'list.csv',
		mime: 'text/csv',
		bytes: Buffer.from(content),
	});
	await pressButton('Choose a CSV file');
}

async function openFile(content) {
	await launchApp(server, device, '/import-patients');
	await pickFile(content);
}

const listServerPatients = async () => (await pullAll(owner)).records.patient;

describe('import', () => {
	test('from More saves only the new, valid rows', async () => {
		await launchApp(server, device, '/more');
		await pressButton(/Import patients/);
		await pickFile(MIXED_CSV);

		await pressButton('Import 1 patient');

		await screen.findByText('1 patient imported');
		await waitFor(async () =>
			expect(await listServerPatients()).toMatchObject([
				{ lastName: 'Moreau' },
				{ lastName: 'Lee' },
			]),
		);
	});

	test('from the empty list saves nothing when the user leaves the preview', async () => {
		await pushChanges(owner, [buildDelete('patient', patient)]);
		await device.sync();
		await launchApp(server, device, '/patients');
		await pressButton('Import from a CSV file');
		await pickFile(MIXED_CSV);
		await screen.findByText('Lee, Ann');

		await pressButton('Back');

		await screen.findByText('No patients yet — add your first');
	});

	test('names the row and the cause of a problem', async () => {
		await openFile(MIXED_CSV);

		await pressControl('radio', 'Problems 1');

		await screen.findByText('Row 4');
		await screen.findByText('The birth date “1980-02-31” is not a real date.');
	});

	test('asks for the order of day and month, and applies it to every row', async () => {
		await openFile(`${HEADER}\nLee,Ann,03/04/1980\nRoy,Al,05/06/1990`);

		await pressControl('radio', /4 Mar 1980/);

		await screen.findByText(/6 May 1990/);
	});

	test('lets the user choose the column that a header does not name', async () => {
		await openFile('Last name,First name,Geboren\nLee,Ann,1980-03-01');

		await pressButton(/^Geboren/);
		await pressControl('radio', /Birth date/);

		await screen.findByRole('button', { name: 'Import 1 patient' });
	});

	test('says that a Latin-1 file is not UTF-8', async () => {
		await openFile(Buffer.from(`${HEADER}\nMartin,Hélène,1950-04-02`, 'latin1'));

		await screen.findByText(/This file is not UTF-8/);
	});

	test('refuses a file over the size limit without reading it', async () => {
		const readFile = jest.spyOn(device.services.temporaryFiles, 'readFile');

		await openFile(Buffer.alloc(MAX_IMPORT_BYTES + 1));

		await screen.findByText(/This file is 10.1 MB. The limit is 10 MB./);
		expect(readFile).not.toHaveBeenCalled();
	});

	test('continues after a storage failure without adding anyone twice', async () => {
		const { keyValueStore, network } = device.services;
		network.setOnline(false);
		await openFile(buildLargePatientCsv(210));
		await screen.findByRole('button', { name: 'Import 210 patients' });
		const { multiSet } = keyValueStore;
		jest
			.spyOn(keyValueStore, 'multiSet')
			.mockImplementationOnce(multiSet)
			.mockRejectedValueOnce(new Error('Storage is full'));
		await pressButton('Import 210 patients');
		await screen.findByText(/^200 of 210 imported/);

		await pressButton('Continue importing');

		await screen.findByText('210 patients imported');
		await screen.findByText('Offline · 210 changes waiting');
	});

	test('is closed to a member who cannot edit identity', async () => {
		const member = await createMember(server, space, { identity: 'view' });

		await renderApp({ server, user: member, space, location: '/import-patients' });

		await screen.findByText('You cannot add or edit patients here');
	});
});

describe('export', () => {
	async function exportAndShare() {
		await pressButton('Export');
		await pressButton('Save or share');
		const { sharedFiles } = device.services.sharing;
		await waitFor(() => expect(sharedFiles).toHaveLength(1));
		return sharedFiles[0];
	}

	test('from the deletion dialog shares the Bundle of the patient', async () => {
		await launchApp(server, device, `/patient/${patient.id}`);
		await pressButton('More actions');
		await pressButton(/Delete patient/);
		await pressButton('Export first');

		const { bytes } = await exportAndShare();

		expect(JSON.parse(bytes).entry[0].resource.id).toBe(patient.id);
	});

	test('from Space settings shares a zip named after the space', async () => {
		await launchApp(server, device, '/space-settings');
		await pressButton(/Export space/);

		const { fileName } = await exportAndShare();

		expect(fileName).toMatch(/ Clinic A\.zip$/);
	});

	test('deletes the temporary file when the sheet closes', async () => {
		await launchApp(server, device, '/export-space');
		await exportAndShare();

		await pressButton('Close');

		await waitFor(() => expect(device.services.temporaryFiles.files.size).toBe(0));
	});

	test('warns of changes that the server does not have yet', async () => {
		device.services.network.setOnline(false);
		await saveNote(device, patient, 'Written offline');
		await launchApp(server, device, `/patient/${patient.id}`);
		await pressButton('More actions');

		await pressButton(/Export record/);

		await screen.findByText(/^1 change on this device is left out/);
	});
});
