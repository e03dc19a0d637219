import { accountRows } from './accountRows.ts';
import type { AuthorizationRow } from './authorizationRow.ts';
import { castRows } from './castRows.ts';
import { catalogRows } from './catalogRows.ts';
import { projectRows } from './projectRows.ts';
import { consoleRows } from './consoleRows.ts';
import { quoteRows } from './quoteRows.ts';

// prettier-ignore
export const allRows: AuthorizationRow[] = [
  ...accountRows,
  ...castRows,
  ...catalogRows,
  ...projectRows,
  ...quoteRows,
  ...consoleRows,
];
