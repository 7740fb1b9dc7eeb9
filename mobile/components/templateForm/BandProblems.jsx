import { Notice } from '@/components/ui/Notice';
import { formatBandProblem } from '@/lib/templates/formatTemplate';

/** Pressing a gap passes it to `onFillGap`. The parent sets the spacing. */
export function BandProblems({ problems, onFillGap }) {
	return problems.map((problem, index) => (
		<Notice
			key={index}
			tone="destructive"
			icon="alert-circle"
			title={formatBandProblem(problem)}
			onPress={onFillGap && problem.code === 'gap' ? () => onFillGap(problem) : undefined}
		/>
	));
}
