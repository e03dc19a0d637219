import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import { addMember } from '../../repositories/console/teamRepository.ts';

export async function joinCompany(
  { database }: Dependencies,
  userId: string,
  companyId: string,
): Promise<void> {
  if (!(await addMember(database, userId, companyId))) {
    throw new ApiError(409, 'alreadyInCompany', 'The user already belongs to a company');
  }
}
