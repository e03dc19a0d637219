export const MAX_QUOTE_MESSAGE_LENGTH = 500;
export const MAX_QUOTE_REGION_LENGTH = 120;

export const QUOTE_STATUSES = ['sent', 'contacted', 'closed', 'withdrawn'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

/**
 * Every consent text that the app has ever shown. A request stores its version, and a queued request may
 * arrive after an update, so a published version is never edited or removed.
 */
export const CONSENT_TEXT_VERSIONS = ['v1'] as const;
export type ConsentTextVersion = (typeof CONSENT_TEXT_VERSIONS)[number];
export const CURRENT_CONSENT_TEXT_VERSION: ConsentTextVersion = 'v1';

/** Counts code points, as PostgreSQL's char_length does, so that an emoji counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}
