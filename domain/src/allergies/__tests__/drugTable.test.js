import { checkAllergies } from '../checkAllergies.js';
import { CLASSES, COMBINATIONS, CROSS_REACTIONS, INGREDIENTS } from '../data/drugTable.js';
import { getDrugIndex } from '../drugIndex.js';
import { parseAllergy } from '../parseAllergy.js';
import { parseDrug } from '../parseDrug.js';

const CLASS_NAMES = CLASSES.map(({ name }) => name);
const SUBSTANCE_NAMES = [...INGREDIENTS.map(({ name }) => name), ...CLASS_NAMES];

const PRODUCTS = [
	...INGREDIENTS.map(({ name, synonyms = [], brands = [] }) => ({
		names: [name, ...synonyms, ...brands],
		ingredients: [name],
	})),
	...COMBINATIONS,
];

test('no two substances have the same name', () => {
	expect(new Set(SUBSTANCE_NAMES).size).toBe(SUBSTANCE_NAMES.length);
});

test('every class that an entry belongs to exists', () => {
	const classNames = [...INGREDIENTS, ...CLASSES].flatMap(({ classes = [] }) => classes);

	expect(classNames.filter((name) => !CLASS_NAMES.includes(name))).toEqual([]);
});

test('every member of a combination or a cross-reaction exists', () => {
	const memberNames = [
		...COMBINATIONS.flatMap(({ ingredients }) => ingredients),
		...CROSS_REACTIONS.flatMap(({ members }) => members),
	];

	expect(memberNames.filter((name) => !SUBSTANCE_NAMES.includes(name))).toEqual([]);
});

test('every drug name is read as exactly its own ingredients', () => {
	const misreadNames = PRODUCTS.flatMap(({ names, ingredients }) =>
		names.filter((name) => parseDrug(name).substances.join() !== ingredients.join()),
	);

	expect(misreadNames).toEqual([]);
});

test('every class name in an allergy is read as that class', () => {
	const misreadNames = CLASSES.flatMap(({ name, synonyms = [], vagueNames = [] }) =>
		[name, ...synonyms, ...vagueNames].filter(
			(text) => !parseAllergy(text).allergens.includes(name),
		),
	);

	expect(misreadNames).toEqual([]);
});

test('no common word is read as a drug name', () => {
	const { substancesByKey, ignoredKeys, qualifierKeys } = getDrugIndex();

	expect([...ignoredKeys, ...qualifierKeys].filter((key) => substancesByKey.has(key))).toEqual([]);
});

test('every ingredient warns of an allergy to itself, with a remark and a dose', () => {
	const missedIngredients = INGREDIENTS.filter(({ name }) => {
		const allergies = [`${name} (rash)`];
		return checkAllergies({ allergies, drugName: `${name} 2 mg tablet` }).warnings.length === 0;
	});

	expect(missedIngredients).toEqual([]);
});
