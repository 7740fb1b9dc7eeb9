import { useState } from 'react';
import { ConsultationEditor } from '@/components/consultations/ConsultationEditor';
import { ConsultationReader } from '@/components/consultations/ConsultationReader';
import { useDraft } from '@/hooks/records/useDraft';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { useRecord } from '@/hooks/records/useRecord';

/** Starts a consultation, or shows `consultationId`. An edit that has a draft resumes at once. */
export function ConsultationScreen({ patientId, consultationId, appointmentId, opensEditor }) {
	const isLoaded = useIsLoaded('consultation');
	const consultation = useRecord('consultation', consultationId);
	const { draft } = useDraft({ entity: 'consultation', patientId, key: consultationId });
	const [isEditing, setIsEditing] = useState(opensEditor || !consultationId || draft !== null);
	// The editor would treat a record that has not loaded yet as deleted.
	const isLoading = Boolean(consultationId) && !consultation && !isLoaded;

	if (isLoading || !isEditing) {
		return (
			<ConsultationReader
				patientId={patientId}
				consultationId={consultationId}
				onEdit={() => setIsEditing(true)}
			/>
		);
	}
	return (
		<ConsultationEditor
			patientId={patientId}
			consultationId={consultationId}
			appointmentId={appointmentId}
			onEdited={() => setIsEditing(false)}
		/>
	);
}
