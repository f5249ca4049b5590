import { MAX_RECORDS_PER_CLAIM } from '@taxi/domain/api/claims';
import { phoneNumbers } from '@taxi/domain/common/phone';
import { sql as raw } from 'kysely';
import type { Executor } from '../../db/database';
import { hashSecret } from '../../runtime/secrets';

/** The providers with no account that are still in their company's directory. */
export const selectUnclaimed = ({ sql }: Executor) =>
  sql
    .selectFrom('organisations as record')
    .innerJoin('organisations as company', 'company.id', 'record.listedBy')
    .innerJoin('providerLinks as link', 'link.providerOrgId', 'record.id')
    .innerJoin('providerProfiles as profile', 'profile.providerOrgId', 'record.id')
    .where('link.active', '=', true)
    .select(['record.id', 'record.name', 'record.taxId', 'record.phone', 'profile.email', 'profile.language'])
    .select(['company.id as companyId', 'company.name as companyName'])
    .orderBy('record.id');

export type Unclaimed = Awaited<ReturnType<ReturnType<typeof selectUnclaimed>['execute']>>[number];

/** A code dies when the company corrects the contact, which may have been a stranger's. */
export const contactHash = ({ phone, email }: Unclaimed): string => hashSecret(`${phone} ${email}`);

/** `contact` is an address, or a number in international form. */
export async function recordsWithContact(executor: Executor, contact: string): Promise<Unclaimed[]> {
  const unclaimed = selectUnclaimed(executor).limit(MAX_RECORDS_PER_CLAIM);
  if (contact.includes('@')) return unclaimed.where('profile.email', '=', contact).execute();
  const digits = phoneNumbers(contact)[0]?.national ?? contact;
  const alike = await unclaimed
    .where(raw`regexp_replace(record.phone, '[^0-9]', '', 'g')`, 'like', `%${digits}%`)
    .execute();
  return alike.filter(({ phone }) =>
    phoneNumbers(phone).some(({ international }) => international === contact),
  );
}
