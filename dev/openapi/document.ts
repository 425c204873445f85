import { ENDPOINTS, idField, refusalBody, type Endpoint } from '@graat/domain';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import root from '../../package.json' with { type: 'json' };

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const json = (schema: z.ZodType): Record<string, { schema: z.ZodType }> => ({
  'application/json': { schema },
});
const refused = { id: 'Refusal', description: 'A refusal', content: json(refusalBody) };

function operationOf(
  operationId: string,
  {
    path,
    summary,
    access,
    query,
    body,
    reply,
    file,
    status = 200,
  }: Omit<Endpoint, 'status'> & { status?: number },
): ZodOpenApiOperationObject {
  return {
    operationId,
    summary,
    description: `Access: ${access}.`,
    security: access === 'anyone' ? [] : undefined,
    requestParams: {
      query: query ?? z.object(),
      path: z.object(path.includes('{id}') ? { id: idField } : {}),
    },
    requestBody: body && { required: true, content: json(body) },
    responses: {
      [status]: { description: 'Done', content: file ? { [file]: {} } : reply && json(reply) },
      default: refused,
    },
  };
}

export function openApiText(): string {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    paths[endpoint.path] = { ...paths[endpoint.path], [endpoint.method]: operationOf(name, endpoint) };
  }
  const document = createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Graat', version: root.version, description: root.description },
      security: [{ token: [] }],
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      paths,
    },
    // A format such as `date` says all that its long pattern would.
    { override: ({ jsonSchema }) => void (jsonSchema.format && delete jsonSchema.pattern) },
  );
  return `${JSON.stringify(document, null, 1)}\n`;
}
