import { createECDH, createPublicKey, randomBytes } from 'node:crypto';
import { createVerifier } from 'fast-jwt';
import ece from 'http_ece';
import { startReceiver, type Answer } from './loopback';

/** The claims of a VAPID header, which must be signed by the key that the browser subscribed with. */
function verifyVapid(authorization: string, serverKey: string, audience: string) {
  const [, jwt = '', key] = /^vapid t=(.+), k=(.+)$/.exec(authorization) ?? [];
  if (key !== serverKey) return null;
  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [point.subarray(1, 33).toString('base64url'), point.subarray(33).toString('base64url')];
  const pem = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } }).export({
    type: 'spki',
    format: 'pem',
  });
  return createVerifier({ key: pem, allowedAud: audience, requiredClaims: ['sub', 'exp'] })(jwt);
}

/** Stands in for a browser and its push service: checks the sender, and decrypts what it sent. */
export async function startBrowserPush(serverKey: string) {
  const browserKey = createECDH('prime256v1');
  const keys = { p256dh: browserKey.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
  const failures: Answer[] = [];
  const shown: { title: string; body: string; data: Record<string, string> }[] = [];
  const { url, received } = await startReceiver(({ headers, body }) => {
    if (!verifyVapid(headers.authorization ?? '', serverKey, `http://${headers.host}`))
      return { status: 403 };
    if (!headers.ttl || headers['content-encoding'] !== 'aes128gcm') return { status: 400 };
    if (body.length > 4096) return { status: 413 };
    const failure = failures.shift();
    if (failure) return failure;
    shown.push(
      JSON.parse(ece.decrypt(body, { version: 'aes128gcm', privateKey: browserKey, authSecret: keys.auth })),
    );
    return { status: 201 };
  });
  return { subscription: { endpoint: `${url}/push/1`, keys }, shown, failures, received };
}
