import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { PatientActionBar } from '@/components/patients/PatientActionBar';
import { MENU_ACTIONS } from '@/components/patients/patientActions';
import { PatientHeader } from '@/components/patients/PatientHeader';
import { RECORD_TABS } from '@/components/patients/recordTabs';
import { ReadOnlySpaceNotice } from '@/components/subscriptions/ReadOnlySpaceNotice';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { MenuButton } from '@/components/ui/MenuButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TabStrip } from '@/components/ui/TabStrip';
import { useAttachmentPrefetch } from '@/hooks/documents/useAttachmentPrefetch';
import { useDeletePatientAction } from '@/hooks/patients/useDeletePatientAction';
import { usePatientActions } from '@/hooks/patients/usePatientActions';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';
import { formatPatientLabel } from '@/lib/patients/formatPatient';

/** A patient's record. The `tab` parameter of the enclosing route selects the tab. */
export function PatientRecord({ patientId }) {
	const { t } = useTranslation();
	const { tab: tabKey } = useLocalSearchParams();
	const permissions = usePermissions();
	const patient = useRecord('patient', patientId);
	const deleteAction = useDeletePatientAction(patient);
	const menuActions = [...usePatientActions(MENU_ACTIONS, patientId), deleteAction].filter(Boolean);
	const backLabel = useWindowLayout().isWide ? undefined : t('patients.title');
	useAttachmentPrefetch(patientId);

	if (!patient) {
		return (
			<Screen>
				<ScreenHeader backLabel={backLabel} />
				<MissingPatient />
			</Screen>
		);
	}

	const tabs = RECORD_TABS.filter((tab) => tab.isPermitted(permissions));
	const selectedTab = tabs.find((tab) => tab.key === tabKey) ?? tabs[0];
	return (
		<Screen>
			<ScreenHeader
				backLabel={backLabel}
				action={<MenuButton title={formatPatientLabel(patient)} actions={menuActions} />}
			/>
			<PatientHeader patient={patient} />
			<SyncBanner className="mx-4 mt-0.5" />
			<ReadOnlySpaceNotice className="mx-4 mt-1" />
			<TabStrip
				options={tabs.map(({ key }) => ({ value: key, label: t(`patients.record.tabs.${key}`) }))}
				value={selectedTab.key}
				onChange={(tab) => router.setParams({ tab })}
			/>
			<View className="flex-1">
				<selectedTab.Content patientId={patientId} />
			</View>
			{selectedTab.isActionBarHidden ? null : <PatientActionBar patient={patient} />}
		</Screen>
	);
}
