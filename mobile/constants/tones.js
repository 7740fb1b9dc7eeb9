/** Palette colour and classes of each `tone` prop value. Tailwind needs whole class names. */
export const TONES = {
	neutral: { color: 'muted-foreground', text: 'text-foreground', surface: 'bg-border' },
	tint: { color: 'tint', text: 'text-tint', surface: 'bg-tint-surface' },
	success: { color: 'success', text: 'text-success', surface: 'bg-success-surface' },
	warning: { color: 'warning', text: 'text-warning', surface: 'bg-warning-surface' },
	destructive: {
		color: 'destructive',
		text: 'text-destructive',
		surface: 'bg-destructive-surface',
	},
};

export const FILLED_TONE = {
	color: 'primary-foreground',
	text: 'text-primary-foreground',
	surface: 'bg-primary',
};

/** Tone of a band's or a patient's `priority`. */
export const PRIORITY_TONES = { none: 'success', low: 'warning', high: 'destructive' };

/** Tone of each result of `getAllergyStatus`. */
export const ALLERGY_TONES = {
	listed: 'destructive',
	noneKnown: 'success',
	notRecorded: 'warning',
	hidden: 'neutral',
};

export const PRIORITY_FILL_CLASSES = {
	none: 'bg-success',
	low: 'bg-warning',
	high: 'bg-destructive',
};
