import { SCORE_DIRECTIONS } from '@curvalis/domain/schemas/templateParts';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { TextField } from '@/components/ui/TextField';
import { formatFormError } from '@/lib/templates/formatTemplate';

const DECIMAL_PLACE_OPTIONS = [0, 1, 2].map((value) => ({ value, label: String(value) }));

/** How a summed total is read. A formula keeps the settings of its original. */
export function TotalFields({ editor: { values, check, setScoring } }) {
	const { t } = useTranslation();
	const { scoring } = values;
	if (scoring.formula) return null;

	return (
		<>
			<ChoiceField
				isSegmented
				label={t('templateForm.scoring.direction')}
				hint={t('templateForm.scoring.directionHint')}
				options={SCORE_DIRECTIONS.map((value) => ({
					value,
					label: t(`templateForm.scoring.directions.${value}`),
				}))}
				value={scoring.scoreDirection}
				onChange={(scoreDirection) => setScoring({ ...scoring, scoreDirection })}
			/>
			{check.definition.decimalPlaces === undefined ? null : (
				<ChoiceField
					isSegmented
					label={t('templateForm.scoring.decimalPlaces')}
					hint={t('templateForm.scoring.decimalPlacesHint')}
					options={DECIMAL_PLACE_OPTIONS}
					value={check.definition.decimalPlaces}
					onChange={(decimalPlaces) => setScoring({ ...scoring, decimalPlaces })}
				/>
			)}
			<TextField
				label={t('templateForm.scoring.unit')}
				placeholder={t('templateForm.scoring.unitPlaceholder')}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="done"
				value={scoring.unit}
				error={formatFormError(check, 'unit')}
				onChange={(unit) => setScoring({ ...scoring, unit })}
			/>
		</>
	);
}
