import { useCallback } from 'react';
import { useGetUnsentTemplate } from '@/hooks/sync/useGetUnsentTemplate';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { listFieldRows } from '@/lib/records/fieldRows';

/**
 * Returns `getFieldRows(entity, values, record?)`, which is `listFieldRows` for the current space.
 * `record` names an evaluation's template when `values` does not.
 */
export function useFieldRows() {
	const getMemberName = useMemberName();
	const getTemplate = useGetUnsentTemplate();
	return useCallback(
		(entity, values, record) => {
			const { templateId, templateVersion } = { ...record, ...values };
			const template = templateId ? getTemplate(templateId, templateVersion) : undefined;
			return listFieldRows(entity, values, { getMemberName, template });
		},
		[getMemberName, getTemplate],
	);
}
