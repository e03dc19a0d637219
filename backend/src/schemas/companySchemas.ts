import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './commonSchemas.ts';
import { coordinatesQuerySchema, regionOutlineSchema, regionSchema } from './placeSchemas.ts';

export const companySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    logoUrl: z.string().nullable(),
    description: z.string(),
    serviceRegions: z.array(regionSchema),
  })
  .meta({ id: 'Company' });

export const companyProfileSchema = companySchema
  .extend({ outlines: z.array(regionOutlineSchema).describe('The service regions that can be drawn') })
  .meta({ id: 'CompanyProfile' });

const nearbyCompanySchema = companySchema
  .extend({
    modelCount: z.int(),
    outlineIndex: z.int().describe("The index in the page's `outlines` of the region that holds the point"),
  })
  .meta({ id: 'NearbyCompany' });

export const nearbyCompanyPageSchema = createPageSchema(nearbyCompanySchema)
  .extend({ outlines: z.array(regionOutlineSchema) })
  .meta({ id: 'NearbyCompanyPage' });

export const nearbyCompanyQuerySchema = coordinatesQuerySchema.extend(pageQuerySchema.shape);

export type Company = z.infer<typeof companySchema>;
export type CompanyProfile = z.infer<typeof companyProfileSchema>;
export type NearbyCompanyPage = z.infer<typeof nearbyCompanyPageSchema>;
export type NearbyCompanyQuery = z.infer<typeof nearbyCompanyQuerySchema>;
