import { generateKeyPairSync } from 'node:crypto';
import { createVerifier } from 'fast-jwt';
import { startReceiver, type Answer } from './loopback';
import { fileWith, pemOf } from './credentials';

const keys = pemOf(generateKeyPairSync('rsa', { modulusLength: 2048 }));
const verifyAssertion = createVerifier({
  key: keys.publicKey,
  allowedAud: 'https://oauth2.googleapis.com/token',
});

export const firebaseError = (status: number, errorCode: string, message = errorCode): Answer => ({
  status,
  json: {
    error: {
      code: status,
      message,
      details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
    },
  },
});

/** Stands in for Google's token service and FCM v1. `failures` answer the next sends, in order. */
export async function startFirebase() {
  const failures: Answer[] = [];
  const key = { isRevoked: false };
  const messages: Record<string, unknown>[] = [];
  const { url, received } = await startReceiver(({ path, headers, body }) => {
    if (path === '/token') {
      if (key.isRevoked) return { status: 400, json: { error: 'invalid_grant' } };
      const { scope } = verifyAssertion(new URLSearchParams(body.toString()).get('assertion') ?? '');
      return { status: 200, json: { access_token: `for ${scope}`, expires_in: 3599, token_type: 'Bearer' } };
    }
    if (headers.authorization !== 'Bearer for https://www.googleapis.com/auth/firebase.messaging') {
      return {
        status: 401,
        json: { error: { code: 401, message: 'No credentials', status: 'UNAUTHENTICATED' } },
      };
    }
    if (path !== '/v1/projects/taxis/messages:send') return { status: 404 };
    const { message } = JSON.parse(body.toString());
    if (Object.values(message.data).some((value) => typeof value !== 'string')) {
      return firebaseError(400, 'INVALID_ARGUMENT', 'Data values are strings');
    }
    const failure = failures.shift();
    if (failure) return failure;
    messages.push(message);
    return { status: 200, json: { name: `projects/taxis/messages/${messages.length}` } };
  });
  const account = {
    project_id: 'taxis',
    client_email: 'push@taxis.example',
    private_key: keys.privateKey,
    token_uri: `${url}/token`,
  };
  const env = { FCM_SERVICE_ACCOUNT_FILE: fileWith(JSON.stringify(account)), FCM_URL: url };
  return { config: { account, url }, env, key, messages, failures, received };
}
