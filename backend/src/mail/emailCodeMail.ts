import { EMAIL_CODE_LIFETIME_MINUTES, type Language } from '../rules/account.ts';
import type { MailMessage } from '../services/mailer.ts';

interface EmailCodeMailValues {
  to: string;
  code: string;
  /** Also shown on the screen, so that the user can tell the current message from an older one. */
  reference: string;
}

export function createEmailCodeMail(language: Language, values: EmailCodeMailValues): MailMessage {
  const { to, code, reference } = values;
  const { subject, paragraphs } = {
    en: {
      subject: `${code} is your Sunplot code (ref. ${reference})`,
      paragraphs: [
        `Your Sunplot sign-in code is ${code}.`,
        `It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. If you asked for more than one code, use this one only if your screen shows the reference ${reference}.`,
        'Do not share it with anyone. If you did not ask for it, you can ignore this message.',
      ],
    },
    es: {
      subject: `${code} es tu código de Sunplot (ref. ${reference})`,
      paragraphs: [
        `Tu código para iniciar sesión en Sunplot es ${code}.`,
        `Es válido por ${EMAIL_CODE_LIFETIME_MINUTES} minutos. Si pediste más de un código, usa este solo si tu pantalla muestra la referencia ${reference}.`,
        'No lo compartas con nadie. Si no lo pediste, puedes ignorar este mensaje.',
      ],
    },
  }[language];
  return { to, subject, text: paragraphs.join('\n\n') };
}
