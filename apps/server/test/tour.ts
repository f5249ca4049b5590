import { authApi } from '@taxi/domain/api/auth';
import { overviewApi, statementsApi, tariffsApi } from '@taxi/domain/api/billing';
import { deskApi } from '@taxi/domain/api/desk';
import type { Endpoint, ResponseOf } from '@taxi/domain/api/endpoint';
import { escalationApi } from '@taxi/domain/api/escalation';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { placesApi } from '@taxi/domain/api/places';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { jobLinksApi } from '@taxi/domain/api/job-links';
import { locationApi } from '@taxi/domain/api/location';
import { pushApi } from '@taxi/domain/api/notifications';
import { invitesApi, linksApi, membersApi, orgsApi } from '@taxi/domain/api/orgs';
import { partnerInvitesApi } from '@taxi/domain/api/partner-invites';
import { apiKeysApi, webhooksApi } from '@taxi/domain/api/partners';
import { privacyApi } from '@taxi/domain/api/privacy';
import { ridesApi } from '@taxi/domain/api/rides';
import { tripsApi } from '@taxi/domain/api/trips';
import { roadsApi } from '@taxi/domain/api/roads';
import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import { systemApi } from '@taxi/domain/api/system';
import { trackingApi } from '@taxi/domain/api/tracking';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { addMs, DAY, toInstant, wallClock } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import { TARIFF } from '../src/features/demo/cast';
import {
  addMember,
  addVehicle,
  advance,
  completionData,
  foundOrganisation,
  jobIn,
  requestDetails,
  signIn,
  type Site,
  unique,
  type World,
} from './builders';
import { type Client, createClient, type Input } from './client';
import { visitMessages } from './tour-messages';
import { listProvider, orderFrom } from './job-links';
import { visitAccounts } from './tour-accounts';
import { visitDirectory } from './tour-directory';
import { visitJoining } from './tour-joining';

/** Makes the call and gives its answer, doing whatever else it likes around it. */
export type Visit = <E extends Endpoint>(
  who: Client,
  endpoint: E,
  input?: Input<E>,
) => Promise<ResponseOf<E>>;

interface Tour extends World {
  site: Site;
  visit: Visit;
}

const now = () => toInstant(Date.now());
const dayOf = (at: string) => wallClock(at, DEFAULT_TIME_ZONE).date;
const on = <Body extends object>({ id, version }: Job, body?: Body) => ({
  params: { id },
  body: { version, ...body! },
});

async function visitPeople({ site, visit, dispatcher }: Tour) {
  const stranger = createClient(site.url);
  const email = `${unique()}@example.com`;
  await visit(stranger, systemApi.config);
  await visit(stranger, authApi.requestCode, { body: { email } });
  const { token } = await visit(stranger, authApi.signIn, {
    body: { email, code: await site.mailbox.nextCode(email) },
  });
  const person = createClient(site.url, token);

  const spare = await visit(dispatcher, invitesApi.create, {
    body: { email: `${unique()}@example.com`, role: 'driver' },
  });
  await visit(dispatcher, invitesApi.list);
  await visit(dispatcher, invitesApi.revoke, { params: spare });
  const invite = await dispatcher.call(invitesApi.create, { body: { email, role: 'driver' } });
  const member = await visit(person, invitesApi.accept, { body: { code: invite.code! } });
  await visit(person, authApi.updateMe, { body: { onDuty: true } });
  await visit(dispatcher, membersApi.update, { params: member, body: { phone: '600 000 000' } });
  await visit(dispatcher, membersApi.addDriver, { body: { displayName: 'Paco' } });
  await visit(dispatcher, membersApi.list);
  await visit(person, pushApi.webKey);
  await visit(person, pushApi.register, { body: { platform: 'android', token: unique() } });
  await visit(person, pushApi.test);
  await visit(person, pushApi.unregister);
  await visit(dispatcher, pushApi.unreachable);
  for (const endpoint of [authApi.me, authApi.sessions, authApi.signOutOthers, privacyApi.deleteAccount])
    await visit(person, endpoint);

  const partner = await visit(dispatcher, partnerInvitesApi.create, {
    body: { email: `${unique()}@example.com` },
  });
  await visit(dispatcher, partnerInvitesApi.list);
  await visit(dispatcher, partnerInvitesApi.revoke, { params: partner });
  const founder = await signIn(site);
  await visit(founder, partnerInvitesApi.founding);
  await visit(founder, orgsApi.create, { body: { type: 'provider', name: 'Taxis Sur', taxId: 'B12345674' } });
  await visit(founder, orgsApi.update, { body: { phone: '910 000 000' } });
  await visit(founder, linksApi.renewCode);
  await visit(founder, privacyApi.export);
  await visit(founder, statementsApi.close, { body: { month: dayOf(now()).slice(0, 7) } });
  await visit(founder, authApi.signOut);
}

