import type { Migration } from '../migrate';
import { sql as organisations } from './001-organisations';
import { sql as jobs } from './002-jobs';
import { sql as runtime } from './003-runtime';
import { sql as addresses } from './004-addresses';
import { sql as billing } from './005-billing';
import { sql as partners } from './006-partners';
import { sql as accounts } from './007-accounts';
import { sql as fleet } from './008-fleet';
import { sql as leasesAndOrder } from './009-leases-and-order';
import { sql as strangers } from './010-strangers';
import { sql as lateRides } from './011-late-rides';
import { sql as quotes } from './012-quotes';
import { sql as pushRefusals } from './013-push-refusals';
import { sql as mapExtracts } from './014-map-extracts';
import { sql as erasureAndOrder } from './015-erasure-and-order';
import { sql as needsTaxi } from './016-needs-taxi';
import { sql as places } from './017-places';
import { sql as directory } from './018-directory';
import { sql as textsAndCalls } from './019-texts-and-calls';
import { sql as agreedPrices } from './020-agreed-prices';
import { sql as officialTariffs } from './021-official-tariffs';
import { sql as trips } from './022-trips';
import { sql as messagesAndPhotos } from './023-messages-and-photos';
import { sql as ownersAndOpenAlerts } from './024-owners-and-open-alerts';
import { sql as jobLinks } from './025-job-links';
import { sql as invitedDrivers } from './026-invited-drivers';

/** In order. A released migration is never edited: add another. */
export const migrations: Migration[] = [
  { name: '001-organisations', sql: organisations },
  { name: '002-jobs', sql: jobs },
  { name: '003-runtime', sql: runtime },
  { name: '004-addresses', sql: addresses },
  { name: '005-billing', sql: billing },
  { name: '006-partners', sql: partners },
  { name: '007-accounts', sql: accounts },
  { name: '008-fleet', sql: fleet },
  { name: '009-leases-and-order', sql: leasesAndOrder },
  { name: '010-strangers', sql: strangers },
  { name: '011-late-rides', sql: lateRides },
  { name: '012-quotes', sql: quotes },
  { name: '013-push-refusals', sql: pushRefusals },
  { name: '014-map-extracts', sql: mapExtracts },
  { name: '015-erasure-and-order', sql: erasureAndOrder },
  { name: '016-needs-taxi', sql: needsTaxi },
  { name: '017-places', sql: places },
  { name: '018-directory', sql: directory },
  { name: '019-texts-and-calls', sql: textsAndCalls },
  { name: '020-agreed-prices', sql: agreedPrices },
  { name: '021-official-tariffs', sql: officialTariffs },
  { name: '022-trips', sql: trips },
  { name: '023-messages-and-photos', sql: messagesAndPhotos },
  { name: '024-owners-and-open-alerts', sql: ownersAndOpenAlerts },
  { name: '025-job-links', sql: jobLinks },
  { name: '026-invited-drivers', sql: invitedDrivers },
];
