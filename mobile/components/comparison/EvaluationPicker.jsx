import { useState } from 'react';
import { View } from 'react-native';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { GroupedCard } from '@/components/ui/Card';
import { PickerField } from '@/components/ui/PickerField';
import { RadioRow } from '@/components/ui/RadioRow';
import { formatDistinctDate } from '@/lib/evaluations/formatSeries';

/** Selects one of `evaluations` other than `excludedEvaluation`. */
export function EvaluationPicker({ label, evaluations, excludedEvaluation, value, onChange }) {
	const [isOpen, setIsOpen] = useState(false);
	const options = evaluations.filter((evaluation) => evaluation !== excludedEvaluation).reverse();

	function selectEvaluation(evaluation) {
		setIsOpen(false);
		onChange(evaluation);
	}

	return (
		<View className="flex-1">
			<PickerField
				label={label}
				valueLabel={formatDistinctDate(value, evaluations)}
				onPress={() => setIsOpen(true)}
			/>
			<BottomDialog title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<GroupedCard role="radiogroup">
					{options.map((evaluation) => (
						<RadioRow
							key={evaluation.id}
							title={formatDistinctDate(evaluation, evaluations)}
							value={evaluation.bandLabel}
							isSelected={evaluation === value}
							onPress={() => selectEvaluation(evaluation)}
						/>
					))}
				</GroupedCard>
			</BottomDialog>
		</View>
	);
}