async function visitRide(tour: Tour) {
  const { visit, operator, dispatcher, driver, vehicle } = tour;
  const spare = await visit(dispatcher, vehiclesApi.create, {
    body: { plate: unique(), model: 'Dacia Jogger', seats: 6 },
  });
  await visit(dispatcher, vehiclesApi.update, { params: spare, body: { seats: 5 } });
  await visit(driver, vehiclesApi.list);

  let job = await visit(operator, jobsApi.create, {
    body: { ...requestDetails(), providerOrgId: dispatcher.orgId },
  });
  const params = { id: job.id };
  job = await visit(dispatcher, jobsApi.advance, on(job, { toStatus: 'accepted' as const }));
  job = await visit(operator, jobsApi.edit, on(job, { notes: 'Two suitcases' }));
  job = await visit(dispatcher, jobsApi.promise, on(job, { promisedAt: addMs(now(), DAY) }));
  job = await visit(dispatcher, jobsApi.pencil, on(job, { driverId: driver.id }));
  await visit(driver, jobsApi.bookings);
  await visit(dispatcher, jobsApi.assignOptions, { params });
  job = await visit(dispatcher, jobsApi.assign, on(job, { driverId: driver.id, vehicleId: vehicle.id }));
  await visit(driver, jobsApi.markSeen, { params });
  await visit(driver, jobsApi.vehicleOptions, { params });
  job = await visit(driver, jobsApi.changeVehicle, on(job, { vehicleId: spare.id, reason: 'Flat tyre' }));
  job = await advance(dispatcher, job, 'en_route');
  job = await visit(driver, jobsApi.correctStepTime, {
    params,
    body: { toStatus: 'en_route', at: job.assignedAt! },
  });

  const passenger = createClient(tour.site.url);
  const { token } = await visit(operator, trackingApi.createLink, { params });
  await visit(driver, locationApi.ping, {
    body: { pings: [{ jobId: job.id, lat: 40.4, lng: -3.7, at: now() }] },
  });
  await visit(dispatcher, locationApi.drivers);
  await visit(operator, locationApi.trace, { params });
  await visit(operator, roadsApi.route, { params });
  await visit(operator, roadsApi.arrivals);
  await visit(operator, roadsApi.quote, { body: requestDetails() });
  await visit(passenger, trackingApi.view, { params: { token } });
  await visit(passenger, trackingApi.sendPosition, { params: { token }, body: { lat: 40.418, lng: -3.7 } });
  job = await visit(operator, jobsApi.acceptPickup, on(job));
  await visit(operator, trackingApi.revokeLinks, { params });

  job = await visit(operator, jobsApi.requestCancel, on(job, { reason: 'Repaired' }));
  job = await visit(dispatcher, jobsApi.declineCancel, on(job));
  job = await visit(driver, jobsApi.reportNoShow, on(await advance(driver, job, 'on_site')));
  job = await advance(driver, job, 'passenger_on_board');
  job = await visit(driver, jobsApi.complete, on(job, completionData(job)));
  job = await visit(dispatcher, jobsApi.editCompletion, on(job, { tollsEur: 3.45 }));
  await visit(driver, jobsApi.lateReport, { params, body: { toStatus: 'on_site' } });

  await visit(dispatcher, jobsApi.get, { params });
  await visit(dispatcher, jobsApi.list);
  await visit(dispatcher, alertsApi.list);
  await visit(dispatcher, routeSheetsApi.ofJob, { params });
  await visit(dispatcher, routeSheetsApi.ofDay, { query: { day: dayOf(job.scheduledAt) } });
  return job;
}

