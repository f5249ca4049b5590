import { requestDetails, type Site } from '../../builders';
import { PatientClient, type Network } from './patient-client';
import { buildFleetWorld } from './site';

export type Companies = Awaited<ReturnType<typeof setUpCompanies>>;
export type FleetDriver = Companies['drivers'][number];

export async function setUpCompanies(network: Network, mailbox: Site['mailbox'], driverCount: number) {
  const world = await buildFleetWorld({ url: network.nextUrl(), mailbox }, driverCount);
  const patient = ({ token }: { token: string }) => new PatientClient(network, token);
  return {
    operator: patient(world.operator),
    dispatcher: patient(world.dispatcher),
    drivers: world.crews.map(({ driver, vehicle }) => ({
      client: patient(driver),
      driverId: driver.id,
      vehicleId: vehicle.id,
    })),
    request: (caseRef: string) => requestDetails({ caseRef, providerOrgId: world.dispatcher.orgId }),
  };
}
