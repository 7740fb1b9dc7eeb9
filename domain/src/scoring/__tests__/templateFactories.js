function buildOptions(pointsList) {
	return pointsList.map((points, index) => ({ label: `Option ${index}`, points }));
}

export function buildChoiceItem(key, pointsList, overrides) {
	return {
		key,
		label: key,
		type: 'single',
		required: true,
		options: buildOptions(pointsList),
		...overrides,
	};
}

export function buildNumberItem(key, overrides) {
	return { key, label: key, type: 'number', required: true, min: 0, max: 100, ...overrides };
}

export function buildTextItem(key, overrides) {
	return { key, label: key, type: 'text', required: false, ...overrides };
}

export function buildBand(from, to, overrides) {
	return { from, to, label: `${from} to ${to}`, priority: 'none', ...overrides };
}

export function buildSubscale(key, formula, overrides) {
	return { key, label: key, formula, bands: [], ...overrides };
}

export function buildTemplate(overrides) {
	return {
		id: 'example',
		version: 1,
		title: 'Example',
		specialty: 'pain',
		recommended: false,
		isCheckIn: false,
		items: [buildChoiceItem('q1', [0, 1, 2, 3]), buildChoiceItem('q2', [0, 1, 2, 3])],
		bands: [],
		...overrides,
	};
}
