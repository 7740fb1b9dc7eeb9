import { getAge } from '@curvalis/domain/patients/age';
import { getPseudonym, isPatientStub } from '@curvalis/domain/patients/patientStub';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { formatDate, formatShortDate } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

const NO_BREAK_SPACE = '\u00a0';

/** Returns "Moreau, Hélène", or "Patient 3F9A-2C41" for a stub. */
export function formatPatientName(patient) {
	if (isPatientStub(patient))
		return i18n.t('patients.pseudonym', { code: getPseudonym(patient.id) });
	return `${patient.lastName}, ${patient.firstName}`;
}

/** Returns "Moreau, Hélène · 14 Mar 1959", or the pseudonym for a stub. The date never wraps. */
export function formatPatientLabel(patient) {
	const name = formatPatientName(patient);
	if (isPatientStub(patient)) return name;
	return `${name} · ${formatDate(patient.birthDate).replaceAll(' ', NO_BREAK_SPACE)}`;
}

/** Returns "67 y", "8 mo" or "12 d". Both parameters are YYYY-MM-DD dates. */
export function formatAge(birthDate, currentDate) {
	const { value, unit } = getAge(birthDate, currentDate);
	return i18n.t(`patients.age.${unit}`, { value });
}

/** Returns "F · 67 y · 14 Mar 1959 · R-0142". */
export function formatPatientDetails(patient, currentDate) {
	if (isPatientStub(patient)) return i18n.t('patients.identityHidden');
	return [
		patient.sex !== 'unknown' && i18n.t(`patients.sexShort.${patient.sex}`),
		formatAge(patient.birthDate, currentDate),
		formatDate(patient.birthDate),
		patient.recordNumber,
	]
		.filter(Boolean)
		.join(' · ');
}

/** Returns "Seen today" or "Seen 4 Jan" for an `instant`, and "No consultation yet" for null. */
export function formatLastConsultation(instant, currentDate) {
	if (instant === null) return i18n.t('patients.lastSeen.never');
	const today = parseISO(currentDate);
	const dayCount = differenceInCalendarDays(today, parseISO(instant));
	if (dayCount === 0) return i18n.t('patients.lastSeen.today');
	if (dayCount === 1) return i18n.t('patients.lastSeen.yesterday');
	return i18n.t('patients.lastSeen.date', { date: formatShortDate(instant, today) });
}
