import { createSpaceDeletionSchema } from '../space.js';

test.each([
	['Cabinet d’Hélène', true],
	[" cabinet d'helene ", true],
	['Cabinet', false],
	['', false],
])('typing %j to delete "Cabinet d’Hélène" is accepted: %s', (name, expected) => {
	const result = createSpaceDeletionSchema('Cabinet d’Hélène').safeParse({ name });

	expect(result.success).toBe(expected);
});
