import { Dimensions } from 'react-native';

// react-native-web gives each outermost Text a `dir` attribute, and renders nested ones as spans.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SCALED_TEXT_RULE = `[data-font-scaled] {
	font-size: var(--scaled-font-size) !important;
	line-height: var(--scaled-line-height) !important;
}`;

/** Returns the nearest prop `name` above `element`. The font scaling props never reach the DOM. */
function findProp(element, name) {
	const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
	let fiber = element[fiberKey];
	while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
	return fiber?.memoizedProps[name];
}

function getScaledMetrics(element, fontScale) {
	const maxMultiplier = findProp(element, 'maxFontSizeMultiplier') || Infinity;
	const isScalable = findProp(element, 'allowFontScaling') !== false;
	const multiplier = isScalable ? Math.min(fontScale, maxMultiplier) : 1;
	const { fontSize, lineHeight } = getComputedStyle(element);
	return {
		fontSize: `calc(${fontSize} * ${multiplier})`,
		lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${multiplier})`,
	};
}

function scaleText(styleSheet, fontScale) {
	const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
	styleSheet.disabled = true;
	const metrics = elements.map((element) => getScaledMetrics(element, fontScale));
	styleSheet.disabled = false;
	for (const [index, element] of elements.entries()) {
		element.style.setProperty('--scaled-font-size', metrics[index].fontSize);
		element.style.setProperty('--scaled-line-height', metrics[index].lineHeight);
		element.dataset.fontScaled = '';
	}
}

/**
 * Does in the browser what the system's text size does on a phone: multiplies font sizes and line
 * heights, but no other length, and reports `fontScale` through Dimensions.
 */
export function emulateFontScale(fontScale) {
	function reportFontScale() {
		Dimensions.get('window').fontScale = fontScale;
	}
	reportFontScale();
	Dimensions.addEventListener('change', reportFontScale);

	const styleSheet = new CSSStyleSheet();
	styleSheet.replaceSync(SCALED_TEXT_RULE);
	document.adoptedStyleSheets.push(styleSheet);
	new MutationObserver(() => scaleText(styleSheet, fontScale)).observe(document.body, {
		subtree: true,
		childList: true,
		attributeFilter: ['class'],
	});
}
