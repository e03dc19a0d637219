import fc from 'fast-check';
import { zipSync } from 'fflate';
import { createGlb, createHouse } from './houseFixtures.ts';
import { createIfcCabin } from './ifcFixtures.ts';

const GLB_JSON_OFFSET = 20;
const EDGE_JSON_VALUES = ['-1', '0', '1', '7', '0.5', '1e30', '4294967295', 'null', '"text"', '[]'];
const EDGE_IFC_VALUES = ['$', '*', '0.', '-1.', '1.E30', '1.E-30', '#1', '#12', '#99999', '()', "'"];

/** Truncates the content, or overwrites a few of its bytes. */
function mutateBytes(content: Buffer): fc.Arbitrary<Buffer> {
  const offset = fc.nat(content.length - 1);
  const overwrittenContent = fc
    .array(fc.tuple(offset, fc.constantFrom(0, 1, 0x7f, 0xff)), { minLength: 1 })
    .map((edits) => {
      const copy = Buffer.from(content);
      for (const [index, value] of edits) copy[index] = value;
      return copy;
    });
  return fc.oneof(
    offset.map((length) => content.subarray(0, length)),
    { arbitrary: overwrittenContent, weight: 3 },
  );
}

/** Replaces up to three matches of `pattern`, so that the text still parses and the damage reaches later steps. */
function mutateTokens(text: string, pattern: RegExp, replacements: string[]): fc.Arbitrary<string> {
  const offsets = [...text.matchAll(pattern)].map(({ index }) => index);
  const edit = fc.tuple(fc.constantFrom(...offsets), fc.constantFrom(...replacements));
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const replacementByOffset = new Map(edits);
    return text.replace(pattern, (token, offset: number) => replacementByOffset.get(offset) ?? token);
  });
}

function mutateGlbJson(glb: Buffer): fc.Arbitrary<Buffer> {
  const jsonEnd = GLB_JSON_OFFSET + glb.readUInt32LE(12);
  const json = glb.toString('utf8', GLB_JSON_OFFSET, jsonEnd);
  return mutateTokens(json, /(?<=[:,[])-?\d[\d.e+-]*/g, EDGE_JSON_VALUES).map((mutatedJson) => {
    const chunk = Buffer.from(mutatedJson.padEnd(Math.ceil(mutatedJson.length / 4) * 4));
    const content = Buffer.concat([glb.subarray(0, GLB_JSON_OFFSET), chunk, glb.subarray(jsonEnd)]);
    content.writeUInt32LE(content.length, 8);
    content.writeUInt32LE(chunk.length, 12);
    return content;
  });
}

/** Damaged copies of the generated houses, by kind of damage. */
export async function listFileMutations(): Promise<{ name: string; content: fc.Arbitrary<Buffer> }[]> {
  const glb = Buffer.from(await createGlb(createHouse()));
  const ifc = createIfcCabin();
  const zip = Buffer.from(
    zipSync({ 'house/house.glb': glb, 'notes.txt': new Uint8Array(8) }, { mtime: '2026-01-01' }),
  );
  return [
    { name: 'GLB bytes', content: mutateBytes(glb) },
    { name: 'GLB JSON', content: mutateGlbJson(glb) },
    { name: 'IFC bytes', content: mutateBytes(Buffer.from(ifc)) },
    {
      name: 'IFC values',
      content: mutateTokens(ifc, /(?<=[(,])[#\d.-]+/g, EDGE_IFC_VALUES).map((text) => Buffer.from(text)),
    },
    { name: 'zip bytes', content: mutateBytes(zip) },
  ].map(({ name, content }) => ({ name, content: fc.noBias(content) }));
}
