import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatPatientName } from '@/lib/patients/formatPatient';

function DateRow({ day, minDate, onChange }) {
	const { t } = useTranslation();
	const currentDate = useCurrentDate();
	const [isOpen, setIsOpen] = useState(false);

	function openCalendar() {
		Keyboard.dismiss();
		setIsOpen(true);
	}

	function selectDay(newDay) {
		onChange(newDay);
		setIsOpen(false);
	}

	return (
		<>
			<ListRow
				icon="calendar-outline"
				title={t('fields.labels.date')}
				value={formatRelativeDate(day, parseISO(currentDate))}
				onPress={openCalendar}
			/>
			<BottomDialog
				title={t('fields.labels.date')}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			>
				<MonthCalendar value={day} minDate={minDate} maxDate={currentDate} onChange={selectDay} />
			</BottomDialog>
		</>
	);
}

/** The patient, where `onChoosePatient` can change it, and the date once there is a patient. */
export function DetailFields({ patient, day, onChangeDay, onChoosePatient, onStartCheckIn }) {
	const { t } = useTranslation();
	if (!patient && !onChoosePatient) return null;
	return (
		<GroupedCard>
			{onChoosePatient ? (
				<ListRow
					icon="person-outline"
					title={t('common.patient')}
					value={patient ? formatPatientName(patient) : t('evaluations.form.choosePatient')}
					onPress={onChoosePatient}
				/>
			) : null}
			{patient ? <DateRow day={day} minDate={patient.birthDate} onChange={onChangeDay} /> : null}
			{onStartCheckIn ? (
				<ListRow
					icon="phone-portrait-outline"
					title={t('checkIn.start.title')}
					subtitle={t('checkIn.start.subtitle')}
					onPress={onStartCheckIn}
				/>
			) : null}
		</GroupedCard>
	);
}
