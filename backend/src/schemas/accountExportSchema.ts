import { z } from 'zod';
import { userSchema } from './accountSchemas.ts';
import { projectSchema } from './projectSchemas.ts';
import { quoteSchema } from './quoteSchemas.ts';

export const accountExportSchema = z
  .object({
    exportedAt: z.iso.datetime(),
    user: userSchema,
    signInProviders: z.array(z.object({ provider: z.enum(['google', 'apple']), subject: z.string() })),
    quoteRequests: z.array(quoteSchema),
    projects: z.array(projectSchema),
    searches: z.array(z.object({ filters: z.unknown(), createdAt: z.iso.datetime() })),
  })
  .meta({ id: 'AccountExport' });

export type AccountExport = z.infer<typeof accountExportSchema>;
