import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckInMessage } from '@/components/checkIn/CheckInMessage';
import { Questionnaire } from '@/components/checkIn/Questionnaire';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBody } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useTemplate } from '@/hooks/scores/useTemplate';
import { formatPatientLabel } from '@/lib/patients/formatPatient';

function UnavailableMessage() {
	const { t } = useTranslation();
	return (
		<CheckInMessage
			icon="clipboard-outline"
			tone="neutral"
			title={t('checkIn.unavailable.title')}
			message={t('checkIn.unavailable.message')}
		/>
	);
}

function CheckInStep({ checkIn, patient }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const isLoaded = useIsLoaded('patient', 'template', 'consultation');
	const template = useTemplate(checkIn.templateId, checkIn.templateVersion);

	if (checkIn.evaluationId) {
		return (
			<CheckInMessage
				icon="checkmark"
				tone="success"
				title={t('checkIn.thanks.title')}
				message={t('checkIn.thanks.message')}
			/>
		);
	}
	if (!isLoaded && checkIn.patientId) return <SkeletonBody />;
	if (!patient || !template || !canEdit('evaluations')) return <UnavailableMessage />;
	return <Questionnaire target={{ ...checkIn, template }} patient={patient} />;
}

/** All that the holder of the device can see during `checkIn`. `exit` is from `useEndCheckIn`. */
export function CheckInScreen({ checkIn, exit, hasCrashed }) {
	const { t } = useTranslation();
	const patient = useRecord('patient', checkIn.patientId);

	return (
		<Screen>
			<View className="flex-row items-center gap-3 px-5 pb-1 pt-1">
				<Text className="flex-1 font-medium text-muted-foreground">
					{patient ? formatPatientLabel(patient) : null}
				</Text>
				<Button
					variant="plain"
					icon="lock-closed-outline"
					label={t('checkIn.exit.label')}
					accessibilityHint={t('checkIn.exit.hint')}
					isLoading={exit.isRunning}
					onPress={() => exit.run()}
				/>
			</View>
			<ErrorNotice error={exit.error} className="mx-5 mb-2" />
			{hasCrashed ? <UnavailableMessage /> : <CheckInStep checkIn={checkIn} patient={patient} />}
		</Screen>
	);
}
