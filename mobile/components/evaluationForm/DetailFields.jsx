import { SIDES } from '@curvalis/domain/schemas/evaluation';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { GroupedCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatPatientName } from '@/lib/formatPatient';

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
				title={t('evaluations.date')}
				value={formatRelativeDate(day, parseISO(currentDate))}
				onPress={openCalendar}
			/>
			<BottomDialog title={t('evaluations.date')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<MonthCalendar value={day} minDate={minDate} maxDate={currentDate} onChange={selectDay} />
			</BottomDialog>
		</>
	);
}

function SideRow({ side, onChange }) {
	const { t } = useTranslation();
	return (
		<ListRow
			icon="body-outline"
			title={t('evaluations.side.label')}
			trailing={
				<SegmentedControl
					label={t('evaluations.side.label')}
					options={SIDES.map((value) => ({ value, label: t(`evaluations.side.${value}`) }))}
					value={side}
					onChange={onChange}
					className="-my-2 min-w-36"
				/>
			}
		/>
	);
}

/** The date, the side and, with `onChoosePatient`, the patient. `onChange` receives part of `details`. */
export function DetailFields({
	ref,
	details,
	patient,
	hasSide,
	hasSideError,
	onChange,
	onChoosePatient,
}) {
	const { t } = useTranslation();
	return (
		<Field
			ref={ref}
			error={hasSideError ? t('evaluations.errors.side') : undefined}
			className="mt-0"
		>
			<GroupedCard className={hasSideError ? 'border border-destructive' : undefined}>
				{onChoosePatient ? (
					<ListRow
						icon="person-outline"
						title={t('evaluations.form.patient')}
						value={patient ? formatPatientName(patient) : t('evaluations.form.choosePatient')}
						onPress={onChoosePatient}
					/>
				) : null}
				{patient ? (
					<DateRow
						day={details.day}
						minDate={patient.birthDate}
						onChange={(day) => onChange({ day })}
					/>
				) : null}
				{hasSide ? <SideRow side={details.side} onChange={(side) => onChange({ side })} /> : null}
			</GroupedCard>
		</Field>
	);
}
