import { z } from 'zod';
import { Id, type Language, Timestamp } from '../common/fields';
import { wallClock } from '../common/time';
import { clocksAgree, zoneName } from '../common/zones';
import type { Actor } from '../orgs/access';
import { alertsForFailedText } from '../texts/outcomes';
import type { Job, JobEvent } from './model';

type Party = 'dispatchers' | 'operators' | 'driver' | 'formerDriver';

/** Each kind of alert: who gets it, and its title. */
const KINDS = {
  new_job: { to: ['dispatchers'], en: 'New job', es: 'Nuevo servicio' },
  assigned: { to: ['driver'], en: 'Job assigned to you', es: 'Tienes un servicio' },
  unassigned: { to: ['formerDriver'], en: 'Job reassigned', es: 'Servicio reasignado' },
  rejected: { to: ['operators'], en: 'Request rejected', es: 'Solicitud rechazada' },
  cancelled: { to: ['driver', 'dispatchers'], en: 'Job cancelled', es: 'Servicio cancelado' },
  cancelled_by_provider: {
    to: ['operators'],
    en: 'Cancelled by the provider',
    es: 'Cancelado por el proveedor',
  },
  cancel_agreed: { to: ['operators'], en: 'Cancelled as you asked', es: 'Cancelado, como pediste' },
  edited: { to: ['driver', 'dispatchers'], en: 'Job changed', es: 'Servicio modificado' },
  client_moved: {
    to: ['driver', 'dispatchers', 'operators'],
    en: 'The client has moved',
    es: 'El cliente se ha movido',
  },
  destination_proposed: {
    to: ['operators', 'dispatchers'],
    en: 'Another destination proposed',
    es: 'Proponen otro destino',
  },
  destination_approved: {
    to: ['driver', 'dispatchers'],
    en: 'New destination approved',
    es: 'Nuevo destino aprobado',
  },
  destination_declined: {
    to: ['driver', 'dispatchers'],
    en: 'New destination declined',
    es: 'Nuevo destino denegado',
  },
  price_offered: {
    to: ['dispatchers', 'operators'],
    en: 'Another price offered',
    es: 'Proponen otro precio',
  },
  price_agreed: {
    to: ['driver', 'dispatchers', 'operators'],
    en: 'New price agreed',
    es: 'Nuevo precio acordado',
  },
  price_kept: {
    to: ['dispatchers', 'operators'],
    en: 'The price stays as it was',
    es: 'El precio se queda como estaba',
  },
  vehicle_changed: { to: ['driver'], en: 'Vehicle changed', es: 'Cambio de vehículo' },
  cancel_requested: { to: ['dispatchers'], en: 'Cancellation requested', es: 'Piden cancelar un servicio' },
  cancel_declined: { to: ['operators'], en: 'Cancellation declined', es: 'Cancelación denegada' },
  no_show: { to: ['dispatchers'], en: 'Passenger not there', es: 'El pasajero no aparece' },
  late_report: { to: ['dispatchers'], en: 'Late report from a driver', es: 'Parte tardío de un conductor' },
  late_pickup: {
    to: ['operators'],
    en: 'The cancelled taxi picked the client up',
    es: 'El taxi cancelado ha recogido al cliente',
  },
  late_pickup_undone: {
    to: ['operators'],
    en: 'The client was not picked up after all',
    es: 'Al final no han recogido al cliente',
  },
  handed_back: {
    to: ['dispatchers'],
    en: 'A driver handed a job back',
    es: 'Un conductor devuelve un servicio',
  },
  step_undone: { to: ['driver'], en: 'A step was taken back', es: 'Se ha deshecho un paso' },
  correction_requested: {
    to: ['dispatchers'],
    en: 'A driver asks for a correction',
    es: 'Un conductor pide una corrección',
  },
  pickup_suggested: {
    to: ['dispatchers', 'operators'],
    en: 'The passenger sent their position',
    es: 'El pasajero ha enviado su ubicación',
  },
  operator_message: {
    to: ['dispatchers', 'driver'],
    en: 'Message from the company',
    es: 'Mensaje de la compañía',
  },
  dispatcher_message: {
    to: ['operators', 'driver'],
    en: 'Message from the dispatcher',
    es: 'Mensaje del coordinador',
  },
  driver_message: {
    to: ['dispatchers', 'operators'],
    en: 'Message from the driver',
    es: 'Mensaje del conductor',
  },
  handed_over: {
    to: ['operators'],
    en: 'A colleague gave you a request',
    es: 'Un compañero te ha pasado una solicitud',
  },
  shift_handed_over: {
    to: ['operators'],
    en: 'A colleague handed you their shift',
    es: 'Un compañero te ha pasado su turno',
  },
  operator_note: { to: ['operators'], en: 'Note from a colleague', es: 'Nota de un compañero' },
  dispatcher_note: { to: ['dispatchers'], en: 'Note from a colleague', es: 'Nota de un compañero' },
  complaint: {
    to: ['dispatchers', 'operators'],
    en: 'Complaint about a job',
    es: 'Reclamación sobre un servicio',
  },
  complaint_resolved: {
    to: ['dispatchers', 'operators'],
    en: 'Complaint resolved',
    es: 'Reclamación resuelta',
  },
  text_failed: {
    to: ['operators'],
    en: 'The provider has not been told: call them',
    es: 'El proveedor no está avisado: llámalo',
  },
  still_waiting: { to: ['dispatchers'], en: 'A job is still waiting', es: 'Un servicio sigue esperando' },
  unanswered: { to: ['operators'], en: 'No answer from the provider', es: 'El proveedor no responde' },
  link_unsent: { to: ['operators'], en: 'Send the provider its link', es: 'Envía el enlace al proveedor' },
  nobody_left: {
    to: ['operators'],
    en: 'No provider left: find a taxi',
    es: 'No quedan proveedores: busca un taxi',
  },
  due_without_driver: {
    to: ['dispatchers'],
    en: 'Due soon with no driver',
    es: 'Servicio próximo sin conductor',
  },
  stranded: {
    to: ['dispatchers'],
    en: 'A job has lost its driver or car',
    es: 'Un servicio se ha quedado sin conductor o sin coche',
  },
  unseen: {
    to: ['dispatchers'],
    en: 'The driver has not seen the job',
    es: 'El conductor no ha visto el servicio',
  },
  will_be_late: {
    to: ['dispatchers', 'operators'],
    en: 'The taxi will be late',
    es: 'El taxi llegará tarde',
  },
  promise_passed: {
    to: ['dispatchers', 'operators'],
    en: 'Arrival time has passed',
    es: 'Ha pasado la hora de llegada',
  },
} as const satisfies Record<string, { to: Party[] } & Record<Language, string>>;

