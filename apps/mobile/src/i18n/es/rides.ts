import type { rides as english } from '../en/rides';
import type { Translation } from '../translation';

export const rides: Translation<typeof english> = {
  undo: {
    own: 'Deshacer «{{step}}»',
    question: '¿Deshacer «{{step}}»?',
    timeLost: 'Lo pulsaste a las {{time}}. Al pulsarlo otra vez tendrá una hora nueva.',
    kmLost:
      'Lo pulsaste a las {{time}}. Al pulsarlo otra vez tendrá una hora nueva y los kilómetros empezarán de cero.',
    confirm: 'Deshacer el paso',
    explanation:
      'El servicio vuelve a «{{status}}». El historial guarda ambos pasos y se avisa al conductor.',
    slip: 'Pulsado por error',
    wrongJob: 'Pulsado en otro servicio',
  },
  stepTime: {
    title: 'Corregir la hora de un paso',
    step: 'Paso',
    at: 'Hora real, entre {{from}} y {{to}}',
    confirm: 'Guardar la hora',
    late: 'Pulsado tarde',
    early: 'Pulsado antes de tiempo',
  },
  setOff: {
    question: '¿Salir ya?',
    too_early:
      'Esta recogida no es hasta: {{time}}. La compañía y el cliente verán que el taxi va de camino.',
    passenger_on_board: 'Aún llevas un pasajero a bordo. Si ese viaje ha acabado, termínalo primero.',
    notYet: 'Todavía no',
  },
  handBack: {
    title: 'Devolver el servicio',
    explanation: 'Tu coordinador recibirá el aviso y buscará otro conductor. La compañía no ve el motivo.',
    confirm: 'Devolverlo',
    done: 'Servicio devuelto',
    unsent:
      'Aún no se ha devuelto. Se enviará cuando vuelva la conexión; llama a tu coordinador si puedes. Si das otro paso, te quedas con el servicio.',
    by: 'Devuelto por {{name}}',
    breakdown: 'El coche se ha averiado',
    unwell: 'Me encuentro mal',
    tooLate: 'No llego a tiempo',
  },
  correction: {
    title: 'Pedir una corrección',
    explanation: 'Di qué dato está mal y cuál es el correcto.',
    confirm: 'Enviar al coordinador',
    done: 'Se lo hemos pedido a tu coordinador',
  },
  charge: {
    title: 'Añadir un cargo',
    explanation: 'Irá a la liquidación, marcado para que la compañía lo revise.',
    confirm: 'Añadir el cargo',
  },
  claim: {
    ride: '{{name}} comunica un viaje',
    no_show: '{{name}} comunica que no había nadie',
    boarding: '{{name}} lleva al pasajero a bordo',
    giveBack: 'Vuelve a asignarle el servicio, para que no vaya un segundo taxi.',
    tellCompany:
      'Avisa a quien lo pidió, para que no vaya un segundo taxi. El conductor podrá anotar el viaje al terminar.',
    noted: 'Entendido',
    correction: '{{name}} pide una corrección',
    signed: 'con firma',
    declined: 'Rechazado',
    waiting: 'Pendiente del coordinador',
    accept: 'Aceptar y facturar',
    decline: 'Rechazar',
    correct: 'Corregir los datos',
    adjust: 'Ajustar en la liquidación',
    settled: 'Cerrar la petición',
    question: '¿Aceptar este parte?',
    billed: 'Irá a la liquidación, marcado para que la compañía lo revise.',
    endsJob: 'El servicio termina.',
    freesDriver: '{{name}} deja de tenerlo.',
    replacesRide: 'Sustituye al viaje de {{fare}} que consta ahora, que queda en el historial.',
    replacesCharge: 'Sustituye al cargo de {{fare}}.',
    count_one: '{{count}} parte de un conductor espera tu respuesta',
    count_other: '{{count}} partes de conductores esperan tu respuesta',
    open: 'Abrir',
  },
  cancelled: {
    reassigned: 'Servicio reasignado',
    title: 'Servicio cancelado',
    acknowledge: 'Entendido',
    enterRide: 'Anotar el viaje',
  },
  noShowUnsent:
    'El aviso aún no se ha enviado. Saldrá cuando vuelva la conexión; si puedes, llama a tu coordinador.',
  takenEarlier:
    'La distancia y la llegada son de las {{time}}, cuando abriste este formulario por primera vez.',
  takeNow: 'El viaje acaba de terminar',
  gpsEstimate: 'GPS, en parte estimado: {{km}}',
};
