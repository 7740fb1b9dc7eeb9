import { FREE_TEXT_FIELDS } from '@curvalis/domain/entities';
import { useState } from 'react';
import { MergeForm } from '@/components/conflicts/MergeForm';
import { NoConflictSheet } from '@/components/conflicts/NoConflictSheet';
import { VersionChoiceSheet } from '@/components/conflicts/VersionChoiceSheet';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { useRecord } from '@/hooks/records/useRecord';

export function ConflictSheet({ conflictId }) {
	const isLoaded = useIsLoaded('conflict');
	const conflict = useRecord('conflict', conflictId);
	// Retained, so that a merge in progress stays on screen if the conflict is deleted or hidden.
	const [openedConflict, setOpenedConflict] = useState(null);
	if (isLoaded && conflict && !openedConflict) setOpenedConflict(conflict);

	if (!openedConflict) return <NoConflictSheet />;
	if (FREE_TEXT_FIELDS.includes(openedConflict.field))
		return <MergeForm conflict={openedConflict} />;
	return <VersionChoiceSheet conflict={openedConflict} />;
}
