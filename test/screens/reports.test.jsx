import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { changeAccess } from '../support/apiUsers.js';
import { savePhoto, uploadPhoto } from '../support/attachments.js';
import { readAuditEvents } from '../support/audit.js';
import { pullAll, pushRecord } from '../support/changes.js';
import { buildTreatment } from '../support/factories.js';
import { createMember } from '../support/practice.js';
import { readReportText } from '../support/readReportText.js';
import { renderApp } from '../support/renderApp.jsx';
import { createReportPractice } from '../support/reportPractice.js';
import { buildPdfBytes } from '../support/sampleFiles.js';
import {
	fillField,
	pressButton,
	pressControl,
	waitForServerRecords,
} from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDevice } from '../support/testDevice.js';

let server;
let owner;
let space;
let patient;
let evaluation;
let consultation;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	({ owner, space, patient, evaluation, consultation } = await createReportPractice(server));
});

const getReportLocation = () => `/report?patientId=${patient.id}`;
const buildPermissions = (levels) => ({ ...buildUniformPermissions('view'), ...levels });
const createViewer = (levels) => createMember(server, space, buildPermissions(levels));

async function openScreen(location, user = owner) {
	return (await renderApp({ server, user, space, location })).services;
}

async function openReportOffline({ services }) {
	services.network.setOnline(false);
	await renderApp({ server, services, location: getReportLocation() });
}

async function previewConsultation() {
	const query = `patientId=${patient.id}&consultationId=${consultation.id}`;
	const services = await openScreen(`/consultation?${query}`);
	await pressButton('Generate report');
	await pressButton('Preview report');
	return services;
}

async function shareReport({ sharing }) {
	await pressButton('Share');
	await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
	await screen.findByRole('button', { name: 'Share', busy: false });
	return sharing.sharedFiles[0];
}

async function waitForStoredReport() {
	const [report] = await waitForServerRecords(owner, 'attachment', [{ kind: 'report' }]);
	return report;
}

describe('the report of a consultation', () => {
	test('is shared in a file named only by its date', async () => {
		const { fileName } = await shareReport(await previewConsultation());

		expect(fileName).toMatch(/^Report \d+ \w{3} \d{4} at \d\d\.\d\d\.pdf$/);
	});

	test('is in the audit log once it is shared', async () => {
		await shareReport(await previewConsultation());

		await waitFor(async () =>
			expect(await readAuditEvents(owner, space, { kind: 'export' })).toMatchObject([
				{ action: 'report_shared', patientId: patient.id },
			]),
		);
	});

	test('is saved once and linked to it after Save and Share', async () => {
		const services = await previewConsultation();

		await pressButton('Save');
		await screen.findByRole('button', { name: 'Done', busy: false });
		await shareReport(services);

		const { id } = await waitForStoredReport();
		await waitFor(async () => {
			expect((await pullAll(owner)).records.consultation).toMatchObject([{ attachmentIds: [id] }]);
		});
	});

	test('reaches only the members who view all of its sections', async () => {
		const withoutNotes = await createViewer({ notes: 'none' });
		const withoutTreatments = await createViewer({ treatments: 'none' });

		await shareReport(await previewConsultation());
		await waitForStoredReport();

		expect((await pullAll(withoutNotes)).records.attachment).toHaveLength(1);
		expect((await pullAll(withoutTreatments)).records.attachment).toEqual([]);
	});
});

test('one tap on a result previews a report of that evaluation alone', async () => {
	const services = await openScreen(`/evaluation?evaluationId=${evaluation.id}`);

	await pressButton('Report');

	const { bytes } = await shareReport(services);
	expect(readReportText(bytes)).toMatch(/Allergies: Not recorded PHQ-9 .* 13 \/ 27/);
});

test('an item that is cleared after a preview is left out', async () => {
	const services = await openScreen(`/patient/${patient.id}`);
	await pressButton('More actions');
	await pressButton('Generate report');
	await pressButton('Preview report');

	await pressButton('Edit');
	await pressControl('checkbox', /Sertraline/);
	await pressButton('Preview report');

	expect(readReportText((await shareReport(services)).bytes)).not.toContain('Sertraline');
});

