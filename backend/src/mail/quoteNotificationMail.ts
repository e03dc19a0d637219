import type { Language } from '../rules/account.ts';
import type { MailMessage } from '../services/mailer.ts';

/** Holds nothing about the buyer: a sent message cannot be erased when the request is withdrawn. */
export function createQuoteNotificationMail(
  language: Language,
  { to, modelName }: { to: string; modelName: string },
): MailMessage {
  const { subject, paragraphs } = {
    en: {
      subject: `New quote request for ${modelName}`,
      paragraphs: [
        `Someone has asked your company for a quote for ${modelName}.`,
        'To read it and reply, open Sunplot and go to Profile, then Company console.',
      ],
    },
    es: {
      subject: `Nueva solicitud de cotización para ${modelName}`,
      paragraphs: [
        `Alguien le pidió a tu empresa una cotización para ${modelName}.`,
        'Para leerla y responder, abre Sunplot y ve a Perfil y luego a Consola de empresa.',
      ],
    },
  }[language];
  return { to, subject, text: paragraphs.join('\n\n') };
}