async function visitTrip(tour: Tour) {
  const { visit, operator, dispatcher, driver } = tour;
  const stops = [{ address: 'Atocha', lat: 40.407, lng: -3.691 }];
  const depot = { destAddress: 'Depot', destLat: 40.3, destLng: -3.73 };
  const bar = { pickupAddress: 'The bar opposite', pickupLat: 40.42, pickupLng: -3.7 };
  let job = await operator.call(jobsApi.edit, on(await jobIn(tour, 'on_site'), { stops }));
  job = await visit(operator, tripsApi.clientMoved, on(job, bar));
  job = await visit(driver, tripsApi.proposeDestination, on(job, depot));
  job = await visit(operator, tripsApi.dropProposal, on(job));
  job = await driver.call(tripsApi.proposeDestination, on(job, depot));
  job = await visit(operator, tripsApi.approveDestination, on(job));
  job = await visit(
    driver,
    tripsApi.tapStop,
    on(await advance(driver, job, 'passenger_on_board'), { index: 0 }),
  );
  await advance(dispatcher, job, 'cancelled', { reason: 'Picked up by family' });
}

async function visitMishaps(tour: Tour) {
  const { visit, dispatcher, driver } = tour;
  const reason = 'A slip';
  let job = await visit(driver, ridesApi.undo, on(await jobIn(tour, 'on_site')));
  const params = { id: job.id };
  const step = { toStatus: 'en_route' as const, at: job.assignedAt!, reason };
  job = await visit(dispatcher, ridesApi.setStepTime, on(job, step));
  job = await advance(dispatcher, job, 'cancelled', { reason });
  job = await visit(dispatcher, ridesApi.addCharge, on(job, { outcome: 'no_show' as const, chargeEur: 15 }));
  await driver.call(jobsApi.lateReport, { params, body: completionData(job) });
  const { items } = await visit(dispatcher, ridesApi.openClaims);
  const eventId = items.find(({ jobId }) => jobId === job.id)!.id;
  await visit(dispatcher, ridesApi.declineReport, { params, body: { eventId } });
  await visit(dispatcher, ridesApi.acceptReport, on(job, { eventId }));
  await visit(driver, ridesApi.askForCorrection, { params, body: { reason } });
  job = await visit(driver, ridesApi.handBack, on(await jobIn(tour, 'assigned'), { reason }));
  await advance(dispatcher, job, 'cancelled', { reason });
}

async function visitBilling({ visit, operator, dispatcher }: Tour, job: Job) {
  const day = dayOf(job.completion!.dropoffAt);
  const tariff = await visit(dispatcher, tariffsApi.save, { body: { ...TARIFF, startsOn: day } });
  await visit(operator, tariffsApi.list);
  await visit(dispatcher, tariffsApi.remove, { params: tariff });

  const scope = { month: day.slice(0, 7), with: dispatcher.orgId };
  const { lines } = await visit(operator, statementsApi.get, { query: scope });
  const params = { id: lines.find(({ jobId }) => jobId === job.id)!.id };
  await visit(operator, statementsApi.summary, { query: scope });
  await visit(operator, statementsApi.dispute, { params, body: { reason: 'Too far' } });
  const adjustment = await visit(dispatcher, statementsApi.adjust, {
    params,
    body: { fareEur: -5, reason: 'Agreed' },
  });
  await visit(operator, statementsApi.ofJob, { params: job });
  await visit(operator, statementsApi.approve, { params: adjustment, body: {} });
  await visit(operator, statementsApi.disputeAll, { body: { ...scope, reason: 'To be checked' } });
  await visit(operator, statementsApi.approveAll, { body: scope });
  await visit(dispatcher, overviewApi.get, { query: { from: dayOf(addMs(now(), -29 * DAY)), to: day } });
  await visit(operator, privacyApi.eraseClient, { body: { clientPhone: job.clientPhone } });
}

