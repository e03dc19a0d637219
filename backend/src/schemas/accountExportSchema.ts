import { z } from 'zod';
import { userSchema } from './accountSchemas.ts';
import { quoteSchema } from './quoteSchemas.ts';

export const accountExportSchema = z
  .object({
    exportedAt: z.iso.datetime(),
    user: userSchema,
    signInProviders: z.array(z.object({ provider: z.enum(['google', 'apple']), subject: z.string() })),
    quoteRequests: z.array(quoteSchema),
  })
  .meta({ id: 'AccountExport' });

export type AccountExport = z.infer<typeof accountExportSchema>;
