import { findLatestRecord } from '@curvalis/domain/patients/clinicalOrder';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { ENTITY_ICONS } from '@/constants/entityIcons';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { useSession } from '@/hooks/account/useSession';
import { formatIsoDate, formatTime } from '@/lib/formatDate';

/** Links a new consultation's editor to the one that the user already saved today, if any. */
export function TodayConsultationNotice({ patientId }) {
	const { t } = useTranslation();
	const { user } = useSession();
	const currentDate = useCurrentDate();
	const consultation = findLatestRecord(
		usePatientRecords('consultation', patientId).filter(
			({ authorId, date }) => authorId === user?.id && formatIsoDate(date) === currentDate,
		),
	);
	if (!consultation) return null;

	const params = { patientId, consultationId: consultation.id };
	return (
		<Notice
			icon={ENTITY_ICONS.consultation}
			title={t('consultations.openToday', { time: formatTime(consultation.date) })}
			onPress={() => router.replace({ pathname: '/consultation', params })}
		/>
	);
}
