import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import type { PatientClient } from '../support/patient-client';

/**
 * What one person's screen shows: job versions from the socket, and from one fetch after each subscription.
 * Unlike the app it never polls, so a change that the server fails to pass on stays missing.
 */
export function openScreen(client: PatientClient) {
  const versions = new Map<string, number>();
  const show = ({ id, version }: { id: string; version: number }) =>
    versions.set(id, Math.max(version, versions.get(id) ?? 0));
  const screen = { client, versions, subscriptions: 0 };
  let socket: WebSocket;
  let open = true;

  function connect() {
    if (!open) return;
    socket = new WebSocket(`${client.network.nextUrl().replace('http', 'ws')}/ws`);
    socket.on('open', () =>
      socket.send(JSON.stringify({ type: 'subscribe', channel: 'jobs', token: client.token })),
    );
    socket.on('message', (data) => {
      const message = JSON.parse(String(data));
      if (message.type === 'job') show(message.job);
      if (message.type === 'job_removed') versions.delete(message.jobId);
      if (message.type !== 'subscribed') return;
      screen.subscriptions++;
      // A fetch that fails leaves the screen behind, which the audit reports.
      client.listAll('/jobs').then(
        (jobs) => jobs.forEach(show),
        () => undefined,
      );
    });
    socket.on('error', () => undefined);
    socket.on('close', () => setTimeout(connect, 100 + Math.random() * 300));
  }
  connect();
  onTestFinished(() => {
    open = false;
    socket.terminate();
  });
  return screen;
}