test('without name and birth date, neither is anywhere in the file', async () => {
	const services = await openScreen(getReportLocation());

	await fireEventAsync(await screen.findByLabelText('Name and birth date'), 'valueChange', false);
	await pressButton('Preview report');

	expect((await shareReport(services)).bytes.toString()).not.toMatch(/Moreau|Hélène|Mar 1959/);
});

test('a member who cannot add documents shares a report that is not saved', async () => {
	const services = await openScreen(getReportLocation(), await createViewer());

	await pressButton('Preview report');
	await shareReport(services);

	expect(screen.getByText(/this report is not kept in the record/)).toBeOnTheScreen();
	expect(services.fileStore.files.size).toBe(0);
});

test('the preview closes when one of its sections is hidden from the author', async () => {
	const member = await createViewer();
	await openScreen(getReportLocation(), member);
	await pressButton('Preview report');
	await screen.findByRole('button', { name: 'Share' });

	const permissions = buildPermissions({ treatments: 'none' });
	await act(() => changeAccess(owner, space, member, { permissions }));

	expect(await screen.findByText('Not shared with you: Treatments.')).toBeOnTheScreen();
});

test('offline, a reduced copy of a photo is in the HTML as a data URI', async () => {
	const device = await createTestDevice({ server, user: owner, space });
	await savePhoto(device, patient, 'Left heel');
	await openReportOffline(device);

	await pressControl('checkbox', /Left heel/);
	await pressButton('Preview report');

	const { bytes } = await shareReport(device.services);
	const [, base64] = bytes.toString().match(/href="data:image\/jpeg;base64,([^"]+)"/);
	expect(Buffer.from(base64, 'base64').toString()).toContain('within 1000 px');
});

test('offline, a photo that is not on the device is named', async () => {
	await uploadPhoto(owner, patient, { title: 'Left heel' });
	await openReportOffline(await createTestDevice({ server, user: owner, space }));

	await pressControl('checkbox', /Left heel/);
	await pressButton('Preview report');

	expect(await screen.findByText(/^“Left heel” is not on this device yet/)).toBeOnTheScreen();
});

test('a PDF of 26 MB is refused with its size', async () => {
	const services = await openScreen(getReportLocation());
	services.printer.printToPdf = async () => buildPdfBytes('Photos', 26 * 1024 * 1024);

	await pressButton('Preview report');

	expect(await screen.findByText(/^This report is 26 MB. The limit is 25 MB./)).toBeOnTheScreen();
});

test('a report that storage refuses stays on screen with the error', async () => {
	const services = await previewConsultation();
	services.fileStore.setFull(true);

	await pressButton('Save');

	expect(await screen.findByText(/could not be saved on your device/)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('leaving with a covering message asks first', async () => {
	await openScreen(getReportLocation());
	await fillField('Covering message (optional)', 'Dear Dr Okafor,');

	await pressButton('Back');

	expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('the draft of a report', () => {
	async function typeMessageAndQuit() {
		const location = getReportLocation();
		const { services, unmount } = await renderApp({ server, user: owner, space, location });
		await fillField('Covering message (optional)', 'Dear Dr Okafor,');
		await unmount();
		return services;
	}

	test('continues from Sync after a restart', async () => {
		const services = await typeMessageAndQuit();
		await renderApp({ server, services, location: '/sync' });

		await pressButton(/Dear Dr Okafor/);
		await pressButton('Continue editing');

		expect(await screen.findByDisplayValue('Dear Dr Okafor,')).toBeOnTheScreen();
	});

	test('selects a treatment that was started after it', async () => {
		const services = await typeMessageAndQuit();
		const values = buildTreatment({ patientId: patient.id, drugName: 'Naproxen' });
		await pushRecord(owner, space, 'treatment', values);

		await renderApp({ server, user: owner, space, services, location: getReportLocation() });

		await screen.findByText('Draft restored');
		expect(screen.getByRole('checkbox', { name: /Naproxen/ })).toBeChecked();
	});
});
