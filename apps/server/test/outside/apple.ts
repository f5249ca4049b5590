import { generateKeyPairSync } from 'node:crypto';
import { createServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';
import { createVerifier } from 'fast-jwt';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from './loopback';
import { fileWith, pemOf } from './credentials';

const keys = pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
const verify = createVerifier({
  key: keys.publicKey,
  algorithms: ['ES256'],
  allowedIss: 'TEAM',
  complete: true,
});

type Failure = [status: number, reason: string];

/** Stands in for both APNs environments: HTTP/2 only, with Apple's rules on provider tokens. */
export async function startApple(now: () => Date) {
  const failures: Failure[] = [];
  const connections: Http2Session[] = [];
  const delivered: { environment: string; headers: IncomingHttpHeaders; payload: unknown }[] = [];

  function failureFor(headers: IncomingHttpHeaders): Failure | undefined {
    const { header, payload } = verify(headers.authorization?.replace('bearer ', '') ?? '');
    if (header.kid !== 'KEY') return [403, 'InvalidProviderToken'];
    if (now().getTime() / 1000 - payload.iat > 3600) return [403, 'ExpiredProviderToken'];
    if (headers['apns-topic'] !== 'example.taxi') return [400, 'BadTopic'];
    if (!/^\/3\/device\/[0-9a-f]+$/.test(headers[':path'] ?? '')) return [404, 'BadPath'];
    return failures.shift();
  }

  async function start(environment: string) {
    const server = createServer(async (request, response) => {
      const payload = await json(request);
      const failure = failureFor(request.headers);
      if (!failure) delivered.push({ environment, headers: request.headers, payload });
      response.writeHead(failure?.[0] ?? 200).end(failure ? JSON.stringify({ reason: failure[1] }) : '');
    });
    server.on('session', (session) => connections.push(session));
    onTestFinished(() => void server.close());
    return `http://127.0.0.1:${await listenOnLoopback(server)}`;
  }

  const urls = { production: await start('production'), sandbox: await start('sandbox') };
  const config = { key: keys.privateKey, keyId: 'KEY', teamId: 'TEAM', bundleId: 'example.taxi', urls };
  const env = {
    APNS_KEY_FILE: fileWith(config.key),
    APNS_KEY_ID: config.keyId,
    APNS_TEAM_ID: config.teamId,
    APNS_BUNDLE_ID: config.bundleId,
    APNS_URL: urls.production,
    APNS_SANDBOX_URL: urls.sandbox,
  };
  return { config, env, delivered, failures, connections };
}
