import referenceJson from '../../../assets/reference.json';
import { referenceFileSchema } from '../schemas/reference';

export const REFERENCE = referenceFileSchema.parse(referenceJson);
