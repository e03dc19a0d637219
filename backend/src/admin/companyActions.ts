import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, parseInput } from '../http/apiError.ts';
import { updateCompany } from '../repositories/console/consoleCompanyRepository.ts';
import { updateModel, type EditorModelRow } from '../repositories/console/editorModelRepository.ts';
import { listCompanyUsers } from '../repositories/userRepository.ts';
import type { CompanyRecord } from '../services/console/changeCompany.ts';
import { notifyMembers } from '../services/console/companyNotifications.ts';

export const MAX_REASON_LENGTH = 500;

// A browser counts a line break as one character but submits two.
const reasonSchema = z.object({
  reason: z
    .string()
    .overwrite((text) => text.replaceAll('\r\n', '\n').trim())
    .min(1)
    .max(MAX_REASON_LENGTH),
});
const paymentSchema = z.object({
  paidUntil: z.union([z.literal('').transform(() => null), z.iso.date().refine((date) => date >= '2000')]),
});
// Forms repeat the name that the admin saw, so that one changed in the meantime is never approved.
const approvalSchema = paymentSchema.extend({ name: z.string() });
const renameSchema = z.object({ name: z.string(), decision: z.enum(['approve', 'decline']) });

interface AdminAction<Target> {
  /** Shown on the company's page afterwards. */
  notice: string;
  apply(target: Target, form: unknown, scoped: Dependencies): Promise<void>;
}

function checkPrecondition(isMet: boolean): void {
  if (!isMet) throw new ApiError(409, 'stalePage', 'The record changed after the form was rendered');
}

export const companyActions: Record<string, AdminAction<CompanyRecord>> = {
  approve: {
    notice: 'Company approved. Its members have been told by e-mail.',
    async apply(company, form, scoped) {
      const { paidUntil, name } = parseInput(approvalSchema, form);
      checkPrecondition(company.publishStatus === 'pending' && company.name === name);
      await updateCompany(scoped.database, company.id, {
        publishStatus: 'active',
        statusNote: null,
        paidUntil,
      });
      await notifyMembers(scoped, company.id, { type: 'approved', name });
    },
  },
  reject: {
    notice: 'Application rejected. The company can correct it and apply again.',
    async apply(company, form, scoped) {
      const { reason } = parseInput(reasonSchema, form);
      checkPrecondition(company.standing === 'pending');
      await updateCompany(scoped.database, company.id, { statusNote: reason });
      await notifyMembers(scoped, company.id, { type: 'rejected', name: company.name, reason });
    },
  },
  suspend: {
    notice: 'Company suspended. Its models have left the catalog.',
    async apply(company, form, scoped) {
      const { reason } = parseInput(reasonSchema, form);
      checkPrecondition(company.publishStatus === 'active');
      await updateCompany(scoped.database, company.id, { publishStatus: 'suspended', statusNote: reason });
      await notifyMembers(scoped, company.id, { type: 'suspended', name: company.name, reason });
    },
  },
  reactivate: {
    notice: 'Company reactivated.',
    async apply(company, _form, scoped) {
      const members = await listCompanyUsers(scoped.database, company.id);
      checkPrecondition(company.publishStatus === 'suspended' && members.length > 0);
      await updateCompany(scoped.database, company.id, { publishStatus: 'active', statusNote: null });
      await notifyMembers(scoped, company.id, { type: 'reactivated', name: company.name });
    },
  },
  payment: {
    notice: 'Paid-until date saved.',
    apply: (company, form, { database }) =>
      updateCompany(database, company.id, parseInput(paymentSchema, form)),
  },
  rename: {
    notice: 'Decision on the name saved.',
    async apply(company, form, scoped) {
      const { name, decision } = parseInput(renameSchema, form);
      checkPrecondition(company.pendingName === name);
      const isApproved = decision === 'approve';
      await updateCompany(scoped.database, company.id, { pendingName: null, ...(isApproved && { name }) });
      await notifyMembers(scoped, company.id, { type: isApproved ? 'renamed' : 'renameDeclined', name });
    },
  },
};

export const modelActions: Record<string, AdminAction<EditorModelRow>> = {
  'take-down': {
    notice: 'Model taken down. The company cannot publish it until you allow it.',
    async apply(model, form, scoped) {
      const { reason } = parseInput(reasonSchema, form);
      checkPrecondition(model.status !== 'draft');
      await updateModel(scoped.database, model.id, { status: 'archived', takenDownReason: reason });
      await notifyMembers(scoped, model.companyId, { type: 'modelTakenDown', name: model.name, reason });
    },
  },
  restore: {
    notice: 'The company can publish this model again.',
    apply: (model, _form, { database }) => updateModel(database, model.id, { takenDownReason: null }),
  },
};
