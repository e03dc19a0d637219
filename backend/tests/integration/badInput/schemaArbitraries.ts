import fc from 'fast-check';
import openApiDocument from '../../../openapi.json' with { type: 'json' };
import {
  EDGE_DATES,
  EDGE_NUMBERS,
  EDGE_TEXTS,
  edgeDateTime,
  forgedCursor,
  hostileValue,
} from './hostileValues.ts';

/** The part of JSON Schema that openapi.json uses for requests. */
export interface Schema {
  $ref?: string;
  type?: string;
  anyOf?: Schema[];
  oneOf?: Schema[];
  enum?: unknown[];
  const?: unknown;
  format?: string;
  pattern?: string;
  maxLength?: number;
  minimum?: number;
  exclusiveMinimum?: number;
  maximum?: number;
  items?: Schema;
  prefixItems?: Schema[];
  minItems?: number;
  maxItems?: number;
  properties?: Record<string, Schema>;
  required?: string[];
}

export interface Mutation {
  path: string[];
  value: unknown;
}

const namedSchemas = openApiDocument.components.schemas as unknown as Record<string, Schema>;

/** Follows references and flattens unions. */
function listAlternatives(schema: Schema): Schema[] {
  if (schema.$ref) return listAlternatives(namedSchemas[schema.$ref.split('/')[3]]);
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];
}

function createStringArbitrary({ format, pattern, maxLength = 3000 }: Schema): fc.Arbitrary<string> {
  if (format === 'uuid') return fc.mixedCase(fc.uuid());
  if (format === 'email') return fc.emailAddress();
  if (format === 'date') return fc.constantFrom(...EDGE_DATES);
  if (format === 'date-time') return edgeDateTime;
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.constantFrom(...EDGE_TEXTS),
    fc.constantFrom('x', 'ß', 'ﷺ').map((character) => character.repeat(maxLength)),
    fc.string({ unit: 'binary', maxLength }),
  );
}

function createNumberArbitrary(schema: Schema): fc.Arbitrary<number> {
  const {
    exclusiveMinimum = -Number.MAX_VALUE,
    minimum: min = exclusiveMinimum,
    maximum: max = Number.MAX_VALUE,
  } = schema;
  const edges = [min, max, ...EDGE_NUMBERS.filter((value) => value > min && value < max)];
  const numbers = fc.oneof(fc.constantFrom(...edges), fc.double({ min, max, noNaN: true }));
  return schema.type === 'integer' ? numbers.map(Math.round) : numbers;
}

function createArrayArbitrary({
  items = {},
  minItems = 0,
  maxItems = 2000,
}: Schema): fc.Arbitrary<unknown[]> {
  const item = createEdgeArbitrary(items);
  return fc.oneof(
    fc.array(item, { minLength: minItems, maxLength: Math.min(maxItems, minItems + 5) }),
    fc
      .tuple(fc.array(item, { minLength: 3, maxLength: 5 }), fc.constantFrom(maxItems, maxItems + 1))
      .map(([values, length]) => Array.from({ length }, (_item, index) => values[index % values.length])),
  );
}

function createAlternativeArbitrary(schema: Schema): fc.Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'string') return createStringArbitrary(schema);
  if (schema.type === 'number' || schema.type === 'integer') return createNumberArbitrary(schema);
  if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(createEdgeArbitrary));
  if (schema.type === 'array') return createArrayArbitrary(schema);
  if (!schema.properties) return fc.dictionary(fc.constantFrom(...EDGE_TEXTS), hostileValue, { maxKeys: 2 });

  const properties = Object.entries(schema.properties).map(([name, child]) => [
    name,
    createEdgeArbitrary(child),
  ]);
  return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
}

/** Values at or just past the limits of `schema`, most of which pass validation and reach the database. */
function createEdgeArbitrary(schema: Schema): fc.Arbitrary<unknown> {
  return fc.oneof(...listAlternatives(schema).map(createAlternativeArbitrary));
}

/** Returns one arbitrary for the value at `path`, and one for each property nested in it. */
export function listMutationArbitraries(schema: Schema, path: string[]): fc.Arbitrary<Mutation>[] {
  const edgeValue = path.at(-1) === 'cursor' ? forgedCursor : createEdgeArbitrary(schema);
  const value = fc.oneof({ arbitrary: edgeValue, weight: 3 }, hostileValue);
  const nestedArbitraries = listAlternatives(schema)
    .flatMap(({ properties = {} }) => Object.entries(properties))
    .filter(([, child]) => child.format !== 'binary')
    .flatMap(([name, child]) => listMutationArbitraries(child, [...path, name]));
  return [fc.record({ path: fc.constant(path), value }), ...nestedArbitraries];
}

/** Returns a copy of `target` with the mutation's value at its path. */
export function applyMutation<Target>(target: Target, { path: [name, ...path], value }: Mutation): Target {
  if (name === undefined) return value as Target;
  const child = (target as Record<string, unknown> | null | undefined)?.[name];
  return { ...target, [name]: applyMutation(child, { path, value }) };
}
