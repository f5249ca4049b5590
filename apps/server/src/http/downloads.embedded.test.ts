import { Readable } from 'node:stream';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../../test/waiting';
import { createDownloads, DOWNLOAD_LIMITS } from './downloads';
import { sendProblem } from './problems';

function* endless() {
  for (;;) yield Buffer.alloc(1 << 20);
}

async function serverWith(limits) {
  const asDownload = createDownloads({ ...DOWNLOAD_LIMITS, waitForTurnMs: 20, ...limits });
  const http = Fastify({ forceCloseConnections: true }).setErrorHandler(sendProblem);
  const unsent = [];
  http.get('/:orgId/:callerId/:size', ({ params }, reply) =>
    asDownload(reply, params, () => {
      if (params.size === 'small') return 'All of it';
      unsent.push(reply.raw);
      return Readable.from(endless(), { objectMode: false });
    }),
  );
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => http.close());
  const answers = [];
  async function statusOf(path) {
    answers.push(await fetch(`${url}/${path}`));
    return answers.at(-1).status;
  }
  return { statusOf, unsent, answers };
}

test('unread downloads use up the share of their caller and their firm, and nobody else’s', async () => {
  const { statusOf, answers } = await serverWith({ perCaller: 2, perOrganisation: 3 });
  const statuses = [];
  for (const who of ['sur/ana', 'sur/ana', 'sur/ana', 'sur/luis', 'sur/luis', 'norte/eva'])
    statuses.push(await statusOf(`${who}/endless`));
  expect(statuses).toEqual([200, 200, 429, 200, 429, 200]);

  await answers[0].body.cancel();
  await eventually(async () => expect(await statusOf('sur/ana/small')).toBe(200));
});

test('more small files than the share all arrive, by turns', async () => {
  const { statusOf } = await serverWith({ perCaller: 1, waitForTurnMs: 30_000 });
  const statuses = await Promise.all(Array.from({ length: 20 }, () => statusOf('sur/ana/small')));
  expect(statuses).toEqual(Array(20).fill(200));
});

test('a download that nobody reads is dropped, and its turn is free again', async () => {
  const { statusOf, unsent } = await serverWith({ perCaller: 1, unreadMs: 200 });
  await statusOf('sur/ana/endless');
  await eventually(() => expect(unsent[0].destroyed).toBe(true));
  expect(await statusOf('sur/ana/small')).toBe(200);
});

test('a full instance makes room at the cost of the firm with most unread', async () => {
  const { statusOf, unsent } = await serverWith({ perInstance: 3 });
  for (const who of ['norte/eva', 'sur/ana', 'sur/ana']) await statusOf(`${who}/endless`);
  await eventually(() => expect(unsent.every((response) => response.writableLength > 0)).toBe(true));
  expect(await statusOf('este/pau/small')).toBe(200);
  expect(unsent.map((response) => response.destroyed)).toEqual([false, true, false]);
});
