import { toPinnedDose } from '../src/domain/pins/pins';
import { buildIngestion, createTestId, NOW } from './builders';
import { buildCount } from './ingestionBuilders';

export const FIVE_PUFFS = { substance: 'Nicotine', route: 'inhaled', ...buildCount(5, 'puff') };
export const SERTRALINE = { substance: 'Sertraline', dose: 50 };
export const LEVOTHYROXINE = { substance: 'Levothyroxine', dose: 75, unit: 'µg' };

/** `doses` holds the arguments of `buildIngestion`. */
export function buildPin({ doses = [{}], ...overrides } = {}) {
  return {
    id: createTestId(),
    name: '',
    position: 0,
    doses: doses.map((fields) => toPinnedDose(buildIngestion(fields))),
    updatedAt: NOW,
    ...overrides,
  };
}
