import type { WebSocket } from 'ws';
import type { Mailbox } from '../../server/test/mailbox';
import type { World } from '../../../e2e/support/world';

declare const outside: {
  serverUrl: string;
  mailbox: Pick<Mailbox, 'nextCode'>;
  world: World;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
};

// Made by environment.js.
export const { serverUrl, mailbox, world, fetch: realFetch, WebSocket: RealSocket } = outside;
