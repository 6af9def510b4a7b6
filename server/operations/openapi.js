import { z } from 'zod';
import { keyRule, prepareJson, REFUSALS } from '../http/index.js';
import { perServer } from '../perServer.js';
import { description, version } from './version.js';

const SECURITY = {
  optional: [{}, { bearer: [] }],
  user: [{ bearer: [] }],
  staff: [{ bearer: ['staff'] }],
};

const jsonSchemaOf = schema => {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io: 'input' });
  return rest;
};

function parametersOf({ path, query, idempotency }) {
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(idempotency
      ? [
          {
            name: 'Idempotency-Key',
            in: 'header',
            required: idempotency === 'required',
            schema: keyRule.shape,
          },
        ]
      : []),
  ];
}

function requestBodyOf({
  body,
  consumes = body && { 'application/json': body },
}) {
  const content = Object.entries(consumes ?? {}).map(([type, schema]) => [
    type,
    { schema: jsonSchemaOf(schema) },
  ]);
  return consumes && { content: Object.fromEntries(content) };
}

const operationOf = ({
  status = 200,
  produces = 'application/json',
  ...route
}) => ({
  summary: route.summary,
  security: SECURITY[route.access] ?? [],
  parameters: parametersOf(route),
  requestBody: requestBodyOf(route),
  responses: {
    [status]: {
      description: 'Success',
      content: status === 204 ? undefined : { [produces]: {} },
    },
    default: { $ref: '#/components/responses/error' },
  },
});

function errorResponse() {
  const codes = [...REFUSALS].sort(([, first], [, second]) => first - second);
  const error = z.looseObject({
    code: z.enum(codes.map(([code]) => code)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  });
  return {
    description: codes.map(([code, status]) => `${status} ${code}`).join(', '),
    content: {
      'application/json': { schema: jsonSchemaOf(z.object({ error })) },
    },
  };
}

function describe(routes, settings) {
  const paths = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] =
      operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Bayana', version, description },
    servers: [{ url: settings.PUBLIC_URL }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { error: errorResponse() },
    },
  };
}

/** The routes, and one more that describes them from the schemas that validate their requests. */
export function withDescription(featureRoutes) {
  const documentOf = perServer(({ settings }) =>
    prepareJson(describe(routes, settings)),
  );
  const routes = [
    ...featureRoutes,
    {
      method: 'get',
      path: '/openapi.json',
      summary: 'This API',
      access: 'public',
      handle: (_call, services) => documentOf(services),
    },
  ];
  return routes;
}
