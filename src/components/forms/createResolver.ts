import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** For a schema that depends on the clock or on the form's values: each validation creates it. */
export function createResolver<Values extends FieldValues, Output>(
  createSchema: (values: Values) => z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values, context, options) => zodResolver(createSchema(values))(values, context, options);
}
