import type { ApiSchemas } from './apiOperations';

export type User = ApiSchemas['User'];
export type SignInResult = ApiSchemas['SignInResult'];
export type Quote = ApiSchemas['Quote'];
export type NewQuote = ApiSchemas['NewQuote'];
export type ProjectSummary = ApiSchemas['ProjectSummary'];
