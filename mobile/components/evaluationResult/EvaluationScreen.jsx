import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldConflicts } from '@/components/conflicts/ConflictMarks';
import { EvaluationMenu } from '@/components/evaluationResult/EvaluationMenu';
import { EvaluationResult } from '@/components/evaluationResult/EvaluationResult';
import { StoredResult } from '@/components/evaluationResult/StoredResult';
import { AlertNotices } from '@/components/evaluations/AlertNotices';
import { MissingEvaluation } from '@/components/evaluations/MissingEvaluation';
import { RecordHeading } from '@/components/records/RecordHeading';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRecord } from '@/hooks/records/useRecord';
import { useRefresh } from '@/hooks/records/useRefresh';
import { useRepeatEvaluation } from '@/hooks/evaluations/useRepeatEvaluation';
import { useTemplate } from '@/hooks/scores/useTemplate';
import { formatFullDateTime } from '@/lib/formatDate';
import { formatEvaluationTitle } from '@/lib/evaluations/formatSeries';
import { navigateBack } from '@/lib/navigateBack';

function ResultActionBar({ evaluation }) {
	const { t } = useTranslation();
	const repeatEvaluation = useRepeatEvaluation(evaluation);
	if (!repeatEvaluation) return null;
	return (
		<BottomBar>
			<Button
				variant="secondary"
				icon="repeat"
				label={t('charts.repeat')}
				onPress={repeatEvaluation}
				className="flex-1"
			/>
			<Button label={t('common.done')} onPress={navigateBack} className="flex-1" />
		</BottomBar>
	);
}

function LoadedEvaluation({ evaluation, patient }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	const refreshProps = useRefresh();
	const { templateId, templateVersion, date, authorId, alerts } = evaluation;
	const template = useTemplate(templateId, templateVersion);
	const title = formatEvaluationTitle(evaluation, template);

	function openReport() {
		const params = { patientId: patient.id, evaluationId: evaluation.id };
		router.navigate({ pathname: '/report', params });
	}

	return (
		<Screen>
			<ScreenHeader
				action={
					<View className="flex-row items-center gap-2">
						<Button
							variant="plain"
							icon="document-text-outline"
							label={t('fields.entities.report')}
							onPress={openReport}
							className="gap-1"
						/>
						<EvaluationMenu evaluation={evaluation} title={title} hasTemplate={Boolean(template)} />
					</View>
				}
			/>
			<View className="px-4 pb-2">
				<RecordHeading title={title} patientId={patient.id} titleClassName="text-2xl" />
				<Text variant="secondary">
					{`${formatFullDateTime(date)} · ${getMemberName(authorId)}`}
					{template?.familyId
						? ` · ${t('templates.version', { version: template.version })}`
						: null}
				</Text>
			</View>
			<ScrollBody {...refreshProps} className="pt-1">
				<AlertNotices alerts={alerts} />
				<FieldConflicts record={evaluation} />
				{template ? (
					<EvaluationResult evaluation={evaluation} template={template} />
				) : (
					<StoredResult evaluation={evaluation} />
				)}
			</ScrollBody>
			<ResultActionBar evaluation={evaluation} />
		</Screen>
	);
}

/** The result of one evaluation. */
export function EvaluationScreen({ evaluationId }) {
	const { canView } = usePermissions();
	const evaluation = useRecord('evaluation', evaluationId);
	const patient = useRecord('patient', evaluation?.patientId);

	if (!canView('evaluations') || !evaluation || !patient) {
		return (
			<Screen>
				<ScreenHeader />
				<MissingEvaluation />
			</Screen>
		);
	}
	return <LoadedEvaluation key={evaluationId} evaluation={evaluation} patient={patient} />;
}
