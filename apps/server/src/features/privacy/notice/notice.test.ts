import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/server';

async function serverWith(env) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  return (query = '', headers = {}) =>
    fetch(`${server.url}/privacy${query}`, { headers, redirect: 'manual' });
}

test("the notice needs no sign-in, names the operator as text, and comes in the reader's language", async () => {
  const get = await serverWith({ OPERATOR_NAME: 'Taxis <b>Sur</b>', OPERATOR_CONTACT: 'datos@example.com' });
  const english = await (await get()).text();
  expect(english).toMatch(
    /Taxis &#60;b&#62;Sur.* runs this service.*datos@example.com.*erased after 60 days/s,
  );
  expect(english).not.toContain('maps come from');

  expect(await (await get('?lang=es')).text()).toContain('Las posiciones se borran a los 60 días');
  expect(await (await get('?lang=xx', { 'accept-language': 'ca-ES,en;q=0.5' })).text()).toContain(
    '<html lang="es">',
  );
});

test("the operator's own notice takes its place", async () => {
  const get = await serverWith({ PRIVACY_URL: 'https://example.com/{lang}/privacy' });
  const { status, headers } = await get('?lang=es');
  expect([status, headers.get('location')]).toEqual([302, 'https://example.com/es/privacy']);
});
