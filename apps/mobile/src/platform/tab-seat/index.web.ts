import type { Seat, TakeSeat } from './types';

const lockSeat = (name: string, number: number) =>
  new Promise<Seat | null>((answer, fail) => {
    const hold = (lock: Lock | null) =>
      lock ? new Promise<void>((leave) => answer({ number, leave })) : answer(null);
    navigator.locks.request(`${name} ${number}`, { ifAvailable: true }, hold).catch(fail);
  });

const OBJECTION_MS = 150;

/** The seat is free if no tab objects in time. */
const askForSeat = (name: string, number: number) =>
  new Promise<Seat | null>((answer) => {
    const tabs = new BroadcastChannel(`${name} ${number}`);
    const silence = setTimeout(() => {
      tabs.onmessage = ({ data }) => data === 'wanted' && tabs.postMessage('taken');
      answer({ number, leave: () => tabs.close() });
    }, OBJECTION_MS);
    tabs.onmessage = () => {
      clearTimeout(silence);
      tabs.close();
      answer(null);
    };
    tabs.postMessage('wanted');
  });

export const takeSeat: TakeSeat = async (name, wanted) => {
  // Browsers withhold locks from plain HTTP on a local network.
  const trySeat = isSecureContext ? lockSeat : askForSeat;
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
