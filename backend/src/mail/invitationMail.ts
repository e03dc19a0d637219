import type { Language } from '../rules/account.ts';
import { INVITATION_LIFETIME_DAYS } from '../rules/console.ts';
import type { MailMessage } from '../services/mailer.ts';

/** Holds no link or token: signing in with the invited address is the proof of identity. */
export function createInvitationMail(
  language: Language,
  { to, companyName, inviterEmail }: { to: string; companyName: string; inviterEmail: string },
): MailMessage {
  const { subject, paragraphs } = {
    en: {
      subject: `Join ${companyName} on Sunplot`,
      paragraphs: [
        `${inviterEmail} has invited you to manage the house models and quote requests of ${companyName}.`,
        `To accept, open the Sunplot app, sign in as ${to} and go to Profile, then Company console.`,
        `The invitation is valid for ${INVITATION_LIFETIME_DAYS} days. If you did not expect it, you can ignore this message.`,
      ],
    },
    es: {
      subject: `Únete a ${companyName} en Sunplot`,
      paragraphs: [
        `${inviterEmail} te invitó a gestionar los modelos y las solicitudes de cotización de ${companyName}.`,
        `Para aceptar, abre la aplicación Sunplot, inicia sesión como ${to} y ve a Perfil y luego a Consola de empresa.`,
        `La invitación es válida por ${INVITATION_LIFETIME_DAYS} días. Si no la esperabas, puedes ignorar este mensaje.`,
      ],
    },
  }[language];
  return { to, subject, text: paragraphs.join('\n\n') };
}
