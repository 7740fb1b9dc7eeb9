import { Notice } from '@/components/ui/Notice';

/** One banner per label in `alerts`. The parent sets the gap between them. */
export function AlertNotices({ alerts }) {
	return alerts.map((label) => (
		<Notice key={label} role="alert" tone="destructive" title={label} />
	));
}
