// Far above RxNorm's own identifiers, so that an invented one never names a real drug.
const FIRST_INVENTED_RXCUI = 90_000_000;

/** A name in RxNorm's style, its ingredients and, where tests need it, its real rxcui. */
const PRODUCT_ROWS = [
	['acetaminophen 500 MG Oral Tablet', ['acetaminophen']],
	['acetaminophen 500 MG Oral Tablet [Tylenol]', ['acetaminophen']],
	['acetaminophen 300 MG / codeine phosphate 30 MG Oral Tablet', ['acetaminophen', 'codeine']],
	['amlodipine 5 MG Oral Tablet', ['amlodipine']],
	['amlodipine 10 MG Oral Tablet', ['amlodipine']],
	['amoxicillin 250 MG Oral Capsule', ['amoxicillin']],
	['amoxicillin 500 MG Oral Capsule', ['amoxicillin'], '308191'],
	['amoxicillin 50 MG/ML Oral Suspension [Amoxil]', ['amoxicillin']],
	[
		'amoxicillin 875 MG / clavulanate 125 MG Oral Tablet [Augmentin]',
		['amoxicillin', 'clavulanate'],
	],
	['apixaban 5 MG Oral Tablet [Eliquis]', ['apixaban']],
	['aspirin 81 MG Chewable Tablet', ['aspirin']],
	['atorvastatin 20 MG Oral Tablet', ['atorvastatin']],
	['atorvastatin 40 MG Oral Tablet', ['atorvastatin']],
	['azithromycin 250 MG Oral Tablet', ['azithromycin']],
	['bisoprolol fumarate 5 MG Oral Tablet', ['bisoprolol']],
	['cephalexin 500 MG Oral Capsule', ['cephalexin']],
	['ciprofloxacin 500 MG Oral Tablet', ['ciprofloxacin']],
	['doxycycline hyclate 100 MG Oral Capsule', ['doxycycline']],
	['furosemide 40 MG Oral Tablet', ['furosemide']],
	['ibuprofen 400 MG Oral Tablet', ['ibuprofen']],
	['ibuprofen 200 MG Oral Tablet [Advil]', ['ibuprofen']],
	['levothyroxine sodium 0.05 MG Oral Tablet', ['levothyroxine']],
	['24 HR metformin hydrochloride 500 MG Extended Release Oral Tablet', ['metformin']],
	['metformin hydrochloride 1000 MG Oral Tablet', ['metformin']],
	['metformin hydrochloride 500 MG Oral Tablet', ['metformin']],
	['metformin hydrochloride 500 MG Oral Tablet [Glucophage]', ['metformin']],
	[
		'metformin hydrochloride 500 MG / sitagliptin 50 MG Oral Tablet [Janumet]',
		['metformin', 'sitagliptin'],
	],
	['naproxen 500 MG Oral Tablet', ['naproxen']],
	['omeprazole 20 MG Delayed Release Oral Capsule', ['omeprazole']],
	['prednisone 20 MG Oral Tablet', ['prednisone']],
	['ramipril 5 MG Oral Capsule', ['ramipril']],
	['sertraline 50 MG Oral Tablet', ['sertraline']],
	['sertraline 100 MG Oral Tablet', ['sertraline']],
	[
		'sulfamethoxazole 800 MG / trimethoprim 160 MG Oral Tablet [Bactrim]',
		['sulfamethoxazole', 'trimethoprim'],
	],
	['tramadol hydrochloride 50 MG Oral Tablet', ['tramadol']],
];

export const PRODUCTS = PRODUCT_ROWS.map(([name, ingredients, rxcui], index) => ({
	rxcui: rxcui ?? String(FIRST_INVENTED_RXCUI + index),
	name,
	ingredients,
}));
