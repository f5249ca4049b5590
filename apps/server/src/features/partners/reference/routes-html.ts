import { html } from 'ghtml';
import type { OpenApiDocument, Operation } from './openapi-types';
import { prose, schemaHtml } from './schema-html';

/** What a claims system needs comes first; the other groups follow as the document has them. */
const LEADING_GROUPS = ['jobs', 'links', 'tracking', 'webhooks', 'api-keys', 'geocode', 'statements'];

function parametersHtml({ parameters = [] }: Operation): string {
  const listed = parameters.filter((parameter) => parameter.in === 'query');
  if (listed.length === 0) return '';
  const properties = Object.fromEntries(
    listed.map(({ name, schema, description }) => [name, { description, ...schema }]),
  );
  const required = listed.filter((parameter) => parameter.required).map(({ name }) => name);
  return html`<h3>Query</h3>
    !${schemaHtml({ properties, required })}`;
}

function contentHtml(title: string, { content = {} }: NonNullable<Operation['requestBody']>): string {
  const { 'application/json': json, ...files } = content;
  const fileTypes = Object.keys(files).map((type) => html`<p><code>${type}</code></p>`);
  return html`<h3>${title}</h3>
    !${json?.schema && schemaHtml(json.schema)}!${fileTypes}`;
}

function operationHtml(method: string, path: string, operation: Operation): string {
  const answers = Object.entries(operation.responses ?? {})
    .filter(([status]) => status.startsWith('2'))
    .map(([status, answer]) => contentHtml(`Answer ${status}`, status === '204' ? {} : answer));
  return html`<details>
    <summary>
      <b class="${method}">${method}</b> <code>${path}</code> <span>${operation.summary}</span>
    </summary>
    <div>
      <p>!${prose(operation.description)}</p>
      !${parametersHtml(operation)} !${operation.requestBody && contentHtml('Body', operation.requestBody)}
      !${answers}
    </div>
  </details>`;
}

/** The routes' HTML by the first part of their paths. */
export function routeGroups({ paths }: OpenApiDocument): [group: string, routes: string[]][] {
  const groups = new Map<string, string[]>(LEADING_GROUPS.map((group) => [group, []]));
  for (const [path, operations] of Object.entries(paths)) {
    const [, group = ''] = path.split('/');
    const routes = Object.entries(operations).map(([method, operation]) =>
      operationHtml(method, path, operation),
    );
    groups.set(group, [...(groups.get(group) ?? []), ...routes]);
  }
  return [...groups].filter(([, routes]) => routes.length > 0);
}
