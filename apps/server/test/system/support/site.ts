import { onTestFinished } from 'vitest';
import { addMember, addVehicle, buildWorld, type Site } from '../../builders';
import { startMailbox } from '../../mailbox';

/** A mailbox that lasts as long as the test. */
export async function mailboxForTest() {
  const mailbox = await startMailbox();
  onTestFinished(() => mailbox.close());
  return mailbox;
}

/** The usual linked companies, with more drivers on duty, each with a car. */
export async function buildFleetWorld(site: Site, driverCount: number) {
  const world = await buildWorld(site);
  const crews = [{ driver: world.driver, vehicle: world.vehicle }];
  while (crews.length < driverCount) {
    crews.push({
      driver: await addMember(site, world.dispatcher, 'driver'),
      vehicle: await addVehicle(world.dispatcher),
    });
  }
  return { ...world, crews };
}
