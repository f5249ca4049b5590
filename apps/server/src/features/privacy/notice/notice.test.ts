import { expect, onTestFinished, test } from 'vitest';
import { startReceiver } from '../../../../test/outside/loopback';
import { createTwilio, twilioSettings } from '../../../../test/outside/twilio';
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
  expect(english).not.toMatch(/maps come from|Twilio/);

  expect(await (await get('?lang=es')).text()).toContain('Las posiciones se borran a los 60 días');
  expect(await (await get('?lang=xx', { 'accept-language': 'ca-ES,en;q=0.5' })).text()).toContain(
    '<html lang="es">',
  );
});

test('it names the outside services that this server uses', async () => {
  const { url } = await startReceiver(createTwilio().answer);
  const get = await serverWith({ ...twilioSettings(url), MAP_STYLE_URL: 'https://maps.example.com/style' });
  const english = await (await get()).text();
  expect(english).toContain('Twilio delivers texts');
  expect(english).toMatch(/the area shown[^<]*<\/p><p>In a browser, maps come from maps.example.com/);
});

test("the operator's own notice takes its place", async () => {
  const get = await serverWith({ PRIVACY_URL: 'https://example.com/{lang}/privacy' });
  const { status, headers } = await get('?lang=es');
  expect([status, headers.get('location')]).toEqual([302, 'https://example.com/es/privacy']);
});
