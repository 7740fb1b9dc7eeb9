import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldConflicts } from '@/components/conflicts/ConflictMarks';
import { DosingFields } from '@/components/treatments/DosingFields';
import { DrugFields } from '@/components/treatments/DrugFields';
import { TreatmentActions } from '@/components/treatments/TreatmentActions';
import { TreatmentByline } from '@/components/treatments/TreatmentByline';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { useTreatmentForm } from '@/hooks/treatments/useTreatmentForm';
import { formatPatientLabel } from '@/lib/patients/formatPatient';

/** Edits `treatment`, or adds one to `patient` if it is undefined. */
export function TreatmentForm({ patient, treatment }) {
	const { t } = useTranslation();
	const editor = useTreatmentForm({ patient, treatment });
	return (
		<Sheet
			title={t(treatment ? 'treatments.form.editTitle' : 'treatments.form.createTitle')}
			subtitle={formatPatientLabel(patient)}
			onSave={editor.save}
			isSaving={editor.isSaving}
			error={editor.error}
		>
			<ScrollBody>
				{/* An edit made while a save waits for the ingredients would not be part of that save. */}
				<View className="gap-2.5" style={{ pointerEvents: editor.isSaving ? 'none' : 'auto' }}>
					{/* Not a link: resolving a conflict would leave this form with outdated values. */}
					{treatment ? <FieldConflicts record={treatment} onOpen={null} /> : null}
					{treatment ? <TreatmentByline treatment={treatment} /> : null}
					<DrugFields
						form={editor.form}
						autoFocus={!treatment}
						patient={patient}
						treatment={treatment}
						drug={editor.drug}
						hasLookupFailed={editor.hasLookupFailed}
					/>
					<DosingFields control={editor.form.control} />
					{treatment ? (
						<TreatmentActions
							treatment={treatment}
							onStop={editor.stop}
							onResume={editor.resume}
							onDelete={editor.deleteTreatment}
						/>
					) : null}
				</View>
			</ScrollBody>
		</Sheet>
	);
}
