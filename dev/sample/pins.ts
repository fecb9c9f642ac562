import { toPinnedDose } from '../../src/domain/pins/pins';
import type { Pin } from '../../src/domain/schemas/pin';
import { toIsoInstant } from '../../src/domain/time/localTime';
import { COFFEE, LEVOTHYROXINE, SERTRALINE, VAPE } from './dailyLogs';
import { generateIngestion, type GenerationContext } from './generateRecords';

const TEMPLATES_BY_NAME = { Morning: [SERTRALINE, LEVOTHYROXINE], Vape: [VAPE], Coffee: [COFFEE] };

export function generatePins(nowMs: number, context: GenerationContext): Pin[] {
  return Object.entries(TEMPLATES_BY_NAME).map(([name, templates], position) => ({
    id: context.random.createId(),
    name,
    position,
    doses: templates.map((template) =>
      toPinnedDose(generateIngestion({ ...template, elapsedMinutes: 0 }, nowMs, context)),
    ),
    updatedAt: toIsoInstant(nowMs, context.timeZone),
  }));
}
