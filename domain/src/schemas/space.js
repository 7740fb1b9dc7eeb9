import { z } from 'zod';
import { createNameSchema } from './name.js';

export const MAX_SPACE_NAME_LENGTH = 60;

export const spaceSchema = z.object({ name: createNameSchema(MAX_SPACE_NAME_LENGTH) });
