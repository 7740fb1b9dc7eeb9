import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConflictNotice } from '@/components/conflicts/ConflictMarks';
import { ConsultationScores } from '@/components/consultations/ConsultationScores';
import { ConsultationAttachments } from '@/components/documents/ConsultationAttachments';
import { AllergyBanner } from '@/components/patients/AllergyBanner';
import { ActiveTreatments } from '@/components/treatments/ActiveTreatments';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { MenuButton } from '@/components/ui/MenuButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useSyncMarks } from '@/hooks/sync/useSyncMarks';
import { formatIsoDate } from '@/lib/formatDate';
import { openHistory } from '@/lib/records/recordNavigation';

/**
 * What the editor and the reader share: the header, the menu and the sections below `children`.
 * `consultation` is undefined until a new one is saved. `saveFirst(callback)` saves whatever is
 * being typed and, if that succeeds, calls `callback(consultationId)`.
 */
export function ConsultationLayout({
	patientId,
	consultation,
	saveFirst,
	headerButton,
	error,
	onDelete,
	children,
}) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const patient = useRecord('patient', patientId);
	const patientLabel = usePatientLabel(patientId);
	const getSyncMarks = useSyncMarks(patientId);
	const { conflict } = getSyncMarks(consultation?.id);
	const currentDate = useCurrentDate();
	// Under an earlier consultation, today's treatments would read as those of that day.
	const isToday = !consultation || formatIsoDate(consultation.date) === currentDate;

	/** Opens `pathname` with the ids of the patient and of the saved consultation. */
	function saveAndOpen(pathname) {
		saveFirst((consultationId) =>
			router.navigate({ pathname, params: { patientId, consultationId } }),
		);
	}

	const menuActions = [
		patient && {
			label: t('calendar.actions.openRecord'),
			icon: 'person-outline',
			onPress: () => saveFirst(() => router.push(`/patient/${patientId}`)),
		},
		consultation && {
			label: t('history.title'),
			icon: 'time-outline',
			onPress: () => openHistory('consultation', consultation),
		},
		consultation &&
			canEdit('consultations') && {
				label: t('consultations.delete.action'),
				icon: 'trash-outline',
				isDestructive: true,
				onPress: onDelete,
			},
	].filter(Boolean);

	return (
		<Screen>
			<ScreenHeader
				title={t('fields.entities.consultation')}
				subtitle={patientLabel}
				action={
					<View className="flex-row items-center gap-2 pr-2">
						<MenuButton title={patientLabel} actions={menuActions} />
						{headerButton}
					</View>
				}
			/>
			<ErrorNotice error={error} className="mx-4 mt-2" />
			<ScrollBody>
				{patient ? <AllergyBanner patient={patient} /> : null}
				{conflict ? <ConflictNotice conflict={conflict} /> : null}
				{children}
				{patient ? (
					<>
						<ConsultationScores
							patientId={patientId}
							evaluationIds={consultation?.evaluationIds}
							onRunScore={() => saveAndOpen('/score-picker')}
						/>
						<ConsultationAttachments
							patientId={patientId}
							attachmentIds={consultation?.attachmentIds}
							onAdd={() => saveAndOpen('/attachment-form')}
						/>
						{isToday ? <ActiveTreatments patientId={patientId} hasAddRow /> : null}
					</>
				) : null}
			</ScrollBody>
			{patient ? (
				<BottomBar>
					<Button
						variant="secondary"
						icon="document-text-outline"
						label={t('reports.generate')}
						onPress={() => saveAndOpen('/report')}
						className="flex-1"
					/>
				</BottomBar>
			) : null}
		</Screen>
	);
}
