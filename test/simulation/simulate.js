// Usage: npm run simulate -- [--histories 10000] [--seed N] [--path P]
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { checkMemoryHistories } from './checkMemoryHistories.js';

const optionsSchema = z.object({
	histories: z.coerce.number().int().positive().default(10_000),
	seed: z.coerce
		.number()
		.int()
		.default(randomInt(2 ** 31)),
	path: z.string().optional(),
});

const { values } = parseArgs({
	options: { histories: { type: 'string' }, seed: { type: 'string' }, path: { type: 'string' } },
});
const { histories, seed, path } = optionsSchema.parse(values);

console.log(`Running ${histories} histories with seed ${seed}`);
await checkMemoryHistories({ numRuns: histories, seed, path });
console.log(`Every invariant held, in ${Math.round(process.uptime())} s`);
