import { createNameSchema } from '@curvalis/domain/schemas/name';

const MAX_DEVICE_NAME_LENGTH = 100;

export const deviceNameSchema = createNameSchema(MAX_DEVICE_NAME_LENGTH).nullish();
