import { Vehicle } from '@taxi/domain/orgs/model';
import type { Executor } from '../db/database';

export const VEHICLE_FIELDS = Vehicle.keyof().options;

export const selectVehicles = ({ sql }: Executor, orgId: string) =>
  sql.selectFrom('vehicles').select(VEHICLE_FIELDS).where('orgId', '=', orgId);

export const findVehicle = (executor: Executor, orgId: string, id: string) =>
  selectVehicles(executor, orgId).where('id', '=', id).executeTakeFirst();

export const activeVehicles = (executor: Executor, orgId: string) =>
  selectVehicles(executor, orgId).where('active', '=', true).orderBy('id').execute();
