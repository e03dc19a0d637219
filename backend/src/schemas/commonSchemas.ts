import { z } from 'zod';
import { MAX_DESCRIPTION_LENGTH, type NumberRange } from '../rules/console.ts';

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional().describe('An error code for each invalid field'),
    details: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .optional()
      .describe('Values that belong to the code, such as attemptsLeft'),
  })
  .meta({ id: 'ApiError' });

/** Lower case, as PostgreSQL returns it, so that ids compare equal and name the same storage key. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A time from a client, cut to milliseconds. PostgreSQL has no year 0, and refuses or rounds up long fractions. */
export const timestampSchema = z.iso
  .datetime()
  .overwrite((text) => text.replace(/(\.\d{3})\d+/, '$1'))
  .refine((text) => text >= '0001', 'invalid');

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .describe("ISO 4217; Chile's UF is CLF");

/** An input's length limit can cut an emoji in half, and jsonb refuses the half that is left. */
const wellFormedTextSchema = z.string().overwrite((text) => text.replace(/\p{Surrogate}/gu, ''));

export const descriptionSchema = wellFormedTextSchema.trim().max(MAX_DESCRIPTION_LENGTH);

/** Line breaks become spaces, because names appear in mail subjects and in the consent text. */
export function createNameSchema(maxLength: number): z.ZodString {
  return wellFormedTextSchema.overwrite((text) => text.replace(/\s+/g, ' ').trim()).max(maxLength);
}

export function createRangeSchema({ min, max, isInteger }: NumberRange): z.ZodNumber {
  return (isInteger ? z.int() : z.number()).min(min).max(max);
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export type IdParams = z.infer<typeof idParamsSchema>;
export type PageQuery = z.infer<typeof pageQuerySchema>;
