import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { Refusal } from '@taxi/domain/common/refusals';
import { SECOND } from '@taxi/domain/common/time';
import type { FastifyReply } from 'fastify';

export const DOWNLOAD_LIMITS = {
  perCaller: 6,
  perOrganisation: 16,
  /** Past this, each new download ends one that is waiting for its reader. */
  perInstance: 48,
  /** A page of pictures asks for more than its share at once, and each is over in a moment. */
  waitForTurnMs: 2 * SECOND,
  unreadMs: 30 * SECOND,
};

interface Download {
  callerId: string;
  orgId: string;
  response: ServerResponse;
}

const TOO_MANY = 'Too many files at once: let the others finish.';

/** A file takes memory until its last byte has been read, so these are the limits on files under way. */
export function createDownloads(limits = DOWNLOAD_LIMITS) {
  const open = new Set<Download>();
  const endings = new EventEmitter().setMaxListeners(0);
  const countOf = (key: 'callerId' | 'orgId', download: Download) =>
    [...open].filter((other) => other[key] === download[key]).length;
  const hasRoomFor = (download: Download) =>
    countOf('callerId', download) < limits.perCaller && countOf('orgId', download) < limits.perOrganisation;

  /** The oldest, of the organisation that has most. */
  function dropOneUnread() {
    const unread = [...open].filter(({ response }) => response.writableLength > 0 && !response.destroyed);
    unread.sort((a, b) => countOf('orgId', b) - countOf('orgId', a))[0]?.response.destroy();
  }

  async function begin(download: Download) {
    const signal = AbortSignal.timeout(limits.waitForTurnMs);
    while (!hasRoomFor(download)) {
      await once(endings, download.orgId, { signal }).catch(() => {
        throw new Refusal('rate_limited', { retryAfterSeconds: 10, detail: TOO_MANY });
      });
    }
    if (open.size >= limits.perInstance) dropOneUnread();
    open.add(download);
  }

  /** Counts from before `make` until it has ended and the answer has left, or the caller has. */
  return async function asDownload<Answer>(
    reply: FastifyReply,
    owner: Pick<Download, 'callerId' | 'orgId'>,
    make: () => Answer | Promise<Answer>,
  ): Promise<Answer> {
    const download = { ...owner, response: reply.raw };
    const { socket } = reply.request.raw;
    await begin(download);
    try {
      return await make();
    } finally {
      const end = () => {
        socket.off('close', end);
        open.delete(download);
        endings.emit(owner.orgId);
      };
      // An answer that is queued behind another on its connection hears nothing when that closes.
      socket.once('close', end);
      reply.raw.once('finish', end).setTimeout(limits.unreadMs, () => socket.destroy());
      if (socket.destroyed) end();
    }
  };
}