async function visitPartners(tour: Tour) {
  const { site, visit, operator, dispatcher } = tour;
  const key = await visit(operator, apiKeysApi.create, { body: { name: 'Claims' } });
  await visit(operator, apiKeysApi.list);
  await visit(operator, apiKeysApi.revoke, { params: key });
  await visit(operator, escalationApi.save, { body: await visit(operator, escalationApi.get) });
  await visit(operator, geocodeApi.search, { query: { q: 'atocha' } });
  await visit(operator, geocodeApi.credits);
  await visit(operator, geocodeApi.region);
  await visit(operator, geocodeApi.map);
  const depot = await visit(operator, placesApi.create, {
    body: { name: 'Depósito', address: 'Calle Ejemplo 5, Madrid', lat: 40.42, lng: -3.7 },
  });
  await visit(operator, placesApi.update, { params: depot, body: { name: 'Depósito norte' } });
  await visit(operator, placesApi.list);
  await visit(operator, placesApi.remove, { params: depot });

  // The server's own address is a receiver that is sure to be on loopback.
  const webhook = await visit(operator, webhooksApi.create, { body: { url: `${site.url}/nowhere` } });
  const owner = await foundOrganisation(site, 'provider', { drives: true });
  const code = await visit(owner, linksApi.code);
  await visit(operator, linksApi.preview, { query: code });
  await visit(operator, linksApi.create, { body: code });
  await visit(operator, linksApi.list);
  const rejected = await jobIn(tour, 'rejected');
  const { items: alerts } = await visit(operator, deskApi.openAlerts);
  await visit(operator, deskApi.dealWithAlerts, { body: { ids: alerts.map(({ id }) => id) } });
  const relief = await addMember(site, operator, 'operator');
  const given = await visit(operator, deskApi.changeOwner, on(rejected, { ownerId: relief.id }));
  await visit(operator, jobsApi.noTaxiNeeded, on(given));
  await visit(relief, deskApi.handOver, { body: { ownerId: operator.id } });
  const forwarded = await visit(
    operator,
    jobsApi.forward,
    on(await jobIn(tour, 'received'), { providerOrgId: owner.orgId }),
  );
  await Promise.all([addVehicle(owner), owner.call(authApi.updateMe, { body: { onDuty: true } })]);
  await visit(owner, jobsApi.take, on(forwarded));
  await visit(operator, linksApi.unlink, { params: { id: owner.orgId } });
  await visit(dispatcher, jobsApi.phoneIn, { body: { ...requestDetails(), customerName: 'Hotel Sol' } });

  await visit(operator, webhooksApi.list);
  const { items } = await visit(operator, webhooksApi.deliveries, { params: webhook });
  await visit(operator, webhooksApi.resend, { params: { id: webhook.id, deliveryId: items[0]!.id } });
  await visit(operator, webhooksApi.update, { params: webhook, body: { active: false } });
  await visit(operator, webhooksApi.remove, { params: webhook });
}

async function visitJobLink({ site, visit, operator }: Tour) {
  const { id } = await orderFrom(operator, await listProvider(operator));
  const { token } = await visit(operator, jobLinksApi.create, { params: { id } });
  await visit(createClient(site.url, token), jobLinksApi.view);
  await visit(operator, jobLinksApi.revoke, { params: { id } });
}

/** Calls every endpoint once, each as someone who may. The server must allow webhooks to 127.0.0.1. */
export async function tourApi(site: Site, world: World, visit: Visit): Promise<void> {
  const tour = { ...world, site, visit };
  await visitPeople(tour);
  await visitBilling(tour, await visitRide(tour));
  await visitMessages(tour);
  await visitMishaps(tour);
  await visitTrip(tour);
  await visitPartners(tour);
  await visitDirectory(tour);
  await visitJobLink(tour);
  await visitJoining(tour);
  await visitAccounts(tour);
}
