import { z } from 'zod';

export const requiredText = z.string('is required').min(1, 'is required');

export const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

export const commaSeparatedList = z
	.string()
	.transform((value) => value.split(',').map((item) => item.trim()))
	.default([]);
