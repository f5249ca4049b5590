import type { trips as english } from '../en/trips';
import type { Translation } from '../translation';

export const trips: Translation<typeof english> = {
  stop: {
    numbered: 'Parada {{number}}',
    of: 'Parada {{number}} de {{total}}',
    count_one: '{{count}} parada',
    count_other: '{{count}} paradas',
    add: 'Añadir parada',
    remove: 'Quitar la parada {{number}}',
    earlier: 'Adelantar la parada {{number}}',
    pin: 'Marcar la parada {{number}}',
    roughPin: 'Parada {{number}} aproximada: {{how}}',
    reach: 'En la parada {{number}}',
    reachOnBehalf: 'Marcar la llegada a la parada {{number}}',
    skip: 'Terminar aquí',
  },
  provisional: {
    label: 'Destino provisional',
    short: 'Provisional',
    hint: 'Pon el lugar más probable. El precio se calcula de nuevo al confirmarlo.',
    message: 'El destino aún puede cambiar, y con él el precio.',
    settle: 'Confirmarlo',
    title: 'Confirmar el destino',
    confirm: 'Este es el destino',
  },
  moved: {
    where: 'Dónde está ahora el cliente',
    explanation: 'El taxi va a buscarlo. Su llegada y su espera siguen contando.',
    confirm: 'Cambiar la recogida',
    notice: 'El cliente se ha movido a las {{time}}. La recogida es donde está ahora.',
  },
  proposal: {
    title: 'Proponer otro destino',
    where: 'Nuevo destino',
    explanation: 'El servicio mantiene su destino hasta que {{name}} lo apruebe.',
    confirm: 'Pedir aprobación',
    by: '{{name}} propone otro destino',
    waiting: 'A la espera de que {{name}} apruebe otro destino',
    approve: 'Aprobar',
    decline: 'Denegar',
    withdraw: 'Retirar',
  },
  price: {
    was: 'Ahora: {{price}} · {{trip}}',
    fixed: 'Precio cerrado: {{fare}}',
    withinCap: 'Dentro del límite de {{cap}}',
    overCap: '{{excess}} sobre el límite de {{cap}}',
  },
};
