import {
	getSelectionErrorCode,
	MAX_REPORT_PHOTO_COUNT,
} from '@curvalis/domain/reports/reportItems';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportItemList } from '@/components/reports/ReportItemList';
import { ReportOptions } from '@/components/reports/ReportOptions';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { useServices } from '@/hooks/useServices';

/** `onChange` receives the changed fields of `selection`. */
export function ReportForm({ patientId, items, selection, notice, onChange, onSubmit }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const patientLabel = usePatientLabel(patientId);
	const [isSubmitted, setIsSubmitted] = useState(false);
	const code = getSelectionErrorCode(items, selection);
	const error = code && { code, textValues: { limit: MAX_REPORT_PHOTO_COUNT } };

	function submitSelection() {
		setIsSubmitted(true);
		if (error) haptics.notifyError();
		else onSubmit();
	}

	return (
		<Screen>
			<ScreenHeader title={t('fields.entities.report')} subtitle={patientLabel} />
			<ErrorNotice error={isSubmitted && error} className="mx-4 mt-2" />
			<ReportItemList
				items={items}
				recordIds={selection.recordIds}
				onChange={(recordIds) => onChange({ recordIds })}
				header={
					<View className="gap-1.5">
						{notice}
						<ReportOptions
							patientId={patientId}
							hasScores={items.evaluation.length > 0}
							selection={selection}
							onChange={onChange}
						/>
					</View>
				}
			/>
			<BottomBar>
				<Button label={t('reports.preview.action')} onPress={submitSelection} className="flex-1" />
			</BottomBar>
		</Screen>
	);
}
