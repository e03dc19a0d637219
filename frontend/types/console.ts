import type { ApiSchemas } from './apiOperations';

export type Membership = ApiSchemas['Membership'];
export type ConsoleCompany = ApiSchemas['ConsoleCompany'];
export type ConsoleRegion = ApiSchemas['ConsoleRegion'];
export type Team = ApiSchemas['Team'];
export type ConsoleModelSummary = ApiSchemas['ConsoleModelSummary'];
export type EditorModel = ApiSchemas['EditorModel'];
export type ModelSpecs = ApiSchemas['ModelSpecs'];
export type ModelAdjustments = ApiSchemas['ModelAdjustments'];
export type Stage = ApiSchemas['Stage'];
export type LengthUnit = ApiSchemas['LengthUnit'];
export type CompanyQuote = ApiSchemas['CompanyQuote'];
