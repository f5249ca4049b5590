import { DAY } from '@taxi/domain/common/time';
import type { Seat, TakeSeat } from './types';

const lockSeat = (name: string, number: number) =>
  new Promise<Seat | null>((answer, fail) => {
    const hold = (lock: Lock | null) =>
      lock ? new Promise<void>((leave) => answer({ number, leave })) : answer(null);
    navigator.locks.request(`${name} ${number}`, { ifAvailable: true }, hold).catch(fail);
  });

const ANSWER_MS = 500;

const isAnsweredOn = (channel: BroadcastChannel) =>
  new Promise<boolean>((answer) => {
    channel.onmessage = () => answer(true);
    channel.postMessage('anyone?');
    setTimeout(() => answer(false), ANSWER_MS);
  });

/**
 * A tab marks its seat with the time. One that crashed leaves its mark, which it knows again and others outwait.
 * A duplicated tab knows its original's mark too, so it asks whether that one is still there.
 */
async function markSeat(name: string, number: number): Promise<Seat | null> {
  const key = `${name} ${number}`;
  const found = localStorage.getItem(key);
  if (found && found !== sessionStorage.getItem(key) && Date.now() - Number(found) < DAY) return null;
  const channel = new BroadcastChannel(key);
  if (found && (await isAnsweredOn(channel))) {
    channel.close();
    return null;
  }
  channel.onmessage = ({ data }) => data === 'anyone?' && channel.postMessage('taken');

  const mark = String(Date.now());
  localStorage.setItem(key, mark);
  sessionStorage.setItem(key, mark);
  function leave() {
    channel.close();
    removeEventListener('pagehide', leave);
    if (localStorage.getItem(key) === mark) localStorage.removeItem(key);
  }
  addEventListener('pagehide', leave);
  return { number, leave };
}

export const takeSeat: TakeSeat = async (name, wanted) => {
  // Browsers withhold locks from plain HTTP on a local network.
  const trySeat = isSecureContext ? lockSeat : markSeat;
  const isOwn = (number: number) => Number(String(number) === sessionStorage.getItem(name));
  const first = [...wanted].sort((a, b) => isOwn(b) - isOwn(a));
  for (let turn = 0; ; turn++) {
    const seat = await trySeat(name, first[turn] ?? turn - first.length);
    if (seat) {
      sessionStorage.setItem(name, String(seat.number));
      return seat;
    }
  }
};
