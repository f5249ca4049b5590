import { SOCKET_CLOSE, type ServerMessage } from '@taxi/domain/api/socket';
import { MINUTE } from '@taxi/domain/common/time';
import { QueryObserver } from '@tanstack/react-query';
import { onConnectionHint } from '@/platform/network';
import type { Account } from '../account';
import { queryClient, refetchAfterChange, refetchInCase } from '../cache/query-client';
import { connection, currentAddress, currentMe, currentToken } from '../device';
import { jobKeys, jobStore } from '../jobs/app-jobs';
import { openJobsQuery } from '../jobs/queries';
import { createRetryLoop } from '@taxi/client/retry-loop';
import { refetchAdditionsAfter } from '../outbox/delivered';
import { refreshMe } from '../session/commands';
import { catchUps, serverMessages } from './messages';
import { connectSocket } from './socket';

export const POLL_INTERVAL_MS = MINUTE;

/** Fetches again whatever is on screen, and marks the rest as stale. */
export function catchUp() {
  void refetchAfterChange(jobKeys.all);
  void refetchInCase(({ queryKey }) => queryKey[0] !== jobKeys.all[0]);
  catchUps.emit();
}

/** Keeps an account in step with the server, in both directions. Returns the function that stops it. */
export function stayCurrent(account: Account): () => void {
  // Asking who we are tells whether the server can be reached, and whether anything about us has changed.
  const probe = createRetryLoop(refreshMe, { onSettled: recoverAfterOutage });
  let wasDown = false;
  const sendStored = () =>
    void Promise.all([account.actions.send(), account.pings.send(), account.outbox.send()]);

  function apply(message: ServerMessage) {
    switch (message.type) {
      case 'subscribed':
        connection.setState({ live: true });
        void probe.run();
        catchUp();
        break;
      case 'job':
        jobStore.hear(message.job);
        break;
      case 'job_removed':
        jobStore.remove(message.jobId);
        break;
      case 'timeline':
        void refetchAfterChange(jobKeys.timeline(message.jobId));
        break;
      case 'changed':
        if (['members', 'organisation', 'all'].includes(message.topic)) void probe.run();
        if (message.topic === 'all') catchUp();
        else void refetchAfterChange([message.topic]);
    }
  }

  function goLive() {
    const socket = connectSocket({
      open: (url) => new WebSocket(url),
      address: currentAddress,
      token: currentToken,
      onMessage(message) {
        apply(message);
        refetchAdditionsAfter(message, currentMe()?.member?.id);
        serverMessages.emit(message);
      },
      onDown(code) {
        const wasTurnedAway = code === SOCKET_CLOSE.unauthenticated || code === SOCKET_CLOSE.forbidden;
        if (wasTurnedAway || connection.getState().live) void probe.run();
        connection.setState({ live: false });
      },
    });
    // Open jobs are kept current on every screen, for the next offline start.
    const stopObserving = new QueryObserver(queryClient, openJobsQuery).subscribe(() => {});
    return {
      check: socket.check,
      stop() {
        socket.stop();
        stopObserving();
        connection.setState({ live: false });
      },
    };
  }

  const live = currentMe()?.member ? goLive() : undefined;

  const poll = setInterval(() => {
    if (connection.getState().live) return;
    void probe.run();
    catchUp();
  }, POLL_INTERVAL_MS);

  // Only the probe's word counts: one route that keeps failing must not set everything off again and again.
  function recoverAfterOutage(isDown: boolean) {
    if (wasDown && !isDown) {
      live?.check();
      sendStored();
      catchUp();
    }
    wasDown = isDown;
  }

  const stopWatchingOnline = connection.subscribe(({ online }, before) => {
    if (online !== before.online && (!online || wasDown)) void probe.run();
  });

  function tryEverything() {
    live?.check();
    void probe.run();
    sendStored();
  }
  const stopHints = onConnectionHint(tryEverything);
  tryEverything();

  return () => {
    stopHints();
    stopWatchingOnline();
    clearInterval(poll);
    probe.stop();
    live?.stop();
  };
}
