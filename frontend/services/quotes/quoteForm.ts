import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { z } from 'zod/v3';
import {
  countCharacters,
  CURRENT_CONSENT_TEXT_VERSION,
  MAX_QUOTE_MESSAGE_LENGTH,
} from '../../../backend/src/rules/quote';
import { roundBearing } from '../../geometry/angles';
import type { ProjectSummary, User } from '../../types/account';
import type { ModelSummary } from '../../types/catalog';
import type { Project } from '../../types/project';
import { emailField, nameField, phoneField } from '../../utils/accountFields';
import { registerSignOutHook } from '../account/accountData';
import type { QueuedQuote } from './quoteJobs';

const DEFAULT_START_DELAY_MONTHS = 6;

function formatMonth(date: Date): string {
  return format(date, 'yyyy-MM');
}

export const quoteFormSchema = z.object({
  name: nameField,
  email: emailField,
  phone: phoneField,
  regionLabel: z.string().trim().min(1, 'regionLabel'),
  startMonth: z.string().refine((month) => month >= formatMonth(new Date()), 'startMonth'),
  message: z.string().refine((message) => countCharacters(message) <= MAX_QUOTE_MESSAGE_LENGTH, 'message'),
});

export type QuoteFormValues = z.infer<typeof quoteFormSchema>;
type NullableFormValues = Record<keyof QuoteFormValues, string | null>;

/** What was typed but not sent, until the app closes. It never includes consent. */
const drafts = new Map<string, QuoteFormValues>();
registerSignOutHook({ removeAccountData: async () => drafts.clear() });

export function saveQuoteDraft(accountId: string, modelId: string, values: NullableFormValues): void {
  const entries = quoteFormSchema.keyof().options.map((name) => [name, values[name] ?? '']);
  drafts.set(`${accountId}:${modelId}`, Object.fromEntries(entries));
}

export function deleteQuoteDraft(accountId: string, modelId: string): void {
  drafts.delete(`${accountId}:${modelId}`);
}

/** The draft if there is one; otherwise the profile, completed from the user's last request. */
export function getInitialQuoteValues(
  user: User,
  modelId: string,
  lastRequest?: NullableFormValues,
): QuoteFormValues {
  return (
    drafts.get(`${user.id}:${modelId}`) ?? {
      name: user.displayName || (lastRequest?.name ?? ''),
      email: user.email,
      phone: user.phone ?? lastRequest?.phone ?? '',
      regionLabel: lastRequest?.regionLabel ?? '',
      startMonth: formatMonth(addMonths(new Date(), DEFAULT_START_DELAY_MONTHS)),
      message: '',
    }
  );
}

/** Lists each shared property, so that coordinates, offsets and media stay on the phone. */
export function toProjectSummary({ plotWidthM, plotDepthM, headingDeg, pool }: Project): ProjectSummary {
  return {
    plotWidthM,
    plotDepthM,
    headingDeg: roundBearing(headingDeg),
    pool: pool && { lengthM: pool.lengthM, widthM: pool.widthM, depthM: pool.depthM },
  };
}

interface QuoteInput {
  id: string;
  model: ModelSummary;
  values: QuoteFormValues;
  consentAt: string;
  /** Only when the user ticked its summary. */
  sharedProject: Project | undefined;
}

export function createQueuedQuote({ id, model, values, consentAt, sharedProject }: QuoteInput): QueuedQuote {
  const { price, currency, priceScope, priceDate, company, coverImage } = model;
  return {
    body: {
      ...values,
      id,
      modelId: model.id,
      phone: values.phone || null,
      projectId: sharedProject?.id ?? null,
      projectSummary: sharedProject ? toProjectSummary(sharedProject) : null,
      seenPrice: { price, currency, priceScope, priceDate },
      consentAt,
      consentTextVersion: CURRENT_CONSENT_TEXT_VERSION,
    },
    model: { modelName: model.name, companyId: company.id, companyName: company.name, coverImage },
  };
}
