import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '@/hooks/spaces/usePermissions';

/** Returns `{ label, icon, onPress }` for each permitted entry of a list in patientActions.js. */
export function usePatientActions(actions, patientId) {
	const { t } = useTranslation();
	const permissions = usePermissions();
	return actions
		.filter((action) => action.isPermitted(permissions))
		.map(({ key, icon, pathname, tab }) => ({
			label: t(`patients.record.actions.${key}`),
			icon,
			onPress() {
				if (tab) router.setParams({ tab });
				router.navigate({ pathname, params: { patientId } });
			},
		}));
}
