import type { Request } from 'express';
import { ApiError, createUnauthenticatedError } from '../http/apiError.ts';
import type { Permission } from '../http/defineRoute.ts';
import type { User } from '../schemas/accountSchemas.ts';
import { findSessionUser } from '../services/sessions.ts';

export type CompanyMember = User & { companyId: string };

export function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

/** A missing or expired token makes the caller null. */
export const optionalUser: Permission<User | null> = {
  session: 'optional',
  async authorize(request, dependencies) {
    const token = getBearerToken(request);
    return token ? findSessionUser(dependencies, token) : null;
  },
};

export const signedIn: Permission<User> = {
  session: 'required',
  async authorize(request, dependencies) {
    const user = await optionalUser.authorize(request, dependencies);
    if (!user) throw createUnauthenticatedError();
    return user;
  },
};

/** Passes whatever the company's publish status is. */
export const companyMember: Permission<CompanyMember> = {
  session: 'required',
  async authorize(request, dependencies) {
    const user = await signedIn.authorize(request, dependencies);
    if (!user.companyId) throw new ApiError(403, 'notCompanyMember', 'The user belongs to no company');
    return { ...user, companyId: user.companyId };
  },
};
