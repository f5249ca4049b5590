import { authApi } from '@taxi/domain/api/auth';
import type { RequestOf } from '@taxi/domain/api/endpoint';
import { systemApi } from '@taxi/domain/api/system';
import { SECOND } from '@taxi/domain/common/time';
import { api, clientWith, currentAccount, session } from '../device';
import { eraseDrafts } from './drafts';
import { saveServerAddress } from './server-address';
import { addressFromTyped } from './typed-address';

const SIGN_OUT_TIMEOUT_MS = 3 * SECOND;

/** Pass `erase` once the account has been deleted: nobody will be back to send what is queued. */
export async function signOut({ erase = false } = {}) {
  const account = await currentAccount();
  const member = session.state.getState().me?.member;
  // With no connection the token is only forgotten, and the server's session lapses unused.
  if (!erase)
    await clientWith({ onTokenRefused: undefined })
      .api(authApi.signOut, undefined, { timeoutMs: SIGN_OUT_TIMEOUT_MS, idempotencyKey: null })
      .catch(() => {});
  await session.signOut();
  if (member) await eraseDrafts(member.id);
  if (erase)
    await Promise.all([
      account?.actions.erase(),
      account?.forms.erase(),
      account?.pings.erase(),
      account?.outbox.erase(),
    ]);
}

// An answer that set out before an update must not undo it.
let updates = 0;

export async function refreshMe() {
  const updatesBefore = updates;
  const me = await api(authApi.me);
  if (updates === updatesBefore) await session.update(me);
}

export async function updateMe(body: RequestOf<typeof authApi.updateMe>['body']) {
  const me = await api(authApi.updateMe, { body }, { idempotencyKey: null });
  updates++;
  await session.update(me);
  return me;
}

/** Rejects with the code `offline` unless one of our servers answers there. */
export async function setServerAddress(typed: string) {
  const address = addressFromTyped(typed);
  await clientWith({ address: () => address, onSilence: undefined }).api(systemApi.config);
  await saveServerAddress(address);
}
