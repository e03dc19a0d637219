import { createQuote } from '../controllers/createQuoteController.ts';
import {
  changeQuoteStatus,
  getInboxSummary,
  listCompanyQuotes,
  listOwnQuotes,
  readCompanyQuote,
} from '../controllers/quoteController.ts';
import { defineRoute } from '../http/defineRoute.ts';
import { companyMember, signedIn } from '../middleware/permissions.ts';
import { idParamsSchema } from '../schemas/commonSchemas.ts';
import {
  companyQuotePageSchema,
  companyQuoteQuerySchema,
  companyQuoteSchema,
  inboxSummarySchema,
  newQuoteSchema,
  quotePageSchema,
  quoteQuerySchema,
  quoteSchema,
  quoteStateSchema,
  quoteStatusChangeSchema,
} from '../schemas/quoteSchemas.ts';

export const quoteRoutes = [
  defineRoute({
    operationId: 'createQuote',
    summary: "Send a quote request to a model's company",
    method: 'post',
    path: '/quotes',
    permission: signedIn,
    body: newQuoteSchema,
    response: quoteSchema,
    status: 201,
    handle: createQuote,
  }),
  defineRoute({
    operationId: 'listOwnQuotes',
    summary: "List the caller's requests, newest first",
    method: 'get',
    path: '/quotes',
    permission: signedIn,
    query: quoteQuerySchema,
    response: quotePageSchema,
    handle: listOwnQuotes,
  }),
  defineRoute({
    operationId: 'changeQuoteStatus',
    summary: 'Withdraw a request as its buyer, or mark it contacted or closed as its company',
    method: 'patch',
    path: '/quotes/:id',
    permission: signedIn,
    params: idParamsSchema,
    body: quoteStatusChangeSchema,
    response: quoteStateSchema,
    handle: changeQuoteStatus,
  }),
  defineRoute({
    operationId: 'listCompanyQuotes',
    summary: "List the requests addressed to the caller's company, newest first, without withdrawn ones",
    method: 'get',
    path: '/company/quotes',
    permission: companyMember,
    query: companyQuoteQuerySchema,
    response: companyQuotePageSchema,
    handle: listCompanyQuotes,
  }),
  defineRoute({
    operationId: 'getInboxSummary',
    summary: "Count the company's unread requests, and its requests for each model",
    method: 'get',
    path: '/company/quotes/summary',
    permission: companyMember,
    response: inboxSummarySchema,
    handle: getInboxSummary,
  }),
  defineRoute({
    operationId: 'readCompanyQuote',
    summary: "Get a request addressed to the caller's company, and mark it as read",
    method: 'get',
    path: '/company/quotes/:id',
    permission: companyMember,
    params: idParamsSchema,
    response: companyQuoteSchema,
    handle: readCompanyQuote,
  }),
];
