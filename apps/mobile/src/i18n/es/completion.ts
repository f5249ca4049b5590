import type { completion as english } from '../en/completion';
import type { Translation } from '../translation';

export const completion: Translation<typeof english> = {
  title: 'Finalizar el servicio',
  editTitle: 'Corregir el cierre',
  editUntil: 'Se puede corregir hasta el {{time}}. Cada cambio queda registrado y la compañía lo ve.',
  submit: 'Finalizar servicio',
  saveEdit: 'Guardar corrección',
  completed: 'Servicio finalizado',
  corrected: 'Corrección guardada',
  total: 'Importe y peajes',
  dropoffAt: 'Hora de llegada al destino',
  distanceKm: 'Distancia',
  measured: 'GPS: {{km}}',
  notMeasured: 'Sin medición del GPS',
  waitingMin: 'Espera',
  tollsEur: 'Peajes',
  fareEur: 'Importe',
  fareHint: 'Con espera e IVA',
  useTariff: 'Usar los {{fare}} de la tarifa',
  signedBy: 'Nombre de quien firma',
  notes: 'Notas',
  reason: 'Motivo de la corrección',
  overCap: {
    title: 'Supera el límite de la póliza',
    message: 'Pasa en {{excess}} del límite de {{cap}}. Puede que la compañía no pague la diferencia.',
  },
  changedMeanwhile:
    'Este servicio se ha reasignado o cerrado. Lo que envíes llegará al coordinador como parte tardío.',
  unavailable: {
    title: 'No hay nada que rellenar',
    notBoarded: 'Un servicio se finaliza cuando el pasajero ya está a bordo.',
    completed: 'Este servicio ya está finalizado. Un coordinador puede corregirlo durante 72 horas.',
    viewJob: 'Ver el servicio',
  },
  signature: {
    label: 'Firma del pasajero',
    add: 'Firmar con el dedo',
    redo: 'Volver a firmar',
    title: 'Firme aquí, por favor',
    pad: 'Espacio para firmar',
    clear: 'Borrar',
  },
  sheet: {
    fileName: 'Hoja de ruta',
    failed: 'No se ha podido abrir la hoja de ruta. Inténtalo de nuevo o compártela en PDF.',
    noneThatDay: 'Ningún servicio de ese día tiene hoja de ruta.',
  },
};
