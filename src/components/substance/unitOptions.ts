import { UNITS } from '../../domain/schemas/dose';

export const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));
