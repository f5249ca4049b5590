import { isIP } from 'node:net';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startReceiver } from '../../test/outside/loopback';
import { allowedHostsSetting, DestinationGuard } from './destination-guard';
import { GuardedClient } from './guarded-client';

function resolvingTo(...addresses: string[]) {
  const resolve = vi.fn(async () => addresses.map((address) => ({ address, family: isIP(address) })));
  return { system: resolve, dns: resolve };
}

// The guard alone opens no socket, so these tests reach nothing.
describe('the guard', () => {
  const refusalOf = (url: string, ...addresses: string[]) =>
    new DestinationGuard([], resolvingTo(...addresses)).refusalOf(new URL(url));

  test.each([
    ...[
      '127.0.0.1',
      '127.1',
      '2130706433',
      '0x7f.1',
      '017700000001',
      '127.0.0.1.',
      '①②⑦.⓪.⓪.①',
      '%31%32%37.0.0.1',
    ],
    ...['0', '10.1.2.3', '172.31.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1', '198.18.0.1', '224.0.0.1'],
    ...['[::]', '[::1]', '[fe80::1]', '[fd00::1]', '[::ffff:127.0.0.1]', '[::127.0.0.1]', '[64:ff9b::a00:1]'],
    ...[
      '[2002:7f00:1::]',
      '[2001::1]',
      'localhost',
      'LOCALHOST.',
      'app.localhost',
      'claims.example@127.0.0.1',
    ],
  ])('refuses the host %s', async (host) => {
    expect(await refusalOf(`https://${host}/hook`, '8.8.8.8')).toBe('private_host');
  });

  test('refuses every spelling of every private IPv4 address', async () => {
    const ranges = [
      ['10.0.0.0', 8],
      ['127.0.0.0', 8],
      ['169.254.0.0', 16],
      ['172.16.0.0', 12],
      ['192.168.0.0', 16],
    ];
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...ranges), fc.nat(), async ([base, bits], offset) => {
        const number =
          base.split('.').reduce((sum, part) => sum * 256 + Number(part), 0) + (offset % 2 ** (32 - bits));
        const octets = [24, 16, 8, 0].map((shift) => (number >>> shift) & 255);
        const octal = octets.map((octet) => `0${octet.toString(8)}`).join('.');
        for (const host of [number, `0x${number.toString(16)}`, octal, `[::ffff:${octets.join('.')}]`]) {
          expect(await refusalOf(`https://${host}/`)).toBe('private_host');
        }
        expect(await refusalOf('https://claims.example/', octets.join('.'))).toBe('private_host');
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  test.each([
    ['https://claims.example/hook', ['8.8.8.8', '2a00:1450::1'], null],
    ['https://8.8.8.8/hook', [], null],
    ['https://claims.example/hook', ['8.8.8.8', '10.0.0.1'], 'private_host'],
    ['https://claims.example/hook', ['fe80::1%eth0'], 'private_host'],
    ['http://claims.example/hook', ['8.8.8.8'], 'https_required'],
    ['ftp://claims.example/hook', ['8.8.8.8'], 'https_required'],
    ['https://me:secret@claims.example/hook', ['8.8.8.8'], 'credentials_in_url'],
  ])('judges %s at %j', async (url, addresses, refusal) => {
    expect(await refusalOf(url, ...addresses)).toBe(refusal);
  });

  test('reads the list of allowed hosts however it is typed, and names a bad entry', () => {
    expect(allowedHostsSetting.parse(' Claims.LAN., 127.1 ,::1,[fd00::0:1],')).toEqual([
      'claims.lan',
      '127.0.0.1',
      '::1',
      'fd00::1',
    ]);
    expect(allowedHostsSetting.parse(undefined)).toEqual([]);
    for (const entry of ['http://claims.lan', 'claims.lan:8080']) {
      expect(allowedHostsSetting.safeParse(entry).error.issues[0].message).toContain(
        `"${entry}" is not a host`,
      );
    }
  });
});

describe('the client', () => {
  function clientWith(allowedHosts: string[], resolve = resolvingTo('127.0.0.1'), timeoutMs?: number) {
    const client = new GuardedClient(new DestinationGuard(allowedHosts, resolve), timeoutMs);
    onTestFinished(() => client.close());
    return client;
  }

  test('does not connect to a name that was public when saved and is private now', async () => {
    const { port } = await startReceiver();
    const url = `https://claims.example:${port}/`;
    expect(await new DestinationGuard([], resolvingTo('8.8.8.8')).refusalOf(new URL(url))).toBeNull();
    await expect(clientWith([]).post(url, {}, '')).rejects.toThrow('private_host');
  });

  test('connects to the address that it checked, with no second look-up', async () => {
    const { port, received } = await startReceiver();
    const resolvers = resolvingTo('127.0.0.1');
    const client = clientWith(['claims.example'], resolvers);
    expect((await client.post(`http://claims.example:${port}/`, {}, 'news')).statusCode).toBe(204);
    expect(resolvers.system.mock.calls).toEqual([['claims.example']]);
    expect(received[0].headers.host).toBe(`claims.example:${port}`);
  });

  test('allows a host by its name, not others at its address', async () => {
    const { url, received } = await startReceiver();
    await expect(clientWith(['claims.example']).post(url, {}, '')).rejects.toThrow('private_host');
    expect(received).toEqual([]);
  });

  test.each([301, 302, 307, 308])('follows no %i redirect', async (status) => {
    const target = await startReceiver();
    const { port } = await startReceiver(() => ({ status, headers: { location: target.url } }));
    const answer = await clientWith(['claims.example']).post(`http://claims.example:${port}/`, {}, '');
    expect(answer.statusCode).toBe(status);
    expect(target.received).toEqual([]);
  });

  test('gives up on a receiver that never answers', async () => {
    const { url } = await startReceiver(() => 'hang');
    await expect(clientWith(['127.0.0.1'], undefined, 50).post(url, {}, '')).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});
