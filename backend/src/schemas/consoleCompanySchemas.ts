import { z } from 'zod';
import {
  COMPANY_STANDINGS,
  isWebsiteAddress,
  MAX_COMPANY_NAME_LENGTH,
  MAX_REGION_NAME_LENGTH,
  MAX_WEBSITE_LENGTH,
} from '../rules/console.ts';
import { MAX_REGION_VERTEX_COUNT } from '../rules/polygonValidity.ts';
import { emailSchema, phoneSchema } from './accountSchemas.ts';
import { createNameSchema, descriptionSchema } from './commonSchemas.ts';
import {
  coordinatesSchema,
  countryCodeSchema,
  regionNameSchema,
  regionOutlineSchema,
} from './placeSchemas.ts';

export const companyInputSchema = z
  .object({
    name: createNameSchema(MAX_COMPANY_NAME_LENGTH).min(1),
    description: descriptionSchema,
    contactPhone: phoneSchema.nullable(),
    website: z.string().trim().max(MAX_WEBSITE_LENGTH).refine(isWebsiteAddress, 'invalid').nullable(),
  })
  .meta({ id: 'CompanyInput' });

export const consoleCompanySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    pendingName: z.string().nullable(),
    description: z.string(),
    contactPhone: z.string().nullable(),
    website: z.string().nullable(),
    logoUrl: z.string().nullable(),
    standing: z.enum(COMPANY_STANDINGS).meta({ id: 'CompanyStanding' }),
    statusNote: z.string().nullable().describe("The admin's reason for a rejection or suspension"),
    paidUntil: z.iso.date().nullable(),
    regionCount: z.int(),
  })
  .meta({ id: 'ConsoleCompany' });

const invitationSchema = z.object({ id: z.uuid(), email: z.string(), expiresAt: z.iso.datetime() });

export const teamSchema = z
  .object({
    members: z.array(z.object({ id: z.uuid(), displayName: z.string(), email: z.string() })),
    invitations: z.array(invitationSchema),
  })
  .meta({ id: 'Team' });

export const invitationInputSchema = z.object({ email: emailSchema });

export const membershipSchema = z
  .object({
    company: consoleCompanySchema.nullable(),
    invitations: z
      .array(z.object({ id: z.uuid(), companyName: z.string() }))
      .describe('Addressed to the caller'),
  })
  .meta({ id: 'Membership' });

export const drawnRegionInputSchema = z
  .object({
    name: createNameSchema(MAX_REGION_NAME_LENGTH).min(1),
    vertices: z
      .array(coordinatesSchema)
      .max(MAX_REGION_VERTEX_COUNT)
      .describe('The last does not repeat the first'),
  })
  .meta({ id: 'DrawnRegionInput' });

export const regionInputSchema = z.union([regionNameSchema, drawnRegionInputSchema]);

export const consoleRegionSchema = z
  .object({
    id: z.uuid(),
    countryCode: countryCodeSchema,
    adminName: z.string(),
    vertices: z.array(coordinatesSchema).nullable().describe('Only for a drawn region'),
    outline: regionOutlineSchema.nullable(),
  })
  .meta({ id: 'ConsoleRegion' });

export const consoleRegionListSchema = z.object({ items: z.array(consoleRegionSchema) });

export type CompanyInput = z.infer<typeof companyInputSchema>;
export type ConsoleCompany = z.infer<typeof consoleCompanySchema>;
export type Team = z.infer<typeof teamSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type DrawnRegionInput = z.infer<typeof drawnRegionInputSchema>;
export type RegionInput = z.infer<typeof regionInputSchema>;
export type ConsoleRegion = z.infer<typeof consoleRegionSchema>;