export type AlertKind = keyof typeof KINDS;

/** The same id arrives by socket, by polling and by push, so a device shows it once. */
export const Alert = z.object({
  id: Id,
  kind: z.enum(Object.keys(KINDS) as AlertKind[]),
  jobId: Id,
  scheduledAt: Timestamp,
  pickupAddress: z.string(),
  pickupTimeZone: z.string().nullable(),
  createdAt: Timestamp,
});
export type Alert = z.infer<typeof Alert>;

/** In one organisation: everyone with `role`, and `memberId`, but never the one who caused it. */
export interface Audience {
  orgId: string;
  role: 'dispatcher' | 'operator' | null;
  memberId: string | null;
  exceptMemberId: string | null;
}

export const isInAudience = (member: Pick<Actor, 'id' | 'orgId' | 'role'>, audience: Audience): boolean =>
  member.orgId === audience.orgId &&
  member.id !== audience.exceptMemberId &&
  (member.role === audience.role || member.id === audience.memberId);

/** A provider with no account has no dispatcher to deal with these, so the company does. */
const FOR_THE_PROXY: AlertKind[] = ['no_show', 'late_report', 'due_without_driver'];

export function audiencesOf(
  kind: AlertKind,
  job: Job,
  {
    causedBy = null,
    formerDriverId = null,
  }: { causedBy?: string | null; formerDriverId?: string | null } = {},
): Audience[] {
  const to: readonly Party[] = job.byLink && FOR_THE_PROXY.includes(kind) ? ['operators'] : KINDS[kind].to;
  const driverId = to.includes('formerDriver') ? formerDriverId : to.includes('driver') ? job.driverId : null;
  const memberId = driverId === causedBy ? null : driverId;
  const role = to.includes('dispatchers') ? 'dispatcher' : null;

  const audiences: Audience[] = [];
  if (role || memberId)
    audiences.push({ orgId: job.providerOrgId, role, memberId, exceptMemberId: causedBy });
  if (to.includes('operators') && job.assistanceOrgId) {
    audiences.push({
      orgId: job.assistanceOrgId,
      role: 'operator',
      memberId: null,
      exceptMemberId: causedBy,
    });
  }
  return audiences;
}

