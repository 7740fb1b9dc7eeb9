import { buildReport } from '@curvalis/domain/reports/buildReport';
import { getDefaultSelection } from '@curvalis/domain/reports/reportItems';
import { useState } from 'react';
import { ReportForm } from '@/components/reports/ReportForm';
import { ReportPreview } from '@/components/reports/ReportPreview';
import { DraftNotice } from '@/components/sync/DraftNotice';
import { useAttachmentPrefetch } from '@/hooks/documents/useAttachmentPrefetch';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useReportDraft } from '@/hooks/reports/useReportDraft';
import { useServices } from '@/hooks/useServices';

/**
 * The choice of `items`, then the preview. A report on `evaluationId` starts at the preview, unless
 * it has a draft.
 */
export function ReportFlow({ patient, items, consultationId, evaluationId }) {
	const { createId } = useServices();
	const { canView } = usePermissions();
	const membership = useCurrentSpace();
	const currentDate = useCurrentDate();
	const getTemplate = useGetTemplate();
	const draftForm = useReportDraft({
		patientId: patient.id,
		consultationId,
		evaluationId,
		getInitialSelection: () =>
			getDefaultSelection(items, { consultationId, evaluationId, currentDate, getTemplate }),
	});
	const { selection, setSelection, isRestored, markSaved } = draftForm;
	const createReport = () => ({
		id: createId(),
		...buildReport({ membership, patient, items, selection, getTemplate }),
	});
	const [report, setReport] = useState(() => (evaluationId && !isRestored ? createReport() : null));
	useAttachmentPrefetch(patient.id);

	// The preview closes when a sync hides one of its sections.
	if (report?.sourceSections.every(canView)) {
		return (
			<ReportPreview
				key={report.id}
				report={report}
				consultationId={consultationId}
				onEdit={() => setReport(null)}
				onSaved={markSaved}
			/>
		);
	}
	return (
		<ReportForm
			patientId={patient.id}
			items={items}
			selection={selection}
			notice={<DraftNotice draftForm={draftForm} />}
			onChange={(changes) => setSelection({ ...selection, ...changes })}
			onSubmit={() => setReport(createReport())}
		/>
	);
}
