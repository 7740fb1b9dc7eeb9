import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useAttachmentFiles } from '@/hooks/documents/useAttachmentFiles';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/account/useSession';
import { printReport } from '@/lib/reports/printReport';

/** Prints once per `report.id`. Returns `{ pdf: { title, bytes, base64 }, error, retry }`. */
export function useReportPdf(report) {
	const context = {
		services: useServices(),
		attachmentFiles: useAttachmentFiles(),
		practiceName: useCurrentSpace()?.name,
		author: useSession().user,
		getMemberName: useMemberName(),
	};
	const { data, error, refetch } = useQuery({
		queryKey: ['report', report.id],
		async queryFn() {
			const pdf = await printReport(report, context);
			return { ...pdf, base64: fromByteArray(pdf.bytes) };
		},
		staleTime: Infinity,
		// The plaintext leaves memory with its screen.
		gcTime: 0,
	});
	return { pdf: data, error, retry: refetch };
}
