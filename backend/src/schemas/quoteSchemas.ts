import { z } from 'zod';
import {
  CONSENT_TEXT_VERSIONS,
  countCharacters,
  MAX_QUOTE_MESSAGE_LENGTH,
  MAX_QUOTE_REGION_LENGTH,
  QUOTE_STATUSES,
} from '../rules/quote.ts';
import { emailSchema, personNameSchema, phoneSchema } from './accountSchemas.ts';
import { createPageSchema, currencySchema, pageQuerySchema, timestampSchema } from './commonSchemas.ts';
import { modelImageSchema, priceScopeSchema } from './modelSchemas.ts';

const quoteStatusSchema = z.enum(QUOTE_STATUSES).meta({ id: 'QuoteStatus' });
const consentTextVersionSchema = z.enum(CONSENT_TEXT_VERSIONS);
const lengthSchema = z.number().positive().max(100_000);
const timeSchema = z.iso.datetime();

const quotedPriceShape = {
  price: z.number().positive().max(1e13),
  currency: currencySchema,
  priceScope: priceScopeSchema,
  priceDate: z.iso.date().refine((date) => date >= '1970', 'invalid'),
};
const quotedPriceSchema = z.object(quotedPriceShape);

/** Parsing drops every other property, so coordinates and media cannot reach a company through it. */
const projectSummaryShape = {
  plotWidthM: lengthSchema,
  plotDepthM: lengthSchema,
  headingDeg: z.number().min(0).max(360),
  pool: z.object({ lengthM: lengthSchema, widthM: lengthSchema, depthM: lengthSchema }).nullable(),
};
const projectSummarySchema = z.object(projectSummaryShape).meta({ id: 'ProjectSummary' });

export const newQuoteSchema = z
  .object({
    id: z.uuid().describe('Chosen by the app. Repeating a request with the same id creates nothing.'),
    modelId: z.uuid(),
    projectId: z.uuid().nullish(),
    name: personNameSchema,
    email: emailSchema,
    phone: phoneSchema.nullish(),
    regionLabel: z.string().trim().min(1).max(MAX_QUOTE_REGION_LENGTH),
    startMonth: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/),
    message: z
      .string()
      .trim()
      .refine((message) => countCharacters(message) <= MAX_QUOTE_MESSAGE_LENGTH, 'tooBig')
      .meta({ maxLength: MAX_QUOTE_MESSAGE_LENGTH })
      .default(''),
    projectSummary: z.object(projectSummaryShape).nullish(),
    seenPrice: quotedPriceSchema.optional().describe("Defaults to the model's current price"),
    consentAt: z.iso.datetime({ offset: true }).refine((time) => time >= '1970', 'invalid'),
    consentTextVersion: consentTextVersionSchema,
  })
  .meta({ id: 'NewQuote' });

/** Exactly what the consent text lists, plus the request's own history. */
export const companyQuoteSchema = z
  .object({
    id: z.uuid(),
    status: quoteStatusSchema,
    modelId: z.uuid().nullable().describe('Null after the model is deleted'),
    modelName: z.string(),
    ...quotedPriceShape,
    name: z.string().nullable().describe('This and the other personal fields are null once they are erased'),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    regionLabel: z.string().nullable(),
    startMonth: z.string().nullable(),
    message: z.string().nullable(),
    projectSummary: projectSummarySchema.nullable(),
    consentAt: timeSchema,
    createdAt: timeSchema,
    readAt: timeSchema.nullable(),
    contactedAt: timeSchema.nullable(),
    closedAt: timeSchema.nullable(),
  })
  .meta({ id: 'CompanyQuote' });

export const quoteSchema = companyQuoteSchema
  .omit({ readAt: true })
  .extend({
    companyId: z.uuid(),
    companyName: z.string(),
    coverImage: modelImageSchema.nullable(),
    projectId: z.uuid().nullable(),
    consentTextVersion: consentTextVersionSchema,
    hasProjectSummaryConsent: z.boolean(),
    withdrawnAt: timeSchema.nullable(),
  })
  .meta({ id: 'Quote' });

export const quotePageSchema = createPageSchema(quoteSchema).meta({ id: 'QuotePage' });
export const companyQuotePageSchema = createPageSchema(companyQuoteSchema).meta({ id: 'CompanyQuotePage' });

export const quoteQuerySchema = pageQuerySchema.extend({ modelId: z.uuid().optional() });
export const companyQuoteQuerySchema = quoteQuerySchema.extend({
  status: z.enum(['sent', 'contacted', 'closed']).optional(),
});
export const quoteCursorSchema = z.tuple([timestampSchema, z.uuid()]);

export const quoteStatusChangeSchema = z.object({
  status: z
    .enum(['withdrawn', 'contacted', 'closed'])
    .describe('The buyer withdraws; the company does the rest'),
});
export const quoteStateSchema = z
  .object({ id: z.uuid(), status: quoteStatusSchema })
  .meta({ id: 'QuoteState' });

export const inboxSummarySchema = z
  .object({
    unreadCount: z.int(),
    requestCounts: z.array(z.object({ modelId: z.uuid(), requestCount: z.int() })),
  })
  .meta({ id: 'InboxSummary' });

export type QuotedPrice = z.infer<typeof quotedPriceSchema>;
export type ProjectSummary = z.infer<typeof projectSummarySchema>;
export type NewQuote = z.infer<typeof newQuoteSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type CompanyQuote = z.infer<typeof companyQuoteSchema>;
export type QuoteQuery = z.infer<typeof quoteQuerySchema>;
export type CompanyQuoteQuery = z.infer<typeof companyQuoteQuerySchema>;
export type QuoteCursor = z.infer<typeof quoteCursorSchema>;
export type QuoteStatusChange = z.infer<typeof quoteStatusChangeSchema>;
export type QuoteState = z.infer<typeof quoteStateSchema>;
export type InboxSummary = z.infer<typeof inboxSummarySchema>;
