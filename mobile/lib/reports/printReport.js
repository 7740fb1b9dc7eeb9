import { buildReportHtml } from '@curvalis/domain/reports/buildReportHtml';
import { REPORT_PHOTO_SIDE } from '@curvalis/domain/reports/reportItems';
import { MAX_ATTACHMENT_BYTES } from '@curvalis/domain/schemas/attachment';
import base64 from 'base64-js';
import { PALETTES } from '@/constants/palette';
import { formatFileSize } from '@/lib/documents/formatFile';
import { formatLetter } from '@/lib/reports/formatLetter';
import { ReportError } from '@/lib/reports/ReportError';
import { resizeImage } from '@/storage/resizeImage';
import { withTemporaryFile } from '@/storage/temporaryFileAccess';
import { isConnectionError } from '@/sync/attachments/connection';

async function readPhotoFile({ services, attachmentFiles }, photo) {
	try {
		const originalBytes = await attachmentFiles.readBytes(photo);
		const { bytes, mime } = await withTemporaryFile(services.temporaryFiles, originalBytes, (uri) =>
			resizeImage(services, { uri, mime: photo.mime }, REPORT_PHOTO_SIDE),
		);
		return { mime, base64: base64.fromByteArray(bytes) };
	} catch (error) {
		const code = isConnectionError(error) ? 'photo_not_downloaded' : 'photo_unreadable';
		throw new ReportError(code, `Attachment ${photo.id} cannot be read`, {
			textValues: { title: photo.title },
			cause: error,
		});
	}
}

async function printHtml({ printer }, html) {
	try {
		return await printer.printToPdf(html);
	} catch (error) {
		const message = `HTML of length ${html.length} cannot be printed`;
		throw new ReportError('print_failed', message, { cause: error });
	}
}

function checkSize(sizeBytes) {
	if (sizeBytes <= MAX_ATTACHMENT_BYTES) return;
	const message = `sizeBytes ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`;
	throw new ReportError('report_too_large', message, {
		textValues: { size: formatFileSize(sizeBytes), limit: formatFileSize(MAX_ATTACHMENT_BYTES) },
	});
}

/**
 * Returns `{ title, bytes }`, the PDF of a `buildReport` result. `context` has `services`,
 * `attachmentFiles`, `practiceName`, `author` and `getMemberName`.
 */
export async function printReport(report, context) {
	const photoFiles = [];
	// One at a time, because each is decoded at its full size.
	for (const photo of report.photos) photoFiles.push(await readPhotoFile(context, photo));

	const letter = formatLetter(report, {
		...context,
		photoFiles,
		now: context.services.clock.now(),
	});
	const bytes = await printHtml(context.services, buildReportHtml(letter, PALETTES.light));
	checkSize(bytes.length);
	return { title: letter.fileTitle, bytes };
}
