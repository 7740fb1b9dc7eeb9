import { Badge } from '@/components/ui/Badge';

/** Shows a `useUploadStatus` result, or nothing once the attachment is stored. */
export function UploadBadge({ upload: { state, label }, className }) {
	if (state === 'stored') return null;
	return state === 'failed' ? (
		<Badge tone="destructive" icon="warning" label={label} className={className} />
	) : (
		<Badge icon="cloud-upload-outline" label={label} className={className} />
	);
}
