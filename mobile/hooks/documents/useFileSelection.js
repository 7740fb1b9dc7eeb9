import { ATTACHMENT_MIMES, isImage } from '@curvalis/domain/attachments/fileTypes';
import { fromByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useClient } from '@/hooks/useClient';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { usePhotoRequest } from '@/hooks/documents/usePhotoRequest';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/lib/toast';
import { readPickedFile } from '@/storage/readPickedFile';

/**
 * Holds, in memory only, the `files` picked for a new attachment: one file, or the pages of a scan.
 * `addFile(source)` takes `camera`, `scan`, `gallery` or `file`. With `interruptedSource`, it starts
 * with the photo that this source returned after the app was killed.
 */
export function useFileSelection({ patientId, consultationId, interruptedSource, onFirstFile }) {
	const { t } = useTranslation();
	const services = useServices();
	const confirm = useConfirm();
	const { consumeInterruptedPhoto } = useClient();
	const withStoredRequest = usePhotoRequest({ patientId, consultationId });
	const [files, setFiles] = useState([]);
	const { documentPicker, imagePicker, haptics } = services;

	async function takePhoto() {
		if (await imagePicker.requestCameraPermission()) return imagePicker.takePhoto();
		const shouldOpenSettings = await confirm({
			title: t('documents.cameraDenied.title'),
			message: t('documents.cameraDenied.message'),
			confirmLabel: t('common.openSettings'),
		});
		if (shouldOpenSettings) await services.openAppSettings();
		return null;
	}

	function pickFile(source) {
		if (source === 'file') return documentPicker.pickFile(ATTACHMENT_MIMES);
		return withStoredRequest(source, source === 'gallery' ? imagePicker.pickPhoto : takePhoto);
	}

	function appendFile(content, source, name) {
		const base64 = isImage(content) ? fromByteArray(content.bytes) : null;
		const file = { ...content, base64, source, id: services.createId(), name };
		if (files.length === 0) onFirstFile(file);
		setFiles((currentFiles) => [...currentFiles, file]);
	}

	async function addFile(source) {
		const pickedFile = await pickFile(source);
		if (pickedFile) appendFile(await readPickedFile(services, pickedFile), source, pickedFile.name);
	}

	const addInterruptedPhoto = useEffectEvent((content) => {
		if (content) appendFile(content, interruptedSource);
	});

	useEffect(() => {
		if (!interruptedSource) return;
		consumeInterruptedPhoto().then((content) => addInterruptedPhoto(content), showErrorToast);
	}, [consumeInterruptedPhoto, interruptedSource]);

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
