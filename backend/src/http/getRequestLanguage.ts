import type { Request } from 'express';
import { LANGUAGES, type Language } from '../rules/account.ts';

/** The best match for the Accept-Language header, or English. */
export function getRequestLanguage(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}
