/** Returns the bytes of the temporary file `uri`, and deletes it. */
export async function consumeTemporaryFile(temporaryFiles, uri) {
	try {
		return await temporaryFiles.readFile(uri);
	} finally {
		await temporaryFiles.deleteFile(uri);
	}
}

/** Returns `callback(uri)` for a temporary file that holds `bytes` only while the callback runs. */
export async function withTemporaryFile(temporaryFiles, bytes, callback) {
	const uri = await temporaryFiles.writeFile('content', bytes);
	try {
		return await callback(uri);
	} finally {
		await temporaryFiles.deleteFile(uri);
	}
}
