import { getTreatmentPhase } from '@curvalis/domain/treatments/treatmentPhase';
import { parseISO } from 'date-fns';
import upperFirst from 'lodash/upperFirst.js';
import { formatShortDate } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

/** Returns "Sertraline 50 mg". A dose that the drug's name already states is not repeated. */
export function formatTreatmentTitle({ drugName, dose }) {
	const isDoseInName =
		!drugName.includes('/') && ` ${drugName} `.toLowerCase().includes(` ${dose} `.toLowerCase());
	const name = upperFirst(drugName);
	if (!dose || isDoseInName) return name;
	// Without a separator, the dose would read as part of the strength: "Augmentin 875 1 tablet".
	return /\d/.test(name) ? `${name} · ${dose}` : `${name} ${dose}`;
}

/** Returns "since 8 Oct", "until 15 Jan", "stopped 2 Dec" and the like. */
function formatPeriod(treatment, currentDate) {
	const formatDay = (date) => formatShortDate(date, parseISO(currentDate));
	return i18n.t(`treatments.period.${getTreatmentPhase(treatment, currentDate)}`, {
		context: treatment.endDate ? 'withEnd' : undefined,
		start: formatDay(treatment.startDate),
		end: treatment.endDate && formatDay(treatment.endDate),
	});
}

/** Returns "Oral · once daily · since 8 Oct". */
export function formatTreatmentDetails(treatment, currentDate) {
	const details = [treatment.route, treatment.frequency, formatPeriod(treatment, currentDate)]
		.filter(Boolean)
		.join(' · ');
	return upperFirst(details);
}
