// A save waits for the ingredients, so this is only just above the server's timeout for RxNav.
const INGREDIENTS_TIMEOUT_MS = 6000;

/** Returns `{ rxcui, name }` for each suggestion. A name without `rxcui` only completes `text`. */
export async function fetchDrugSuggestions(api, text) {
	const response = await api.get('/drugs/suggestions', { params: { text } });
	return response.data.suggestions;
}

export async function fetchDrugIngredients(api, rxcui) {
	const options = { params: { rxcui }, timeout: INGREDIENTS_TIMEOUT_MS };
	const response = await api.get('/drugs/ingredients', options);
	return response.data.ingredients;
}
