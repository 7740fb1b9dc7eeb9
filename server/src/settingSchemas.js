import { z } from 'zod';

export const requiredTextSchema = z.string('is required').min(1, 'is required');

export const httpUrlSchema = z.url({
	protocol: /^https?$/,
	error: 'must be an http:// or https:// URL',
});

export const appIdSchema = z.string().default('com.curvalis.app');

export const commaSeparatedListSchema = z
	.string()
	.transform((value) => value.split(',').map((item) => item.trim()))
	.default([]);
