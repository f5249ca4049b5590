import type { Context } from '../../../context';
import type { OpenApiDocument } from './openapi-types';
import { referenceHtml } from './reference-html';

export function registerReference({ http, config }: Context): void {
  let page: string | undefined;
  http.get('/docs', { schema: { hide: true } }, (_request, reply) =>
    reply

      .type('text/html; charset=utf-8')
      .send((page ??= referenceHtml(http.swagger() as OpenApiDocument, config.publicUrl))),
  );
}
