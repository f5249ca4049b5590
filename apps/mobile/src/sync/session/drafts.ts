import { storage } from '@/platform/storage';

/** Where a form keeps what this member has typed and not sent. */
export const draftKey = (memberId: string, name: string) => `draft.${memberId}.${name}`;

/** Drafts hold clients' details, so they leave a shared desk with the person who typed them. */
export async function eraseDrafts(memberId: string) {
  const keys = (await storage.keys()).filter((key) => key.startsWith(draftKey(memberId, '')));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
