import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PdfViewer } from '@/components/pdf/PdfViewer';
import { ReportActionBar } from '@/components/reports/ReportActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { useReportPdf } from '@/hooks/reports/useReportPdf';
import { getErrorMessage } from '@/lib/errorMessages';

function PreviewBody({ report, onEdit, ...actionProps }) {
	const { t } = useTranslation();
	const { pdf, error, retry } = useReportPdf(report);

	if (pdf) {
		return (
			<>
				<PdfViewer base64={pdf.base64} />
				<ReportActionBar report={report} pdf={pdf} {...actionProps} />
			</>
		);
	}
	if (error) {
		return (
			<ScrollBody>
				<EmptyState
					icon="alert-circle-outline"
					tone="warning"
					title={t('reports.preview.failed')}
					message={getErrorMessage(error)}
					actionLabel={t('reports.preview.changeItems')}
					onAction={onEdit}
				>
					<Button variant="plain" label={t('common.retry')} onPress={() => retry()} />
				</EmptyState>
			</ScrollBody>
		);
	}
	return (
		<View className="flex-1 items-center justify-center gap-3 bg-card">
			<Spinner size="large" />
			<Text variant="secondary">{t('reports.preview.creating')}</Text>
		</View>
	);
}

/** Prints `report` and shows its pages. */
export function ReportPreview({ report, consultationId, onEdit, onSaved }) {
	const { t } = useTranslation();
	const patientLabel = usePatientLabel(report.patient.id);
	return (
		<Screen>
			<ScreenHeader
				title={t('fields.entities.report')}
				subtitle={patientLabel}
				action={
					<Button variant="plain" label={t('common.edit')} onPress={onEdit} className="mr-2" />
				}
			/>
			<View className="mt-2 flex-1">
				<PreviewBody
					report={report}
					consultationId={consultationId}
					onEdit={onEdit}
					onSaved={onSaved}
				/>
			</View>
		</Screen>
	);
}
