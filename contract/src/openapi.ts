import * as z from 'zod';
import { PRODUCT_NAME } from './accounts/account.ts';
import { refusalShape } from './core/refusal.ts';
import { fileAnswer, hasBody, pathParameters, type Route } from './core/route.ts';
import { routes } from './routes.ts';

function asJson(schema: object): object {
  return { 'application/json': { schema } };
}

const FILE = { type: 'string', format: 'binary' };
const FILE_FORM = {
  'multipart/form-data': { schema: { type: 'object', properties: { file: FILE } } },
};

function describeOutput({ output }: Route): object {
  return output === fileAnswer ? { '*/*': { schema: FILE } } : asJson(z.toJSONSchema(output));
}

function describeInput(route: Route): object {
  const { properties = {}, required = [] } = z.toJSONSchema(route.input, { io: 'input' });
  const inPath = pathParameters(route);
  const isParameter = (name: string): boolean => inPath.includes(name) || !hasBody(route);
  const inputs = Object.entries(properties);

  const parameters = inputs
    .filter(([name]) => isParameter(name))
    .map(([name, schema]) => ({
      name,
      schema,
      in: inPath.includes(name) ? 'path' : 'query',
      required: required.includes(name),
    }));
  const body = {
    type: 'object',
    properties: Object.fromEntries(inputs.filter(([name]) => !isParameter(name))),
    required: required.filter((name) => !isParameter(name)),
  };
  if (route.upload) return { parameters, requestBody: { content: FILE_FORM } };
  return { parameters, requestBody: hasBody(route) ? { content: asJson(body) } : undefined };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      description: `Access: ${route.access}`,
      security: route.access === 'public' ? [] : [{ session: [] }],
      ...describeInput(route),
      responses: {
        200: { description: 'Done', content: describeOutput(route) },
        default: { $ref: '#/components/responses/refusal' },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: PRODUCT_NAME, version: '1' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: { description: 'Refused', content: asJson(z.toJSONSchema(refusalShape)) },
      },
    },
  };
}
