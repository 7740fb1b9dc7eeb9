import { readTemplateRecords } from '@curvalis/domain/catalogue/customTemplates';
import { useMemo } from 'react';
import { useSpaceRecords } from '@/hooks/records/useSpaceRecords';

/** Returns every published version of the current space's templates, archived ones included. */
export function useCustomTemplates() {
	const records = useSpaceRecords('template');
	return useMemo(() => readTemplateRecords(records), [records]);
}
