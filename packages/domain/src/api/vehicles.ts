import { z } from 'zod';
import { optionalText } from '../common/fields';
import { Equipment, Licence, MAX_SEATS, Plate, Vehicle } from '../orgs/model';
import { ById, endpoint, pageOf, PageQuery } from './endpoint';

const VehicleDetails = z.object({
  plate: Plate,
  model: optionalText(120).optional(),
  ...Licence.shape,
  seats: z.int().min(1).max(MAX_SEATS),
  equipment: z.array(Equipment).max(Equipment.options.length).optional(),
  active: z.boolean().optional(),
});

export const vehiclesApi = {
  list: endpoint({
    method: 'GET',
    path: '/vehicles',
    summary: "List your provider's vehicles",
    permission: 'providerMember',
    query: PageQuery,
    response: pageOf(Vehicle),
  }),
  create: endpoint({
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle',
    permission: 'providerAdmin',
    body: VehicleDetails,
    status: 201,
    response: Vehicle,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/vehicles/:id',
    summary: 'Edit or deactivate a vehicle',
    permission: 'providerAdmin',
    params: ById,
    body: VehicleDetails.partial(),
    response: Vehicle,
  }),
};
