import { WebhookPayload } from '@taxi/domain/api/partners';
import { REFUSALS } from '@taxi/domain/common/refusals';
import { html } from 'ghtml';
import { z } from 'zod';
import type { OpenApiDocument, Schema } from './openapi-types';
import { routeGroups } from './routes-html';
import { schemaHtml } from './schema-html';
import { REFERENCE_STYLE } from './style';

const conventions = (publicUrl: string) => html`
  <p>
    An admin of an assistance company makes an API key under Integrations. It has an operator's rights, and
    goes with every request:
  </p>
  <pre><code>curl ${publicUrl}/jobs -H "Authorization: Bearer $KEY"</code></pre>
  <p>
    Bodies are JSON. Times are ISO 8601 with an offset, and amounts are euros with at most two decimals. A
    list gives <code>nextCursor</code>; send it as <code>cursor</code> for the next page.
  </p>
  <p>
    Give a write an <code>Idempotency-Key</code> header, and repeating it changes nothing. A change to a job
    carries the <code>version</code> that you last saw, and gets 409 if the job has changed since.
  </p>
  <p>To generate a client, use <a href="openapi.json">the OpenAPI document</a>.</p>
`;

const deliveries = () => html`
  <p>
    Each change to a job is posted to your webhooks, signed as Standard Webhooks describes, with the headers
    <code>webhook-id</code>, <code>webhook-timestamp</code> and <code>webhook-signature</code>. Answer 2xx
    within 15 seconds. Anything else is retried for a day, except 410, which pauses the webhook.
  </p>
  <p>
    A delivery can repeat, with the same <code>webhook-id</code>, or overtake another: keep the job with the
    highest <code>version</code>.
  </p>
  <details>
    <summary><b>post</b> <code>your address</code> <span>The body of a delivery</span></summary>
    <div>!${schemaHtml(z.toJSONSchema(WebhookPayload) as Schema)}</div>
  </details>
`;

const errors = () => html`
  <p>
    An error is <code>application/problem+json</code> with a stable <code>code</code>. Bad fields are listed
    in <code>errors</code>, each with its <code>field</code> and a <code>message</code>.
  </p>
  <table>
    <tr>
      <th>Status</th>
      <th>Code</th>
      <th>Meaning</th>
    </tr>
    !${Object.entries(REFUSALS).map(
      ([code, [status, meaning]]) =>
        html`<tr>
          <td>${status}</td>
          <td><code>${code}</code></td>
          <td>${meaning}</td>
        </tr>`,
    )}
  </table>
`;

/** The generator adds an `Input` twin of each named schema, which no route uses. */
const namedSchemas = ({ components }: OpenApiDocument) =>
  Object.entries(components?.schemas ?? {}).filter(([name]) => !name.endsWith('Input'));

interface Chapter {
  id: string;
  title: string;
  content: string | string[];
}

/** The whole API on one page that has no script and loads nothing. */
export function referenceHtml(document: OpenApiDocument, publicUrl: string): string {
  const parts: Record<string, Chapter[]> = {
    Guide: [
      { id: 'conventions', title: 'Conventions', content: conventions(publicUrl) },
      { id: 'deliveries', title: 'Receiving webhooks', content: deliveries() },
    ],
    Routes: routeGroups(document).map(([group, content]) => ({ id: group, title: `/${group}`, content })),
    Shapes: [
      ...namedSchemas(document).map(([name, schema]) => ({
        id: `schema-${name}`,
        title: name,
        content: schemaHtml(schema),
      })),
      { id: 'errors', title: 'Errors', content: errors() },
    ],
  };
  const links = Object.entries(parts).map(
    ([part, chapters]) =>
      html`<b>${part}</b>!${chapters.map(({ id, title }) => html`<a href="#${id}">${title}</a>`)}`,
  );
  const sections = Object.values(parts)
    .flat()
    .map(
      ({ id, title, content }) =>
        html`<section id="${id}">
          <h2>${title}</h2>
          !${content}
        </section>`,
    );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>API reference · ${document.info.title}</title>

        !${`<style>${REFERENCE_STYLE}</style>`}
      </head>
      <body>
        <nav>!${links}</nav>
        <main>
          <h1>API reference</h1>
          <p class="type">${document.info.title} ${document.info.version}</p>
          !${sections}
        </main>
      </body>
    </html>`;
}
