import type { Language } from '@taxi/domain/common/fields';
import { Refusal } from '@taxi/domain/common/refusals';
import { addMs, DAY, MINUTE } from '@taxi/domain/common/time';
import { isPermitted } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { nameForMail } from '../../core/mail/messages';
import { selectMembers } from '../../core/organisations';
import type { Transaction } from '../../db/database';
import { spend } from '../../runtime/limits';
import { loadChanges } from './agreements';

/** Time for a provider to put a slip right before anyone is told. */
const DELAY_MS = 10 * MINUTE;
const BY_PAIR = { name: 'mail about new prices', max: 1, perMs: DAY };

const wordsOf = (language: Language, name: string, url: string) =>
  ({
    en: {
      subject: `${name} proposes new prices`,
      text: `${name} has proposed new prices. Until you accept them, your jobs go by those agreed before.\n\nSee what changes, and answer: ${url}`,
    },
    es: {
      subject: `${name} propone precios nuevos`,
      text: `${name} ha propuesto precios nuevos. Hasta que los aceptes, tus servicios siguen con los ya acordados.\n\nMira qué cambia y responde: ${url}`,
    },
  })[language];

/** Call it when a provider changes its tariffs. */
export type AnnounceOffers = (tx: Transaction, providerOrgId: string) => Promise<void>;

/** Mails those who can accept a provider's new prices, at each company that has not answered them. */
export function createOfferMail({ db, clock, config, mailer, tasks }: Context): AnnounceOffers {
  const task = tasks.define('tariff_offers', async ({ providerOrgId }: { providerOrgId: string }) => {
    const now = clock.now();
    for (const { assistanceOrgId, providerName, declined } of await loadChanges(db, { providerOrgId }, now)) {
      if (declined) continue;
      const members = await selectMembers(db)
        .innerJoin('users as person', 'person.id', 'userId')
        .select('person.language')
        .where((member) => member.and({ orgId: assistanceOrgId, active: true }))
        .execute();
      try {
        await spend(db, BY_PAIR, `${providerOrgId} ${assistanceOrgId}`, now);
      } catch (error) {
        if (error instanceof Refusal) continue;
        throw error;
      }
      for (const actor of members) {
        if (!isPermitted({ actor, userId: actor.userId }, 'assistanceBilling')) continue;
        const url = `${config.publicUrl}/app/tariffs`;
        mailer.send({ to: actor.email, ...wordsOf(actor.language, nameForMail(providerName), url) });
      }
    }
    return undefined;
  });
  return (tx, providerOrgId) =>
    tasks.enqueue(tx, task({ providerOrgId }, { runAt: addMs(clock.now(), DELAY_MS) }));
}
