import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useServices } from '@/hooks/useServices';

/** Copies `text` and confirms in its own label, since a toast would be behind a sheet. */
export function CopyButton({ text, variant = 'secondary' }) {
	const { t } = useTranslation();
	const { clipboard, haptics } = useServices();
	const [copiedText, setCopiedText] = useState(null);
	const isCopied = copiedText === text;

	const copy = useAsyncAction(async () => {
		await clipboard.copyText(text);
		setCopiedText(text);
		haptics.notifySuccess();
	});

	return (
		<>
			<Button
				variant={variant}
				icon={isCopied ? 'checkmark' : 'copy-outline'}
				label={t(isCopied ? 'common.copied' : 'common.copyText')}
				onPress={() => copy.run()}
			/>
			<ErrorNotice error={copy.error} />
		</>
	);
}
