import { filterRecord } from '@curvalis/domain/permissions/filterRecord';
import { checkDeclaredFile } from './checkContent.js';
import { authorizeUpload } from './uploadAccess.js';
import { insertUpload } from './uploadQueries.js';

/** Records the metadata of `upload`, and returns the attachment with its `uploadState`. */
export async function announceUpload({ pool, clock }, upload) {
	const { membership, attachment } = await authorizeUpload(pool, upload);
	if (attachment) {
		return { ...filterRecord(membership, 'attachment', attachment), uploadState: 'stored' };
	}
	checkDeclaredFile(upload);
	return { ...(await insertUpload(pool, upload, clock.now())), uploadState: 'uploading' };
}
