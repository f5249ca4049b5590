import { createSocket } from 'node:dgram';
import { Resolver } from 'node:dns/promises';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { dnsResolver } from './resolvers';

const HEADER_BYTES = 12;
const TYPE_A = 1;

/** A name server that gives `alive` one IPv4 address, `empty` none, and never answers for `dead`. */
async function resolverOnLoopback() {
  const socket = createSocket('udp4').on('message', (query, sender) => {
    if (query.includes('dead')) return;
    const question = query.subarray(HEADER_BYTES, query.indexOf(0, HEADER_BYTES) + 5);
    const isKnown = query.includes('alive') && question.readUInt16BE(question.length - 4) === TYPE_A;
    const header = [query[0], query[1], 0x81, 0x80, 0, 1, 0, Number(isKnown), 0, 0, 0, 0];
    const record = isKnown ? [0xc0, HEADER_BYTES, 0, TYPE_A, 0, 1, 0, 0, 0, 0, 0, 4, 127, 0, 0, 1] : [];
    socket.send(Buffer.from([...header, ...question, ...record]), sender.port, sender.address);
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const nameServers = new Resolver({ timeout: 60_000 });
  nameServers.setServers([`127.0.0.1:${socket.address().port}`]);
  onTestFinished(() => {
    nameServers.cancel();
    socket.close();
  });
  return dnsResolver(nameServers);
}

test('names that get no answer hold up no other', async () => {
  const resolve = await resolverOnLoopback();
  const dead = Array.from({ length: 20 }, (_, index) =>
    resolve(`dead${index}.example`).catch(() => 'gave up'),
  );
  expect(await Promise.race([resolve('alive.example'), ...dead])).toEqual([
    { address: '127.0.0.1', family: 4 },
  ]);
});

test('a name with no address is an error', async () => {
  await expect((await resolverOnLoopback())('empty.example')).rejects.toThrow('no address');
});
