import type { job as english } from '../en/job';
import type { Translation } from '../translation';

export const job: Translation<typeof english> = {
  "title": "Servicio",
  "titleWithCase": "Expediente {{caseRef}}",
  "map": "Mapa del trayecto",
  "client": "Cliente",
  "company": "Compañía",
  "provider": "Proveedor",
  "phonedInBy": "Encargado por teléfono",
  "driver": "Conductor",
  "vehicle": "Vehículo",
  "completion": "Cierre",
  "call": "Llamar a {{name}}, {{phone}}",
  "cap": "Límite {{amount}}",
  "taken": "El servicio es tuyo",
  "needsConnection": "Hace falta conexión.",
  "action": {
    "take": "Aceptar y hacerlo yo",
    "takeAccepted": "Hacerlo yo",
    "accept": "Aceptar",
    "reject": "Rechazar",
    "assign": "Asignar",
    "reassign": "Reasignar",
    "forward": "Enviar a otro proveedor",
    "print": "Imprimir",
    "pencil": "Preasignar",
    "promise": "Indicar llegada",
    "changeVehicle": "Cambiar vehículo",
    "editCompletion": "Corregir el cierre",
    "edit": "Editar",
    "sharePdf": "Compartir PDF",
    "copy": "Duplicar",
    "returnTrip": "Viaje de vuelta",
    "requestCancel": "Pedir cancelación",
    "cancel": "Cancelar servicio"
  },
  "need": {
    "child_seat": "Silla infantil",
    "wheelchair": "Silla de ruedas",
    "pet": "Mascota",
    "luggage": "Equipaje"
  },
  "urgency": {
    "cancel_requested": "Piden cancelar",
    "no_show": "No se presenta",
    "unanswered": "Sin respuesta",
    "late": "Con retraso",
    "due_without_driver": "Falta conductor"
  },
  "stranded": {
    "driver": "Conductor dado de baja",
    "driverAdvice": "Reasigna el servicio o marca tú los pasos.",
    "vehicle": "Vehículo dado de baja",
    "vehicleAdvice": "Cambia el vehículo si ya no está circulando."
  },
  "assign": {
    "title": "Asignar conductor",
    "reassignTitle": "Reasignar el servicio",
    "confirmNamed": "Asignar a {{name}}",
    "done": "Asignado a {{name}}",
    "find": "Buscar entre {{count}}",
    "positionUnknown": "Posición desconocida",
    "free": "Sin servicios",
    "jobs_one": "{{count}} servicio",
    "jobs_other": "{{count}} servicios",
    "pencilled": "Preasignado",
    "currentDriver": "Lo tiene ahora",
    "currentVehicle": "En uso en este servicio",
    "notEnoughSeats": "No tiene plazas suficientes",
    "noDrivers": "Aún no hay conductores. Un administrador puede invitarlos.",
    "noVehicles": "No hay vehículos activos. Un administrador puede añadir uno.",
    "refusal": {
      "driver_unavailable": "No disponible",
      "driver_off_duty": "Fuera de servicio",
      "driver_at_limit": "En el límite"
    }
  },
  "pencil": {
    "title": "Preasignar conductor",
    "explanation": "El conductor ve la hora de la reserva y sale elegido cuando la asignes. No cuenta para su límite.",
    "for": "Preasignado a",
    "onDuty": "De servicio",
    "rubOut": "Quitar"
  },
  "promise": {
    "title": "Indicar la hora de llegada",
    "arrivesIn": "Llega en",
    "exactTime": "O a esta hora",
    "confirm": "Indicar esta hora",
    "withdraw": "Retirar",
    "by": "Llegada prevista: {{time}}"
  },
  "reject": {
    "title": "Rechazar el servicio",
    "confirm": "Rechazar servicio",
    "by": "Rechazado por {{name}}"
  },
  "cancel": {
    "title": "Cancelar el servicio",
    "confirm": "Cancelar servicio",
    "by": "Cancelado por {{name}}",
    "outcome": "Resultado",
    "charge": "Cargo",
    "chargeHint": "Se añade a la liquidación del mes.",
    "charged": "Cargo de {{amount}}"
  },
  "outcome": {
    "none": "Sin cargo",
    "no_show": "No presentado",
    "late_cancellation": "Cancelación tardía"
  },
  "requestCancel": {
    "title": "Pedir la cancelación",
    "explanation": "El taxi ya ha salido, así que su coordinador tiene que confirmarlo y puede haber un cargo.",
    "confirm": "Enviar la petición",
    "waiting": "Esperando a que {{name}} confirme la cancelación",
    "asked": "{{name}} pide cancelar",
    "accept": "Confirmar cancelación",
    "decline": "Seguir adelante"
  },
  "noShow": {
    "reported": "El conductor avisó de que el pasajero no está ({{time}}).",
    "cancel": "Cancelar por no presentarse"
  },
  "forward": {
    "explanation": "{{name}} solo verá que la solicitud se ha retirado.",
    "noOthers": "Tu compañía no tiene otro proveedor vinculado.",
    "tried": "Ya se intentó",
    "done": "Enviada a {{name}}",
    "sentOn": "Reenviada",
    "cameFrom": "Esta solicitud se envió antes a otro proveedor.",
    "openEarlier": "Ver el servicio anterior",
    "openNext": "Ver el nuevo servicio"
  },
  "suggestion": {
    "title": "El pasajero ha enviado su posición",
    "distance": "Está a {{distance}} del punto de recogida.",
    "use": "Usar esta posición",
    "marker": "Pasajero"
  },
  "reason": {
    "label": "Motivo",
    "usual": "Motivos habituales",
    "placeholder": "Elige uno de arriba o escribe otro",
    "noDrivers": "Sin conductor disponible",
    "tooFar": "Demasiado lejos",
    "noSuitableVehicle": "Sin vehículo adecuado",
    "capTooLow": "El límite es demasiado bajo",
    "clientCancelled": "El cliente ya no lo necesita",
    "otherTransport": "Ha encontrado otro transporte",
    "carRepaired": "Coche reparado en el sitio",
    "duplicate": "Solicitud duplicada",
    "nobodyThere": "El pasajero no está",
    "breakdown": "Avería",
    "moreRoom": "Hace falta más espacio",
    "refuelling": "Repostaje o recarga",
    "shiftChange": "Cambio de turno",
    "withdrawn": "La solicitud se ha retirado"
  },
  "timeline": {
    "title": "Historial",
    "failed": "No se ha podido cargar el historial.",
    "pending": "Pendiente de enviar",
    "onBehalf": "{{name}}, en nombre del conductor",
    "receivedAt": "recibido: {{time}}",
    "before_previous": "El móvil indicó {{time}}, antes del paso anterior",
    "in_future": "El móvil indicó {{time}}, una hora futura",
    "pickupPin": "Punto de recogida movido",
    "destPin": "Punto de destino movido"
  },
  "event": {
    "assignment": "Asignado a {{to}}",
    "reassignment": "Reasignado de {{from}} a {{to}}",
    "vehicle_change": "Cambio de vehículo de {{from}} a {{to}}",
    "completion_edit": "Cierre corregido",
    "edit": "Solicitud editada",
    "promise": "Llegada prevista: {{time}}",
    "promiseWithdrawn": "Hora de llegada retirada",
    "pencil": "Preasignado a {{to}}",
    "pencilRubbedOut": "Preasignación retirada",
    "cancel_request": "Cancelación solicitada",
    "cancel_request_declined": "Cancelación no aceptada",
    "no_show": "Aviso de pasajero no presentado",
    "step_time": "Hora corregida con la que marcó el conductor",
    "forward": "Reenviada de {{from}} a {{to}}",
    "erasure": "Datos del cliente borrados",
    "seen": "Visto por el conductor",
    "late_report": "Aviso tardío, sin aplicar: {{step}}",
    "pickup_suggestion": "El pasajero envió su posición"
  },
  "field": {
    "caseRef": "Expediente",
    "clientName": "Nombre del cliente",
    "clientPhone": "Teléfono del cliente",
    "pickupAddress": "Recogida",
    "destAddress": "Destino",
    "scheduledAt": "Hora de recogida",
    "passengers": "Pasajeros",
    "needs": "Necesidades",
    "capEur": "Límite de importe",
    "capKm": "Límite de distancia",
    "notes": "Notas",
    "enRouteAt": "Salida",
    "onSiteAt": "Llegada",
    "boardedAt": "Subida",
    "dropoffAt": "Bajada",
    "distanceKm": "Distancia",
    "waitingMin": "Minutos de espera",
    "tollsEur": "Peajes",
    "fareEur": "Importe",
    "signedBy": "Firmado por"
  }
};
