import { MINUTE } from '@taxi/domain/common/time';
import type { MailDelivery } from '@taxi/domain/orgs/model';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '@/platform/storage';

const CODE_LIFE_MS = 10 * MINUTE;

interface AwaitedCode {
  email: string;
  delivery?: MailDelivery;
  expiresAt: number;
}
type State = { awaited: AwaitedCode | null };

/** Stored, because a phone may close the app, or a browser reload it, while its owner is reading the mail. */
export const useAwaitedCode = create<State>()(
  persist((): State => ({ awaited: null }), {
    name: 'awaited-code',
    storage: createJSONStorage(() => storage),
    onRehydrateStorage: () => (state) => {
      if (state?.awaited && state.awaited.expiresAt <= Date.now()) stopAwaitingCode();
    },
  }),
);

export const awaitCode = (email: string, delivery?: MailDelivery) =>
  useAwaitedCode.setState({ awaited: { email, delivery, expiresAt: Date.now() + CODE_LIFE_MS } });

export function stopAwaitingCode() {
  useAwaitedCode.setState({ awaited: null });
}
