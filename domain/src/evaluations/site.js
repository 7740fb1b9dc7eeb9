import { formatAnswer } from '../scoring/formatAnswer.js';
import { normalizeText } from '../text/normalizeText.js';

// The item with the key `site` names what was assessed, such as a muscle or a wound. Results are
// compared only within one site.

export function isSiteItem(item) {
	return item.key === 'site';
}

function findSiteItem(template) {
	return template?.items.find(isSiteItem);
}

/** Returns a key that ignores letter case, accents and spacing, or '' without a site. */
export function getSiteKey({ answers }) {
	const site = answers?.site ?? '';
	return site === '' ? '' : normalizeText(String(site));
}

/** Returns the display text of the site of `evaluation`, or null. */
export function getSiteLabel(evaluation, template) {
	const item = getSiteKey(evaluation) && findSiteItem(template);
	return item ? formatAnswer(item, evaluation.answers.site) : null;
}

/** Returns the answers that select the site `siteLabel` in `template`; none if it has no such site. */
export function getSiteAnswers(template, siteLabel) {
	const item = siteLabel && findSiteItem(template);
	if (!item) return {};
	if (item.type === 'text') return { site: siteLabel };
	const optionIndex = item.options.findIndex((option) => option.label === siteLabel);
	return optionIndex === -1 ? {} : { site: optionIndex };
}
