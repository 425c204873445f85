import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { OPENAPI_FILE, openApiText } from '../openapi/document.ts';

test('docs/openapi.json is what `npm run openapi` makes of the schemas', async () => {
  const document = JSON.parse(await readFile(OPENAPI_FILE, 'utf8'));
  expect(document).toEqual(JSON.parse(openApiText()));
  const { schema } = document.paths['/batches/{id}'].put.requestBody.content['application/json'];
  expect(schema.required).toEqual(['date', 'locationId', 'speciesId', 'sizeId', 'netKg', 'updatedAt']);
});
