import { Badge } from '@/components/ui/Badge';
import { PRIORITY_TONES } from '@/constants/tones';

/** The label of `band` in the tone of its priority. Renders nothing without a band. */
export function BandBadge({ band, className }) {
	if (!band) return null;
	return <Badge label={band.label} tone={PRIORITY_TONES[band.priority]} className={className} />;
}
