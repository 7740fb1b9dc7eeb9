import { formatAnswer } from '../scoring/formatAnswer.js';
import { readAnswer } from '../scoring/readAnswer.js';
import { listScales } from '../scoring/scales.js';
import { getScoreChange } from './getScoreChange.js';
import { listScores } from './listScores.js';

// Here `earlier` and `later` are each `{ template, answers }`, possibly of different template versions.

/** Returns `[earlierEntry, laterEntry]` per key, in the later order; a missing entry is undefined. */
function pairByKey(earlierEntries, laterEntries) {
	const keys = new Set([...laterEntries, ...earlierEntries].map((entry) => entry.key));
	return [...keys].map((key) =>
		[earlierEntries, laterEntries].map((entries) => entries.find((entry) => entry.key === key)),
	);
}

function listAnswers({ template, answers }) {
	// A formula can reverse an item, so only a plain sum says whether more points are worse.
	const isPlainSum = listScales(template).every((scale) => !scale.formula);
	return template.items.map((item) => ({
		key: item.key,
		item,
		text: formatAnswer(item, answers[item.key]),
		value:
			item.type === 'number' || item.isScored !== false ? readAnswer(item, answers).value : null,
		scoreDirection: isPlainSum && item.isScored !== false ? template.scoreDirection : 'neutral',
	}));
}

/**
 * Returns `{ scores, answers }`, with one row per scale and one per item of either template.
 * A row's `change` is null across template versions, whose points may not be comparable.
 */
export function compareEvaluations(earlier, later) {
	const isSameVersion = earlier.template === later.template;
	const getChange = (...values) => (isSameVersion ? getScoreChange(...values) : null);

	const scores = pairByKey(listScores(earlier), listScores(later)).map(([before, after]) => {
		const { scale } = after ?? before;
		return {
			scale,
			before,
			after,
			change: getChange(before?.total, after?.total, scale.scoreDirection),
		};
	});
	const answers = pairByKey(listAnswers(earlier), listAnswers(later)).map(([before, after]) => {
		const { item, scoreDirection } = after ?? before;
		return {
			item,
			before,
			after,
			isChanged: before?.text !== after?.text,
			change: getChange(before?.value, after?.value, scoreDirection),
		};
	});
	return { isSameVersion, scores, answers };
}
