import { Language } from '@taxi/domain/common/fields';
import { html } from 'ghtml';
import type { Config } from '../../../config';
import type { Context } from '../../../context';
import { NOTICE_TITLE, noticeSections } from './text';

const STYLE = `
:root { color-scheme: light dark }
body { margin: 0; background: #fff; color: #111110; font: 16px/1.55 system-ui, sans-serif }
@media (prefers-color-scheme: dark) { body { background: #171716; color: #f5f5f0 } }
header { display: flex; justify-content: space-between; padding: 0 16px; background: #0b0b0a; color: #f5f5f0; line-height: 52px }
header a { color: #ffcb05 }
main { max-width: 680px; margin: auto; padding: 8px 16px 64px; overflow-wrap: anywhere }
h1 { font-size: 32px; font-weight: 800; line-height: 1.15 }
h2 { margin: 32px 0 0; padding-bottom: 6px; border-bottom: 2px solid; font-size: 18px; font-weight: 800 }`;

const OTHER_LANGUAGE = { en: ['es', 'Español'], es: ['en', 'English'] } as const;

function noticeHtml(config: Config, language: Language): string {
  const [other, otherName] = OTHER_LANGUAGE[language];
  const sections = noticeSections(config).map(
    ({ title, lines }) =>
      html`<h2>${title[language]}</h2>
        !${lines.map((line) => (line ? html`<p>${line[language]}</p>` : ''))}`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${NOTICE_TITLE[language]} · Taxi Dispatch</title>
        !${`<style>${STYLE}</style>`}
      </head>
      <body>
        <header><b>Taxi Dispatch</b><a href="?lang=${other}" lang="${other}">${otherName}</a></header>
        <main>
          <h1>${NOTICE_TITLE[language]}</h1>
          !${sections}
        </main>
      </body>
    </html>`;
}

/** The address that the app and the stores link to, whichever notice stands behind it. */
export function registerNotice({ http, config }: Context): void {
  http.get<{ Querystring: { lang?: unknown } }>('/privacy', { schema: { hide: true } }, (request, reply) => {
    const readsSpanish = /^(es|ca|gl|eu)\b/i.test(request.headers['accept-language'] ?? '');
    const language = Language.catch(readsSpanish ? 'es' : 'en').parse(request.query.lang);
    const { ownNoticeUrl } = config.privacy;
    if (ownNoticeUrl) return reply.redirect(new URL(ownNoticeUrl.replaceAll('{lang}', language)).href);
    return reply.type('text/html; charset=utf-8').send(noticeHtml(config, language));
  });
}
