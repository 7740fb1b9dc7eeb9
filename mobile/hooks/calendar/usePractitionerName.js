import { useTranslation } from 'react-i18next';
import { useMemberName } from '@/hooks/spaces/useMemberName';

/** Returns `getPractitionerName(appointment)`. */
export function usePractitionerName() {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	return ({ practitionerId }) =>
		practitionerId ? getMemberName(practitionerId) : t('calendar.unassigned');
}
