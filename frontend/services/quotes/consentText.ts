import type { TFunction } from 'i18next';
import type { Quote } from '../../types/account';

type Consent = Pick<Quote, 'consentTextVersion' | 'companyName' | 'hasProjectSummaryConsent'>;

/** The form and My requests both show this, so the user rereads exactly what they accepted. */
export function getConsentText(t: TFunction, consent: Consent): { statement: string; details: string } {
  const key = `quotes.consent.${consent.consentTextVersion}` as const;
  const values = { company: consent.companyName };
  const sentences = [
    t(`${key}.data`, values),
    consent.hasProjectSummaryConsent && t(`${key}.projectSummary`),
    t(`${key}.purpose`),
  ];
  return { statement: t(`${key}.statement`, values), details: sentences.filter(Boolean).join(' ') };
}
