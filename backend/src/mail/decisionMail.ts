import type { Language } from '../rules/account.ts';
import type { MailMessage } from '../services/mailer.ts';

export interface Decision {
  type:
    'approved' | 'rejected' | 'suspended' | 'reactivated' | 'renamed' | 'renameDeclined' | 'modelTakenDown';
  /** The name of the company or model that the decision is about. */
  name: string;
  reason?: string;
}

export function createDecisionMail(
  language: Language,
  { to, type, name, reason }: Decision & { to: string },
): MailMessage {
  const { subjects, reasonLabel, instructions } = {
    en: {
      subjects: {
        approved: `${name} has been approved on Sunplot`,
        rejected: `We could not approve ${name} on Sunplot`,
        suspended: `${name} has been suspended on Sunplot`,
        reactivated: `${name} is active on Sunplot again`,
        renamed: `Your company is now called ${name} on Sunplot`,
        renameDeclined: `We could not approve the name ${name}`,
        modelTakenDown: `${name} has been taken out of the Sunplot catalog`,
      },
      reasonLabel: 'Reason',
      instructions: 'To see what comes next, open Sunplot and go to Profile, then Company console.',
    },
    es: {
      subjects: {
        approved: `Aprobamos a ${name} en Sunplot`,
        rejected: `No pudimos aprobar a ${name} en Sunplot`,
        suspended: `Suspendimos a ${name} en Sunplot`,
        reactivated: `Reactivamos a ${name} en Sunplot`,
        renamed: `Tu empresa ahora se llama ${name} en Sunplot`,
        renameDeclined: `No pudimos aprobar el nombre ${name}`,
        modelTakenDown: `Retiramos ${name} del catálogo de Sunplot`,
      },
      reasonLabel: 'Motivo',
      instructions: 'Para ver los próximos pasos, abre Sunplot y ve a Perfil y luego a Consola de empresa.',
    },
  }[language];
  const paragraphs = [`${subjects[type]}.`, ...(reason ? [`${reasonLabel}: ${reason}`] : []), instructions];
  return { to, subject: subjects[type], text: paragraphs.join('\n\n') };
}
