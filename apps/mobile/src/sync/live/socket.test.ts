import { SECOND } from '@taxi/domain/common/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectSocket, HEARTBEAT_MS } from './socket';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A device's WebSocket, with the far end in the test's hands. */
class FakeSocket {
  sent: unknown[] = [];
  close = vi.fn();
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  constructor(readonly url: string) {}
  send = (text: string) => this.sent.push(JSON.parse(text));
  say = (message: object) => this.onmessage?.({ data: JSON.stringify(message) });
  async accept() {
    this.onopen?.();
    await vi.advanceTimersByTimeAsync(0);
    this.say({ type: 'subscribed' });
  }
}

function connect(token = () => Promise.resolve('secret')) {
  const sockets: FakeSocket[] = [];
  const heard = { onMessage: vi.fn(), onDown: vi.fn() };
  const connection = connectSocket({
    open: (url) => sockets[sockets.push(new FakeSocket(url)) - 1] as unknown as WebSocket,
    address: () => 'https://taxi.example',
    token,
    ...heard,
  });
  return { ...connection, ...heard, sockets, first: sockets[0]! };
}

test('it subscribes with the token in a message, never in the address', async () => {
  const { first } = connect();
  await first.accept();
  expect(first.url).toBe('wss://taxi.example/ws');
  expect(first.sent).toEqual([{ type: 'subscribe', channel: 'app', token: 'secret' }]);
});

test('a connection that answers its heartbeats is kept', async () => {
  const { first, sockets } = connect();
  await first.accept();
  for (let beat = 0; beat < 5; beat++) {
    await vi.advanceTimersByTimeAsync(HEARTBEAT_MS);
    first.say({ type: 'pong' });
  }
  expect(first.sent.slice(1)).toEqual(Array(5).fill({ type: 'ping' }));
  expect(sockets).toHaveLength(1);
});

test('a dead connection that still looks open is replaced', async () => {
  const { first, sockets, onDown, onMessage } = connect();
  await first.accept();
  await vi.advanceTimersByTimeAsync(HEARTBEAT_MS + 11 * SECOND);
  expect(first.close).toHaveBeenCalled();
  expect(onDown).toHaveBeenCalledOnce();
  await sockets[1]!.accept();
  expect(onMessage.mock.calls).toEqual([[{ type: 'subscribed' }], [{ type: 'subscribed' }]]);
});

test('an attempt that hangs is given up', async () => {
  const { sockets } = connect();
  await vi.advanceTimersByTimeAsync(11 * SECOND);
  expect(sockets).toHaveLength(2);
});

test('a change of network cuts the wait short', () => {
  const { first, sockets, check, onDown } = connect();
  first.onclose?.({ code: 1006 });
  check();
  expect(onDown).toHaveBeenCalledWith(1006);
  expect(sockets).toHaveLength(2);
});

test('a locked secure store only postpones the subscription', async () => {
  const { first, sockets } = connect(
    vi.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue('secret'),
  );
  await first.accept();
  await vi.advanceTimersByTimeAsync(SECOND);
  await sockets[1]!.accept();
  expect([first.sent.length, sockets[1]!.sent.length]).toEqual([0, 1]);
});

test("a newer server's message is skipped", async () => {
  const { first, onMessage, onDown } = connect();
  await first.accept();
  first.say({ type: 'weather' });
  expect(onMessage).toHaveBeenCalledOnce();
  expect(onDown).not.toHaveBeenCalled();
});

test('once stopped it stays closed', async () => {
  const { first, sockets, stop, check } = connect();
  await first.accept();
  stop();
  check();
  await vi.advanceTimersByTimeAsync(10 * HEARTBEAT_MS);
  expect(first.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
