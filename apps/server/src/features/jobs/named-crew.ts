import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields } from '@taxi/domain/common/refusals';
import type { Instant } from '@taxi/domain/common/time';
import type { NamedCrew } from '@taxi/domain/jobs/changes/name-driver';
import type { Take } from '@taxi/domain/jobs/inputs';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { plateKey } from '@taxi/domain/orgs/model';
import type { Context } from '../../context';
import { lockOrganisation, selectMembers } from '../../core/organisations';
import type { Transaction } from '../../db/database';
import { newId } from '../../runtime/secrets';
import { addDriverWithNoAccount } from '../orgs';

const USUAL_SEATS = 4;
const names = new Intl.Collator('es', { sensitivity: 'base' });

/** The provider's driver with no account who goes by this name, however it is typed. */
export async function driverNamed(tx: Transaction, orgId: string, name: string) {
  const members = await selectMembers(tx).where('orgId', '=', orgId).execute();
  return members.find(({ email, displayName }) => email === '' && names.compare(displayName, name) === 0);
}

/**
 * The driver and the car that a name and a plate stand for. Each is added to the provider the first time.
 * A car keeps its licence until another is given.
 */
export async function namedCrew(
  context: Context,
  tx: Transaction,
  { providerOrgId: orgId, passengers }: JobRecord,
  { driverName, plate, licenceNumber = '', licenceTown = '' }: Take,
  now: Instant,
): Promise<NamedCrew> {
  if (!driverName) throw badFields(fieldError('driverName', 'required'));
  if (!plate) throw badFields(fieldError('plate', 'required'));
  await lockOrganisation(tx, orgId);

  const driver =
    (await driverNamed(tx, orgId, driverName)) ??
    (await addDriverWithNoAccount(context, tx, { orgId, displayName: driverName }, now));

  const vehicle = await tx.sql
    .insertInto('vehicles')
    .values({
      id: newId(),
      orgId,
      plate: plate.toUpperCase(),
      plateKey: plateKey(plate),
      model: '',
      licenceNumber,
      licenceTown,
      seats: Math.max(USUAL_SEATS, passengers),
      equipment: [],
      active: true,
    })
    .onConflict((conflict) =>
      conflict.constraint('vehicles_plate').doUpdateSet({
        plateKey: plateKey(plate),
        ...(licenceNumber && { licenceNumber }),
        ...(licenceTown && { licenceTown }),
      }),
    )
    .returning(['id', 'plate', 'model', 'licenceNumber', 'licenceTown'])
    .executeTakeFirstOrThrow();
  return { driver, vehicle };
}
