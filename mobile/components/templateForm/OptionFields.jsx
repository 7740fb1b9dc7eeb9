import { MAX_OPTION_COUNT } from '@curvalis/domain/schemas/templateParts';
import { isRecordItem } from '@curvalis/domain/templates/calculation';
import { appendOption, reversePoints } from '@curvalis/domain/templates/itemEdits';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnswerScaleButton } from '@/components/templateForm/AnswerScaleButton';
import { OptionRow } from '@/components/templateForm/OptionRow';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';

const MIN_OPTION_COUNT = 2;

/** With `isLocked`, the options keep their number and their points. */
export function OptionFields({
	itemState: { entry: item, changeEntry, getError },
	isLocked,
	showsPoints,
}) {
	const { t } = useTranslation();
	const labelInputsRef = useRef([]);
	const { options } = item;
	const canResize = !isLocked && item.type !== 'yesno';
	const setOptions = (newOptions) => changeEntry({ options: newOptions });

	function renderOption(option, index) {
		const replaceOption = (...newOptions) =>
			setOptions([...options.slice(0, index), ...newOptions, ...options.slice(index + 1)]);
		return (
			<OptionRow
				key={index}
				ref={(input) => {
					labelInputsRef.current[index] = input;
				}}
				option={option}
				position={index + 1}
				showsPoints={showsPoints}
				isLabelLocked={isRecordItem(item)}
				arePointsLocked={isLocked}
				labelError={getError(`options.${index}.label`)}
				pointsError={getError(`options.${index}.points`)}
				onChange={replaceOption}
				onNext={options[index + 1] && (() => labelInputsRef.current[index + 1].focus())}
				onRemove={
					canResize && options.length > MIN_OPTION_COUNT ? () => replaceOption() : undefined
				}
			/>
		);
	}

	return (
		<Field
			label={t(showsPoints ? 'templateForm.options.withPoints' : 'templateForm.options.title')}
		>
			{options.map(renderOption)}
			<View className="flex-row flex-wrap gap-x-5">
				{canResize && options.length < MAX_OPTION_COUNT ? (
					<Button
						variant="plain"
						icon="add"
						label={t('templateForm.options.add')}
						onPress={() => setOptions(appendOption(options))}
					/>
				) : null}
				{canResize ? <AnswerScaleButton onSelect={setOptions} /> : null}
				{showsPoints && !isLocked && item.type !== 'multi' ? (
					<Button
						variant="plain"
						icon="swap-vertical"
						label={t('templateForm.options.reverse')}
						onPress={() => setOptions(reversePoints(options))}
					/>
				) : null}
			</View>
		</Field>
	);
}
