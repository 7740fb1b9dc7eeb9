import { buildTemplate } from './factories.js';

const buildOptions = (...labels) => labels.map((label, points) => ({ label, points }));

/** Returns a check-in template with one item of each type. */
export function buildAllTypesTemplate() {
	return buildTemplate({
		title: 'Knee review',
		isCheckIn: true,
		bands: [],
		items: [
			{
				key: 'stairs',
				label: 'How hard is it to go down stairs?',
				type: 'single',
				required: true,
				options: buildOptions('Not hard', 'A little hard', 'Very hard'),
			},
			{
				key: 'symptoms',
				label: 'Which of these have you noticed?',
				type: 'multi',
				required: false,
				options: buildOptions('Clicking', 'Swelling', 'Locking'),
			},
			{
				key: 'fall',
				label: 'Have you fallen since your last visit?',
				type: 'yesno',
				required: true,
				options: buildOptions('No', 'Yes'),
			},
			{
				key: 'walking',
				label: 'For how long can you walk?',
				type: 'number',
				required: true,
				isScored: false,
				min: 0,
				max: 120,
				unit: 'minutes',
			},
			{ key: 'comment', label: 'Is there anything else?', type: 'text', required: false },
		],
	});
}
