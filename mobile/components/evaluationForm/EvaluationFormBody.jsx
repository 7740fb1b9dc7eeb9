import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '@/components/answers/ItemList';
import { LiveResultBar } from '@/components/answers/LiveResultBar';
import { LiveSubscales } from '@/components/answers/LiveSubscales';
import { DetailFields } from '@/components/evaluationForm/DetailFields';
import { SideField } from '@/components/evaluationForm/SideField';
import { DraftNotice } from '@/components/sync/DraftNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { openScoreAbout } from '@/lib/evaluations/evaluationNavigation';
import { formatPrefillNotes } from '@/lib/evaluations/formatPrefillNotes';

/**
 * `ref.validate()` highlights the errors, scrolls to the first and returns whether there is none.
 */
export function EvaluationFormBody({
	ref,
	target,
	form,
	patient,
	onChoosePatient,
	onStartCheckIn,
}) {
	const { t } = useTranslation();
	const sideFieldRef = useRef(null);
	const itemListRef = useRef(null);
	const { template, evaluation } = target;
	const { answerState } = form;
	const { answeredCount, itemCount } = answerState.result;

	useImperativeHandle(ref, () => ({
		validate() {
			const firstError = answerState.validate();
			if (form.isSideMissing) sideFieldRef.current.focus();
			else if (firstError?.itemKey) itemListRef.current.scrollToItem(firstError.itemKey);
			return !form.isSideMissing && firstError === null;
		},
	}));

	return (
		<>
			<ProgressBar label={t('evaluations.live.progress')} progress={answeredCount / itemCount} />
			<ScrollBody>
				<DraftNotice draftForm={form} />
				{evaluation?.reviewedAt ? (
					<Notice tone="neutral" title={t('evaluations.form.clearsReview')} />
				) : null}
				<DetailFields
					patient={patient}
					day={form.details.day}
					onChangeDay={(day) => form.changeDetails({ day })}
					onChoosePatient={onChoosePatient}
					onStartCheckIn={onStartCheckIn}
				/>
				{template.hasLaterality ? (
					<SideField
						ref={sideFieldRef}
						side={form.details.side}
						hasError={form.isSideMissing && answerState.isValidated}
						onChange={(side) => form.changeDetails({ side })}
					/>
				) : null}
				<ItemList
					ref={itemListRef}
					template={template}
					answerState={answerState}
					notes={formatPrefillNotes(target, form)}
				/>
				<LiveSubscales answerState={answerState} />
				{template.id ? (
					<Button
						variant="plain"
						icon="information-circle-outline"
						label={t('scores.about.title')}
						onPress={() => openScoreAbout(template)}
						className="mt-1.5"
					/>
				) : null}
			</ScrollBody>
			<LiveResultBar
				template={template}
				answerState={answerState}
				previousTotal={form.previousEvaluation?.total}
			/>
		</>
	);
}
