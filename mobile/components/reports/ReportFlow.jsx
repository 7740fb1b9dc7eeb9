import { buildReport } from '@curvalis/domain/reports/buildReport';
import { getDefaultSelection } from '@curvalis/domain/reports/reportItems';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { ReportForm } from '@/components/reports/ReportForm';
import { ReportPreview } from '@/components/reports/ReportPreview';
import { useAttachmentPrefetch } from '@/hooks/useAttachmentPrefetch';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useCurrentSpace } from '@/hooks/useCurrentSpace';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGetTemplate } from '@/hooks/useGetTemplate';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';

/** The choice of `items`, then the preview. A report on `evaluationId` starts at the preview. */
export function ReportFlow({ patient, items, consultationId, evaluationId }) {
	const { createId } = useServices();
	const { canView } = usePermissions();
	const membership = useCurrentSpace();
	const currentDate = useCurrentDate();
	const getTemplate = useGetTemplate();
	const [selection, setSelection] = useState(() =>
		getDefaultSelection(items, { consultationId, evaluationId, currentDate, getTemplate }),
	);
	const [baseSelection, setBaseSelection] = useState(selection);
	const createReport = () => ({
		id: createId(),
		...buildReport({ membership, patient, items, selection, getTemplate }),
	});
	const [report, setReport] = useState(() => (evaluationId ? createReport() : null));
	useDiscardGuard(!isEqual(selection, baseSelection));
	useAttachmentPrefetch(patient.id);

	// The preview closes when a sync hides one of its sections.
	if (report?.sourceSections.every(canView)) {
		return (
			<ReportPreview
				key={report.id}
				report={report}
				consultationId={consultationId}
				onEdit={() => setReport(null)}
				onSaved={() => setBaseSelection(selection)}
			/>
		);
	}
	return (
		<ReportForm
			patientId={patient.id}
			items={items}
			selection={selection}
			onChange={(changes) => setSelection({ ...selection, ...changes })}
			onSubmit={() => setReport(createReport())}
		/>
	);
}
