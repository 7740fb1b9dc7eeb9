import { CROSS_REACTIONS } from './data/drugTable.js';
import { getClass, getLineage, isKindOf } from './substances.js';

function listClasses(substance) {
	return getLineage(substance).map(getClass).filter(Boolean);
}

function matchIngredient(allergen, substance) {
	return allergen === substance && !getClass(allergen) ? { reason: 'ingredient' } : null;
}

function matchRecordedClass(allergen, substance) {
	if (!isKindOf(substance, allergen)) return null;
	const lowRiskClass = listClasses(substance).find(
		({ isLowRisk, classes }) => isLowRisk && classes.includes(allergen),
	);
	return lowRiskClass
		? { reason: 'lowRiskClass', memberLabel: lowRiskClass.memberLabel }
		: { reason: 'class', memberLabel: getClass(allergen).memberLabel };
}

function matchSharedClass(allergen, substance) {
	// A drug that is named only by its class may be the allergen itself.
	const sharedClass = listClasses(substance).find(
		({ name, isCrossReactive }) =>
			(isCrossReactive || name === substance) && isKindOf(allergen, name),
	);
	return sharedClass && { reason: 'sharedClass', memberLabel: sharedClass.memberLabel, allergen };
}

function matchCrossReaction(allergen, substance) {
	for (const { basis, members } of CROSS_REACTIONS) {
		const drugMember = members.find((member) => isKindOf(substance, member));
		if (!drugMember) continue;
		// A recorded class stands for each of its members: "penicillin" may have been ampicillin.
		const allergenMember = members.find(
			(member) =>
				member !== drugMember && (isKindOf(allergen, member) || isKindOf(member, allergen)),
		);
		if (allergenMember) return { reason: 'crossReaction', basis, allergen: allergenMember };
	}
	return null;
}

const MATCHERS = [matchIngredient, matchRecordedClass, matchSharedClass, matchCrossReaction];

/** Returns the closest relation between any of `allergens` and any of `substances`, or null. */
export function findRelation(allergens, substances) {
	for (const match of MATCHERS) {
		for (const substance of substances) {
			const relation = allergens.map((allergen) => match(allergen, substance)).find(Boolean);
			if (relation) return { ...relation, ingredient: getClass(substance) ? null : substance };
		}
	}
	return null;
}
