import { z } from 'zod';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import { SUBSTANCE_COLORS, type SubstanceColor } from '../../domain/schemas/substancePreference';

/** Journal's color names that are nearest to each of the app's colors, by their last words. */
const NAME_ENDINGS: Record<SubstanceColor, readonly string[]> = {
  indigo: ['INDIGO', 'LAVENDER', 'ROYAL_BLUE'],
  orange: ['ORANGE', 'AUBURN', 'DARK_GOLD'],
  green: ['GREEN', 'LIME'],
  pink: ['PINK', 'MAGENTA', 'FUCHSIA', 'JAZZBERRY_JAM'],
  blue: ['BLUE', 'CYAN'],
  purple: ['PURPLE', 'VIOLET', 'HELIOTROPE', 'BYZANTIUM'],
  olive: ['YELLOW', 'GOLD', 'OLIVE', 'OLIVE_DRAB', 'BRONZE'],
  red: ['RED', 'CORAL', 'TOMATO', 'CINNABAR', 'RUST', 'MAROON'],
  teal: ['TEAL', 'MINT', 'TURQUOISE'],
  brown: ['BROWN', 'KHAKI'],
};

const companionSchema = z.object({ substanceName: z.string().trim(), color: z.string() });

/** Returns the color by substance name. A fork's own color is counted as dropped. */
export function parseSubstanceColors(
  companions: readonly unknown[],
  counts: ReasonCounts,
): Map<string, SubstanceColor> {
  const colorsByName = new Map<string, SubstanceColor>();
  for (const record of companions) {
    const companion = companionSchema.safeParse(record).data;
    const color = SUBSTANCE_COLORS.find((candidate) =>
      NAME_ENDINGS[candidate].some((ending) => companion?.color.toUpperCase().endsWith(ending)),
    );
    if (companion === undefined || color === undefined) {
      addCount(counts, 'substanceColor');
    } else {
      colorsByName.set(companion.substanceName, color);
    }
  }
  return colorsByName;
}
