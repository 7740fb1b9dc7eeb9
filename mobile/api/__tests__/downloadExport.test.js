import { readZip } from '../../../test/support/exports.js';
import { createMember, createPractice } from '../../../test/support/practice.js';
import { createTestFileServices } from '../../../test/support/testFileServices.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createTestServices } from '../../../test/support/testServices.js';
import { createApi } from '../createApi.js';
import { downloadExport } from '../downloadExport.js';
import { buildPatientExportRequest, buildSpaceExportRequest } from '../exportApi.js';

let server;
let practice;

beforeAll(async () => {
	server = await startTestServer();
	practice = await createPractice(server);
});
afterAll(() => server.stop());

function download({ token }, services, request) {
	return downloadExport(createApi({ apiUrl: server.url, token }), services, {
		...request,
		fileName: 'export',
	});
}

/** Returns services behind a proxy that drops the last bytes and reports success. */
function createTruncatingServices() {
	const { httpAdapter } = createTestServices({ apiUrl: server.url });
	return createTestFileServices(async (config) => {
		const response = await httpAdapter(config);
		return { ...response, data: response.data.subarray(0, -4) };
	});
}

test('a complete download is a readable temporary file', async () => {
	const services = createTestFileServices('http');

	const uri = await download(practice.owner, services, buildSpaceExportRequest(practice.space));

	const files = await readZip(await services.temporaryFiles.readFile(uri));
	expect(files.has('patients.csv')).toBe(true);
});

test.each([
	['Bundle', () => buildPatientExportRequest(practice.patient)],
	['zip', () => buildSpaceExportRequest(practice.space)],
])('a truncated %s is refused and deleted', async (_format, buildRequest) => {
	const services = createTruncatingServices();

	await expect(download(practice.owner, services, buildRequest())).rejects.toMatchObject({
		code: 'export_incomplete',
	});

	expect(services.temporaryFiles.files.size).toBe(0);
});

test('a refused download has the code of its status', async () => {
	const member = await createMember(server, practice.space, {});

	const promise = download(
		member,
		createTestFileServices('http'),
		buildSpaceExportRequest(practice.space),
	);

	await expect(promise).rejects.toMatchObject({ code: 'forbidden' });
});
