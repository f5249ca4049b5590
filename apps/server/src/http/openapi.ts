import swagger from '@fastify/swagger';
import { Me } from '@taxi/domain/api/auth';
import { type Endpoint, NoContent, Problem } from '@taxi/domain/api/endpoint';
import { Completion, Job, JobDetail, JobEvent } from '@taxi/domain/jobs/model';
import { LINK_ROUTES } from '@taxi/domain/job-links/routes';
import type { Permission } from '@taxi/domain/orgs/access';
import { Invite, Member, Organisation, ProviderLink, Vehicle } from '@taxi/domain/orgs/model';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../../package.json';
import { IDEMPOTENCY_KEY_HEADER, IdempotencyKey } from './idempotency';

const NAMED = {
  Job,
  JobDetail,
  JobEvent,
  Completion,
  Organisation,
  Member,
  Invite,
  Vehicle,
  ProviderLink,
  Me,
  Problem,
};

const WHO_MAY: Record<Permission, string> = {
  public: 'anyone',
  signedIn: 'anyone signed in, and API keys',
  person: 'anyone signed in',
  actor: 'members and API keys, as far as the job allows',
  member: 'members',
  office: 'operators, API keys and dispatchers',
  officeMember: 'operators and dispatchers',
  operator: 'operators and API keys',
  dispatcher: 'dispatchers',
  driver: 'drivers',
  jobLink: "whoever holds a job's link",
  providerMember: 'dispatchers and drivers',
  admin: 'admins',
  assistanceAdmin: 'admins of an assistance company',
  billing: 'admins, members with the billing right and API keys',
  assistanceBilling: "an assistance company's admins, members with the billing right and API keys",
  providerBilling: "a provider's admins and members with the billing right",
  providerAdmin: 'admins of a provider',
};

const WriteHeaders = z.object({
  [IDEMPOTENCY_KEY_HEADER]: IdempotencyKey.optional().describe(
    'A repeat gives the first outcome and changes nothing.',
  ),
});

export const successStatus = (endpoint: Endpoint): number =>
  endpoint.response === NoContent ? 204 : (endpoint.status ?? 200);

/** `PATCH /jobs/:id/completion` becomes `patchJobsIdCompletion`. */
const operationId = ({ method, path }: Endpoint) =>
  method.toLowerCase() + path.replace(/\W+(\w)/g, (_, initial: string) => initial.toUpperCase());

function successSchema({ response, produces }: Endpoint) {
  if (!produces) return response === NoContent ? z.undefined().describe('Done') : response;
  const schemaOf = (type: string) => (type === 'application/json' ? response : z.string());
  return { content: Object.fromEntries(produces.map((type) => [type, { schema: schemaOf(type) }])) };
}

export function routeSchema(endpoint: Endpoint): FastifySchema {
  const { params, query, body, permission } = endpoint;
  return {
    operationId: operationId(endpoint),
    summary: endpoint.summary,
    description: `For ${WHO_MAY[permission]}.${permission !== 'jobLink' && LINK_ROUTES.has(endpoint) ? " It also takes the job's link." : ''}`,
    tags: endpoint.path.split('/').slice(1, 2),
    security: permission === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      [successStatus(endpoint)]: successSchema(endpoint),
      default: { description: 'A refusal', content: { 'application/problem+json': { schema: Problem } } },
    },
  };
}

const describedWrite = (schema: FastifySchema = {}): FastifySchema => ({
  ...schema,
  headers: WriteHeaders,
  ...(schema.consumes && { body: z.string().meta({ format: 'binary', description: "The file's bytes." }) }),
});

/** Call it before any route is added. */
export async function registerOpenApi(http: FastifyInstance): Promise<void> {
  const schemaRegistry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(NAMED)) schemaRegistry.add(schema, { id });
  const toJsonSchema = createJsonSchemaTransform({ schemaRegistry });

  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Taxi Service Dispatch', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      toJsonSchema(route.route.method === 'GET' ? route : { ...route, schema: describedWrite(route.schema) }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });

  let document: string | undefined;
  http.get(
    '/openapi.json',
    { schema: { summary: 'This document', tags: ['system'], security: [] } },
    (_request, reply) => reply.type('application/json').send((document ??= JSON.stringify(http.swagger()))),
  );
}
