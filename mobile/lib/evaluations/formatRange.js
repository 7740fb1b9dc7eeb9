import { formatTotal } from '@curvalis/domain/scoring/formatTotal';
import { i18n } from '@/lib/i18n';

/** Returns "5 to 9", "20 or more" or "Any total". A limit that is not finite is open-ended. */
export function formatRange(range, scale = {}) {
	const [from, to] = [range.from, range.to].map((limit) =>
		Number.isFinite(limit) ? formatTotal(scale, limit) : null,
	);
	if (from === to) return from ?? i18n.t('scores.about.anyTotal');
	if (from === null) return i18n.t('scores.about.upTo', { to });
	if (to === null) return i18n.t('scores.about.orMore', { from });
	return i18n.t('scores.about.range', { from, to });
}
