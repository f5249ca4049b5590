import type { attention as en } from '../en/attention';
import type { Translation } from '../translation';

export const attention: Translation<typeof en> = {
  link_report: 'Parte tardío del proveedor',
  link_unsent: 'Enlace sin enviar',
  text_failed: 'Proveedor sin avisar',
  nobody_left: 'No quedan proveedores',
  late_pickup: 'Puede que ya tenga taxi',
  needs_taxi: 'Sin taxi',
  late: 'Con retraso',
  unanswered: 'Sin respuesta',
  cancel_requested: 'Piden cancelar',
  destination_proposed: 'Proponen otro destino',
  no_show: 'No se presenta',
  due_without_driver: 'Falta conductor',
  will_be_late: 'Llegará tarde',
  provider_offers_price: 'Proponen un precio',
  company_offers_price: 'Proponen un precio',
  new_request: 'Nueva solicitud',
  unread_message: 'Mensaje sin leer',
  complaint: 'Reclamación abierta',
  late_report: 'Parte del conductor',
};
