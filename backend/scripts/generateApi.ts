import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import generateTypes, { astToString } from 'openapi-typescript';
import { createOpenApiDocument } from '../src/http/openApiDocument.ts';
import { apiRoutes } from '../src/routes/apiRoutes.ts';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const documentJson = `${JSON.stringify(createOpenApiDocument(apiRoutes), null, 2)}\n`;
const types = astToString(await generateTypes(documentJson, { defaultNonNullable: false }));

const contentByPath = {
  'backend/openapi.json': documentJson,
  'frontend/types/api.generated.ts': `// Generated from backend/openapi.json by \`npm run api:generate --prefix backend\`.\n\n${types}`,
};

for (const [relativePath, content] of Object.entries(contentByPath)) {
  const filePath = path.join(import.meta.dirname, '../..', relativePath);
  if (!options.check) {
    await writeFile(filePath, content);
  } else if ((await readFile(filePath, 'utf8')) !== content) {
    console.error(`${relativePath} is stale; run npm run api:generate --prefix backend`);
    process.exitCode = 1;
  }
}
