import { z } from 'zod';
import { isSameUnitName } from '../../../domain/dose/doseUnit';
import { calculateEthanolGrams, createDrinkUnit } from '../../../domain/dose/ethanol';
import { createDecimalSchema, parseDose } from '../../../domain/dose/parseDose';
import { baseUnitSchema, UNITS, type BaseUnit } from '../../../domain/schemas/dose';
import {
  customUnitSchema,
  drinkSchema,
  type CustomUnit,
  type Drink,
} from '../../../domain/schemas/substancePreference';
import { unwrapParseResult } from '../../../lib/parseResult';

interface DrinkInput extends Pick<Drink, 'volumeUnit'> {
  volume: string;
  percentByVolume: string;
}

export interface CustomUnitFormValues extends DrinkInput, Pick<CustomUnit, 'name'> {
  /** Whether the strength is entered as an amount, or calculated for a drink. */
  method: 'amount' | 'drink';
  amountPerUnit: string;
  baseUnit: BaseUnit;
}

export type CustomUnitFields = Omit<CustomUnit, 'id'>;

function createDrinkShape(decimalSeparator: string): {
  [Key in keyof Drink]: z.ZodType<Drink[Key], DrinkInput[Key]>;
} {
  const { volume, volumeUnit, percentByVolume } = drinkSchema.shape;
  return {
    volume: createDecimalSchema(decimalSeparator).pipe(volume),
    volumeUnit,
    percentByVolume: createDecimalSchema(decimalSeparator).pipe(percentByVolume),
  };
}

/** Returns null while the volume or the strength is not valid. */
export function previewEthanolGrams(input: DrinkInput, decimalSeparator: string): number | null {
  const drink = z.object(createDrinkShape(decimalSeparator)).safeParse(input).data;
  return drink === undefined ? null : calculateEthanolGrams(drink);
}

/** `otherUnits` are the substance's custom units, without the one being edited. */
export function createCustomUnitFormSchema(
  otherUnits: readonly CustomUnit[],
  decimalSeparator: string,
): z.ZodType<CustomUnitFields, CustomUnitFormValues> {
  const existingNames = [...UNITS, ...otherUnits.map(({ name }) => name)];
  const nameSchema = customUnitSchema.shape.name.refine(
    (name) => !existingNames.some((existingName) => isSameUnitName(existingName, name)),
    'There is already a unit with this name',
  );
  const fieldsSchema = z.discriminatedUnion('method', [
    z.object({
      method: z.literal('amount'),
      name: nameSchema,
      baseUnit: baseUnitSchema,
      amountPerUnit: z
        .string()
        .trim()
        .transform((text, context) =>
          text === '' ? null : unwrapParseResult(parseDose(text, decimalSeparator), context),
        ),
    }),
    z.object({
      method: z.literal('drink'),
      name: nameSchema,
      ...createDrinkShape(decimalSeparator),
    }),
  ]);
  return z
    .transform((values: CustomUnitFormValues): z.input<typeof fieldsSchema> => values)
    .pipe(fieldsSchema)
    .transform((fields): CustomUnitFields => {
      if (fields.method === 'amount') {
        return { name: fields.name, amountPerUnit: fields.amountPerUnit, ...fields.baseUnit };
      }
      const { method, name, ...drink } = fields;
      return createDrinkUnit(name, drink);
    });
}
