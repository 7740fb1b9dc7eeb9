import fc from 'fast-check';

import { findBandProblems } from '../../scoring/findBandProblems.js';
import { getScoreLimits } from '../../scoring/getScoreRange.js';
import { parseExpression } from '../../scoring/parseExpression.js';
import { hasTotal, listScales, listSummedItems } from '../../scoring/scales.js';
import { scoreEvaluation } from '../../scoring/scoreEvaluation.js';
import { SHARED_ITEM_UNITS } from '../sharedItems.js';

const SAMPLE_COUNT = 60;

function listExpressionKeys(expressions) {
	return expressions.filter(Boolean).flatMap((expression) => parseExpression(expression).keys);
}

/** Returns the keys that contribute to the total or to a subscale. */
function listScoredKeys(template) {
	const formulas = [...(template.variables ?? []), ...listScales(template)].map(
		({ formula }) => formula,
	);
	const summedItems = hasTotal(template) && !template.formula ? listSummedItems(template) : [];
	return [...listExpressionKeys(formulas), ...summedItems.map(({ key }) => key)];
}

function findMetadataViolations(template) {
	const isForm = listScales(template).length === 0;
	const instrumentFields = isForm ? [] : ['abbreviation', 'population', 'citation', 'sources'];
	return ['description', 'keywords', ...instrumentFields]
		.filter((field) => !template[field]?.length)
		.map((field) => `${field} is missing`);
}

function findScaleViolations(scale) {
	const violations = [];
	if (!scale.scoreDirection) violations.push('scoreDirection is missing');
	if (scale.formula && scale.decimalPlaces === undefined)
		violations.push('a formula needs decimalPlaces');
	if (scale.bands.some((band) => band.condition && !band.conditionLabel)) {
		violations.push('a band with a condition needs a conditionLabel');
	}
	return violations.map((violation) => `${scale.key ?? 'total'}: ${violation}`);
}

function isStandardSexItem({ type, options }) {
	return (
		type === 'single' &&
		options.map(({ label, points }) => `${label} ${points}`).join() === 'Female 0,Male 1'
	);
}

function findItemViolations(template) {
	const scales = listScales(template);
	const scoredKeys = listScoredKeys(template);
	return template.items.flatMap((item) => {
		const violations = [];
		const sharedUnit = SHARED_ITEM_UNITS[item.key];
		if (sharedUnit && (item.type !== 'number' || item.unit !== sharedUnit)) {
			violations.push(`a shared key must be a number in ${sharedUnit}`);
		}
		if (item.key === 'sex' && !isStandardSexItem(item)) {
			violations.push('options must be Female (0 points), then Male (1 point)');
		}
		if (item.type === 'number' && !(Number.isFinite(item.min) && Number.isFinite(item.max))) {
			violations.push('min and max are required');
		}
		if (scoredKeys.includes(item.key)) {
			if (!item.required) violations.push('a scored item must be required');
		} else if (scales.length > 0 && item.type !== 'text' && item.isScored !== false) {
			violations.push('no formula names it, so it needs isScored false');
		}
		return violations.map((violation) => `item ${item.key}: ${violation}`);
	});
}

function createAnswerArbitrary(item) {
	const optionIndexes = item.options?.map((_option, index) => index);
	switch (item.type) {
		case 'single':
			return fc.constantFrom(...optionIndexes);
		case 'multi':
			return fc.subarray(optionIndexes, { minLength: 1 });
		case 'yesno':
			return fc.boolean();
		case 'number':
			return fc
				.integer({ min: 0, max: 1000 })
				.map((step) => item.min + ((item.max - item.min) * step) / 1000)
				.map((value) => (item.isInteger ? Math.round(value) : value));
		default:
			return fc.constant('text');
	}
}

/** Finds a wrong declared range, and band conditions that leave some patients out. */
function findSampleViolations(template) {
	const arbitraries = Object.fromEntries(
		template.items.map((item) => [item.key, createAnswerArbitrary(item)]),
	);
	const samples = fc
		.sample(fc.record(arbitraries), { numRuns: SAMPLE_COUNT, seed: 1 })
		.map((answers) => ({ answers, result: scoreEvaluation(template, answers) }))
		.filter(({ result }) => result.errors.length === 0);

	return listScales(template).flatMap(({ key, bands }) => {
		const { min, max } = getScoreLimits(template, key);
		const failedSample = samples.find(({ result }) => {
			const { total, band } = result.subscales.find((subscale) => subscale.key === key) ?? result;
			return total !== null && (total < min || total > max || (bands.length > 0 && !band));
		});
		return failedSample
			? [
					`${key ?? 'total'}: out of range or in no band for ${JSON.stringify(failedSample.answers)}`,
				]
			: [];
	});
}

/** Returns a message for each rule of the built-in catalogue that `template` breaks. */
export function findRuleViolations(template) {
	return [
		...findMetadataViolations(template),
		...listScales(template).flatMap(findScaleViolations),
		...findItemViolations(template),
		...findBandProblems(template).map((problem) => `bands: ${JSON.stringify(problem)}`),
		...findSampleViolations(template),
	];
}
