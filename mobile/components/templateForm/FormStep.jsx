import { View } from 'react-native';
import { EvaluationForm } from '@/components/evaluationForm/EvaluationForm';
import { BandStep } from '@/components/templateForm/BandStep';
import { ItemStep } from '@/components/templateForm/ItemStep';
import { useBackButton } from '@/hooks/ui/useBackButton';

function PreviewStep({ template, onClose }) {
	return <EvaluationForm template={template} onClosePreview={onClose} />;
}

const STEP_COMPONENTS = { item: ItemStep, band: BandStep, preview: PreviewStep };

/**
 * Covers the builder with the step `name`. The builder stays mounted, and keeps its scroll offset.
 */
export function FormStep({ name, ...props }) {
	const Step = STEP_COMPONENTS[name];
	const closeStep = () => props.onOpenStep(null);
	useBackButton(closeStep);
	return (
		<View className="absolute inset-0">
			<Step key={props.index} {...props} onClose={closeStep} />
		</View>
	);
}
