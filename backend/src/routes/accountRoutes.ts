import { deleteAccount, exportAccount, getAccount, updateAccount } from '../controllers/accountController.ts';
import { defineRoute } from '../http/defineRoute.ts';
import { signedIn } from '../middleware/permissions.ts';
import { accountExportSchema } from '../schemas/accountExportSchema.ts';
import { userChangesSchema, userSchema } from '../schemas/accountSchemas.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'getAccount',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    permission: signedIn,
    response: userSchema,
    handle: getAccount,
  }),
  defineRoute({
    operationId: 'updateAccount',
    summary: "Change the signed-in user's name, phone or language",
    method: 'patch',
    path: '/me',
    permission: signedIn,
    body: userChangesSchema,
    response: userSchema,
    handle: updateAccount,
  }),
  defineRoute({
    operationId: 'exportAccount',
    summary: 'Export the data stored about the signed-in user',
    method: 'get',
    path: '/me/export',
    permission: signedIn,
    response: accountExportSchema,
    handle: exportAccount,
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: "Delete the signed-in user's account, projects and files, and erase their quote requests",
    method: 'delete',
    path: '/me',
    permission: signedIn,
    handle: deleteAccount,
  }),
];
