import type { Seat, TakeSeat } from './types';

const trySeat = (name: string, number: number) =>
  new Promise<Seat | null>((answer, fail) => {
    const hold = (lock: Lock | null) =>
      lock ? new Promise<void>((leave) => answer({ number, leave })) : answer(null);
    navigator.locks.request(`${name} ${number}`, { ifAvailable: true }, hold).catch(fail);
  });

export const takeSeat: TakeSeat = async (name, wanted) => {
  // Browsers withhold locks from plain HTTP on a local network.
  if (!isSecureContext) return { number: 0, leave() {} };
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
