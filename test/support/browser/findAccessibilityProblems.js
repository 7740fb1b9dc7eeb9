import axe from 'axe-core';

const REPORTED_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
	...['button', 'link', 'tab', 'radio', 'checkbox'].map((role) => `[role="${role}"]`),
	// The target of a switch is its whole SwitchRow.
	'input:not([role="switch"])',
	'textarea',
].join(', ');

const AXE_OPTIONS = {
	resultTypes: ['violations'],
	rules: {
		// A rule for Safari. Native scroll views scroll from a keyboard without a focusable child.
		'scrollable-region-focusable': { enabled: false },
	},
};

async function findAxeViolations(page) {
	if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
	const violations = await page.evaluate(async (options) => {
		const results = await globalThis.axe.run({ ...options, elementRef: true });
		return results.violations.flatMap(({ id, nodes }) =>
			nodes.map(({ element, impact, failureSummary }) => ({
				rule: id,
				impact,
				name: element.ariaLabel ?? element.textContent,
				detail: failureSummary.split('\n')[1].trim(),
			})),
		);
	}, AXE_OPTIONS);
	return violations.filter(({ impact }) => REPORTED_IMPACTS.includes(impact));
}

async function findSmallTargets(page) {
	const targets = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
		elements
			.filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
			.map((element) => ({
				name: element.ariaLabel ?? element.textContent,
				width: element.offsetWidth,
				height: element.offsetHeight,
			})),
	);
	return targets
		.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
		.map(({ name, width, height }) => ({
			rule: 'target-size',
			name,
			detail: `${width} × ${height} is smaller than ${MIN_TARGET_SIZE} points`,
		}));
}

/** Returns one line for each serious or critical axe finding and each small touch target. */
export async function findAccessibilityProblems(page) {
	const problems = [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
	return problems.map(({ rule, name, detail }) => `${rule}: "${name.slice(0, 60)}": ${detail}`);
}