const KINDS_BY_EVENT: Partial<Record<JobEvent['type'], AlertKind[]>> = {
  edit: ['edited'],
  client_moved: ['client_moved'],
  destination_proposed: ['destination_proposed'],
  destination_approved: ['destination_approved'],
  destination_declined: ['destination_declined'],
  price_offered: ['price_offered'],
  price_agreed: ['price_agreed'],
  price_kept: ['price_kept'],
  vehicle_change: ['vehicle_changed'],
  cancel_request: ['cancel_requested'],
  cancel_request_declined: ['cancel_declined'],
  no_show: ['no_show'],
  late_report: ['late_report'],
  late_pickup: ['late_pickup'],
  late_pickup_undone: ['late_pickup_undone'],
  hand_back: ['handed_back'],
  undo: ['step_undone'],
  correction_request: ['correction_requested'],
  pickup_suggestion: ['pickup_suggested'],
};

export function alertKindsOf(
  event: Pick<JobEvent, 'type' | 'fromValue' | 'toValue'>,
  before: Job | null,
  after: Job,
): AlertKind[] {
  if (event.type === 'assignment') {
    return before?.driverId && before.driverId !== after.driverId ? ['assigned', 'unassigned'] : ['assigned'];
  }
  if (event.type === 'text_or_call') return alertsForFailedText(event);
  if (event.type === 'report_accepted')
    return before?.closedAt === null && before.driverId !== after.driverId ? ['unassigned'] : [];
  if (event.type !== 'status') return KINDS_BY_EVENT[event.type] ?? [];
  if (event.toValue === 'received') return ['new_job'];
  if (event.toValue === 'rejected') return ['rejected'];
  if (event.toValue !== 'cancelled') return [];
  if (before?.cancelRequestReason) return ['cancelled', 'cancel_agreed'];
  return after.cancelledBy === 'dispatcher' ? ['cancelled', 'cancelled_by_provider'] : ['cancelled'];
}

const PICKUP: Record<Language, string> = { en: 'Pickup', es: 'Recogida' };

/** Alerts show on locked screens, so they never carry the passenger's name or phone. */
export function alertText(
  alert: Alert,
  language: Language,
  readerZone: string,
): { title: string; body: string } {
  const timeZone = alert.pickupTimeZone ?? readerZone;
  const note = clocksAgree(timeZone, readerZone, alert.scheduledAt)
    ? ''
    : ` (${zoneName(timeZone, language)})`;
  const { date, time } = wallClock(alert.scheduledAt, timeZone);
  const isToday = date === wallClock(alert.createdAt, timeZone).date;
  const when = isToday ? time : `${date.slice(8)}/${date.slice(5, 7)} ${time}`;
  return {
    title: KINDS[alert.kind][language],
    body: `${PICKUP[language]} ${when}${note} – ${alert.pickupAddress}`,
  };
}
