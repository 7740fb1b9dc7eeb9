import { MAX_REPORT_MESSAGE_LENGTH } from '@curvalis/domain/reports/reportItems';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupedCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { formatPatientName } from '@/lib/patients/formatPatient';

export function ReportOptions({ patientId, hasScores, selection, onChange }) {
	const { t } = useTranslation();
	const { canView, canViewAllergies } = usePermissions();
	const switchFields = [
		canView('identity') && 'includesIdentity',
		canViewAllergies && 'includesAllergies',
		hasScores && 'includesAnswers',
	].filter(Boolean);
	const hasIdentity = canView('identity') && selection.includesIdentity;
	const pseudonym = formatPatientName({ id: patientId });

	return (
		<View className="gap-2.5 pt-1">
			<TextField
				label={t('reports.options.message')}
				placeholder={t('reports.options.messagePlaceholder')}
				value={selection.message}
				onChange={(message) => onChange({ message })}
				maxLength={MAX_REPORT_MESSAGE_LENGTH}
				multiline
				scrollEnabled={false}
				inputClassName="min-h-16"
			/>
			<Section footnote={hasIdentity ? null : t('reports.options.pseudonymNote', { pseudonym })}>
				<GroupedCard>
					{switchFields.map((field) => (
						<SwitchRow
							key={field}
							title={t(`reports.options.${field}`)}
							value={selection[field]}
							onChange={(value) => onChange({ [field]: value })}
						/>
					))}
				</GroupedCard>
			</Section>
		</View>
	);
}
