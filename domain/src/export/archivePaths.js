import { buildBaseName, buildFileName } from '../attachments/fileNames.js';
import { getFileExtension } from '../attachments/fileTypes.js';

/** The id keeps namesakes apart. Dots are removed because Windows reserves names such as "Con.x". */
export function buildPatientDirectory({ id, lastName, firstName }) {
	return `patients/${buildBaseName(`${lastName} ${firstName}`.replaceAll('.', ' '))} ${id}`;
}

/** Returns a path within the patient's directory. `index` keeps equal titles apart. */
export function buildAttachmentPath({ title, mime }, index) {
	const number = `${index + 1}`.padStart(3, '0');
	return `attachments/${buildFileName(`${number} ${title}`, getFileExtension(mime))}`;
}
