import { ATTACHMENT_MIMES, isImage } from '@curvalis/domain/attachments/fileTypes';
import { fromByteArray } from 'base64-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { readPickedFile } from '@/storage/readPickedFile';

/**
 * Holds, in memory only, the `files` picked for a new attachment: one file, or the pages of a scan.
 * `addFile(source)` takes `camera`, `scan`, `gallery` or `file`.
 */
export function useFileSelection({ onFirstFile }) {
	const { t } = useTranslation();
	const services = useServices();
	const confirm = useConfirm();
	const [files, setFiles] = useState([]);
	const { documentPicker, imagePicker, haptics } = services;

	async function takePhoto() {
		if (await imagePicker.requestCameraPermission()) return imagePicker.takePhoto();
		const shouldOpenSettings = await confirm({
			title: t('documents.cameraDenied.title'),
			message: t('documents.cameraDenied.message'),
			confirmLabel: t('documents.cameraDenied.action'),
		});
		if (shouldOpenSettings) await services.openAppSettings();
		return null;
	}

	function pickFile(source) {
		if (source === 'file') return documentPicker.pickFile(ATTACHMENT_MIMES);
		return source === 'gallery' ? imagePicker.pickPhoto() : takePhoto();
	}

	async function addFile(source) {
		const pickedFile = await pickFile(source);
		if (!pickedFile) return;
		const content = await readPickedFile(services, pickedFile);
		const base64 = isImage(content) ? fromByteArray(content.bytes) : null;
		const file = { ...content, base64, source, id: services.createId(), name: pickedFile.name };
		if (files.length === 0) onFirstFile(file);
		setFiles((currentFiles) => [...currentFiles, file]);
	}

	const picking = useAsyncAction(addFile, { onError: () => haptics.notifyError() });
	return {
		files,
		isScan: files[0]?.source === 'scan',
		addFile: picking.run,
		removeFile: (file) => setFiles(files.filter(({ id }) => id !== file.id)),
		isPicking: picking.isRunning,
		error: picking.error,
	};
}
