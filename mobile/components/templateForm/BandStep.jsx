import { BAND_PRIORITIES } from '@curvalis/domain/schemas/templateParts';
import { useTranslation } from 'react-i18next';
import { BandProblems } from '@/components/templateForm/BandProblems';
import { LimitFields } from '@/components/templateForm/LimitFields';
import { StepLayout } from '@/components/templateForm/StepLayout';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useTemplateEntry } from '@/hooks/templates/useTemplateEntry';
import { formatTotalRange } from '@/lib/templates/formatTemplate';

export function BandStep({ editor, index, newEntry, onClose }) {
	const { t } = useTranslation();
	const { values, check, setBands } = editor;
	const bandState = useTemplateEntry({
		editor,
		field: 'bands',
		setEntries: setBands,
		index,
		newEntry,
	});
	const { entry: band, changeEntry, getError } = bandState;
	const otherBands = values.bands.filter((other) => other !== band);
	// A condition without any band would go unchecked, and its patients would get no band.
	const canDelete =
		!band.condition || otherBands.some(({ condition }) => condition === band.condition);

	function deleteBand() {
		onClose();
		setBands(otherBands);
	}

	return (
		<StepLayout
			title={[t('templateForm.bands.title'), band.conditionLabel].filter(Boolean).join(' · ')}
			backLabel={t('templateForm.tabs.scoring')}
			hasErrors={bandState.hasErrors}
			onBack={onClose}
			onDone={() => bandState.submitEntry(onClose)}
		>
			<TextField
				autoFocus={Boolean(newEntry)}
				label={t('templateForm.bands.label')}
				placeholder={t('templateForm.bands.labelPlaceholder')}
				returnKeyType="done"
				value={band.label}
				error={getError('label')}
				onChange={(label) => changeEntry({ label })}
			/>
			<LimitFields entryState={bandState} fields={['from', 'to']} />
			{check.limits ? (
				<Text variant="secondary" className="-mt-1 px-0.5">
					{t('templateForm.bands.limitsHint', { range: formatTotalRange(check.definition) })}
				</Text>
			) : null}
			<BandProblems problems={check.bandProblems.filter(({ code }) => code !== 'gap')} />
			<ChoiceField
				isSegmented
				label={t('templateForm.bands.priority')}
				hint={t('templateForm.bands.priorityHint')}
				options={BAND_PRIORITIES.map((value) => ({
					value,
					label: t(`templateForm.bands.priorities.${value}`),
				}))}
				value={band.priority}
				onChange={(priority) => changeEntry({ priority })}
			/>
			<TextField
				multiline
				label={t('templateForm.bands.description')}
				placeholder={t('templateForm.bands.descriptionPlaceholder')}
				value={band.description}
				error={getError('description')}
				onChange={(description) => changeEntry({ description })}
				inputClassName="min-h-20"
			/>
			{canDelete && !newEntry ? (
				<Button
					variant="destructive"
					icon="trash-outline"
					label={t('templateForm.bands.delete')}
					onPress={deleteBand}
					className="mt-1.5"
				/>
			) : null}
		</StepLayout>
	);
}
