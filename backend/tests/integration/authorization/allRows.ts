import { accountRows } from './accountRows.ts';
import type { AuthorizationRow } from './authorizationRow.ts';
import { castRows } from './castRows.ts';
import { catalogRows } from './catalogRows.ts';
import { consoleRows } from './consoleRows.ts';
import { projectRows } from './projectRows.ts';
import { quoteRows } from './quoteRows.ts';

export const allRows: AuthorizationRow[] = [
  ...accountRows,
  ...castRows,
  ...catalogRows,
  ...projectRows,
  ...quoteRows,
  ...consoleRows,
];
