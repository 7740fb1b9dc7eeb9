import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { buildPdfBytes, hasJpegSignature } from './sampleFiles.js';

/** `files` maps each path or URI to its bytes. */
function createMemoryFiles() {
	const files = new Map();
	return {
		files,
		async readFile(path) {
			if (!files.has(path)) throw new Error(`File ${path} does not exist`);
			return files.get(path);
		},
		async deleteFile(path) {
			files.delete(path);
		},
	};
}

function createFileStore() {
	const memoryFiles = createMemoryFiles();
	let isFull = false;
	return {
		...memoryFiles,
		async writeFile(path, bytes) {
			if (isFull) throw new Error('No space left on device');
			memoryFiles.files.set(path, bytes);
		},
		listFileNames: async (directoryPath) =>
			[...memoryFiles.files.keys()]
				.filter((path) => path.startsWith(`${directoryPath}/`))
				.map((path) => path.slice(directoryPath.length + 1)),
		setFull(value) {
			isFull = value;
		},
	};
}

function createTemporaryFiles() {
	const memoryFiles = createMemoryFiles();
	return {
		...memoryFiles,
		async writeFile(fileName, bytes) {
			const uri = `file:///cache/${randomUUID()}/${fileName}`;
			memoryFiles.files.set(uri, bytes);
			return uri;
		},
		readFileEnd: async (uri, byteCount) => (await memoryFiles.readFile(uri)).slice(-byteCount),
		deleteAllFiles: async () => memoryFiles.files.clear(),
	};
}

/** `queueFile({ bytes, mime, name })` sets what the user picks next. Otherwise they cancel. */
function createPicker(temporaryFiles) {
	const queuedFiles = [];
	return {
		queueFile: (file) => queuedFiles.push(file),
		async pickFile() {
			if (queuedFiles.length === 0) return null;
			const { bytes, mime, name } = queuedFiles.shift();
			const uri = await temporaryFiles.writeFile('picked', bytes);
			return { uri, name, mime, sizeBytes: bytes.length };
		},
	};
}

function createImagePicker(temporaryFiles) {
	const { queueFile, pickFile } = createPicker(temporaryFiles);
	let isCameraAllowed = true;
	const interruptedPicker = createPicker(temporaryFiles);
	return {
		queueFile,
		takePhoto: pickFile,
		pickPhoto: pickFile,
		queueInterruptedFile: interruptedPicker.queueFile,
		getInterruptedPhoto: interruptedPicker.pickFile,
		requestCameraPermission: async () => isCameraAllowed,
		denyCameraPermission() {
			isCameraAllowed = false;
		},
	};
}

/** Decodes nothing. The copy is the original followed by " within <maxSide> px". */
function createImageEditor(temporaryFiles) {
	return {
		async resizeImage(uri, { maxSide }) {
			const bytes = await temporaryFiles.readFile(uri);
			if (!hasJpegSignature(bytes)) throw new Error(`File ${uri} is not an image`);
			const copy = Buffer.concat([bytes, Buffer.from(` within ${maxSide} px`)]);
			return temporaryFiles.writeFile('resized', copy);
		},
	};
}

function createDownloader(temporaryFiles, adapter) {
	return {
		async downloadFile({ url, headers, fileName, signal, onProgress }) {
			const options = { adapter, headers, signal, responseType: 'arraybuffer' };
			const { data } = await axios.get(url, options).catch((error) => {
				// A response that breaks off has the status 200.
				throw Object.assign(error, { status: error.status >= 400 ? error.status : null });
			});
			onProgress?.(data.length);
			return temporaryFiles.writeFile(fileName, data);
		},
	};
}

/** The services that handle files, in memory. A "PDF" of the printer holds the HTML as text. */
export function createTestFileServices(httpAdapter) {
	const temporaryFiles = createTemporaryFiles();
	const sharedFiles = [];
	return {
		temporaryFiles,
		fileStore: createFileStore(),
		documentPicker: createPicker(temporaryFiles),
		downloader: createDownloader(temporaryFiles, httpAdapter),
		imagePicker: createImagePicker(temporaryFiles),
		imageEditor: createImageEditor(temporaryFiles),
		printer: { printToPdf: async (html) => buildPdfBytes(html) },
		sharing: {
			sharedFiles,
			async shareTemporaryFile({ uri, mime }) {
				const bytes = await temporaryFiles.readFile(uri);
				sharedFiles.push({ fileName: uri.split('/').at(-1), mime, bytes });
			},
			releaseFile: temporaryFiles.deleteFile,
			async shareFile(file) {
				sharedFiles.push(file);
			},
		},
	};
}
