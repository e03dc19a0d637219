import cookieParser from 'cookie-parser';
import express, { Router, type NextFunction, type Request, type Response } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { handleUnknownRoute } from '../middleware/errorHandler.ts';
import { renderPage } from '../pages/renderPage.ts';
import { createCsrfProtection } from './adminCookies.ts';
import { createCompaniesRouter } from './companiesRouter.ts';
import { createSearchesPage } from './searchesPage.ts';
import { createAdminGuard, createSignInRouter } from './signInRouter.ts';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

const templateHelpers = {
  formatDate: (date: Date | string): string => dateFormat.format(new Date(date)),
  formatNumber: (value: number): string => value.toLocaleString('en'),
};

const ERROR_PAGES: Record<number, { title: string; message: string }> = {
  403: {
    title: 'This form has expired',
    message: 'Nothing was changed. Open the page again and repeat the action.',
  },
  404: {
    title: 'Page not found',
    message: 'The address is wrong, or the company has withdrawn its application.',
  },
  409: {
    title: 'Something changed meanwhile',
    message: 'Nothing was saved. Open the company again to see its current state.',
  },
  422: {
    title: 'Check the form',
    message: 'Nothing was saved, because a value is missing or invalid. Go back and correct it.',
  },
  500: { title: 'Something went wrong', message: 'The server could not finish this. Try again in a moment.' },
};

function renderErrorPage(
  error: Error & { status?: number },
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const status = error.status ?? 500;
  // The request logger reports `response.err` when the response ends.
  if (status >= 500) response.err = error;
  renderPage(response.status(status), 'admin/error', ERROR_PAGES[status] ?? ERROR_PAGES[500]);
}

/** The back office. It has no query on quote requests or projects, so admins cannot read them. */
export function createAdminRouter(dependencies: Dependencies): Router {
  return Router()
    .use(cookieParser(), express.urlencoded(), ...createCsrfProtection(dependencies.config))
    .use((_request, response, next) => {
      Object.assign(response.locals, templateHelpers);
      next();
    })
    .use(createSignInRouter(dependencies))
    .use(createAdminGuard(dependencies))
    .get('/', (_request, response) => response.redirect('/admin/companies'))
    .use('/companies', createCompaniesRouter(dependencies))
    .get('/searches', createSearchesPage(dependencies))
    .use(handleUnknownRoute, renderErrorPage);
}
