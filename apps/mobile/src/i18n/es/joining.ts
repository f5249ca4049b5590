import type { joining as english } from '../en/joining';
import type { Translation } from '../translation';

export const joining: Translation<typeof english> = {
  bulk: {
    title: 'Invitar a varias personas',
    emails: 'Sus correos',
    hint: 'Pega una lista o las celdas de una hoja de cálculo, con hasta 200 direcciones.',
    send_one: 'Enviar {{count}} invitación',
    send_other: 'Enviar {{count}} invitaciones',
    made_one: '{{count}} persona invitada',
    made_other: '{{count}} personas invitadas',
    mailed_one: 'Hemos enviado {{count}} código por correo. Dura 7 días.',
    mailed_other: 'Hemos enviado {{count}} códigos por correo. Duran 7 días.',
    members: 'Ya en tu equipo: {{list}}',
    mistyped: 'Se omite por no ser una dirección: {{list}}',
    unsent: 'Aún sin enviar. También puedes dar tú estos códigos:',
    copy: 'Copiar códigos',
  },
  claim: {
    choice: 'Ya recibo servicios por enlace',
    explanation: 'Reclama la ficha que una compañía tiene de ti, con su historial.',
    title: 'Reclama tu ficha',
    lead: 'Enviamos un código al correo o al móvil que la compañía tiene en tu ficha.',
    contact: 'Correo o móvil',
    send: 'Enviarme el código',
    haveCode: 'Ya tengo un código',
    sent: 'Si alguna compañía tiene {{contact}} en tu ficha, recibirás ahí un código. Si no llega, la compañía puede darte uno.',
    code: 'Código',
    askAgain: 'Pedir un código',
    next: 'Continuar',
    consequence:
      'Los servicios nuevos llegarán a esta app, y aquí tendrás también los anteriores y sus liquidaciones.',
    record_one: 'Figuras como {{name}} · {{count}} servicio',
    record_other: 'Figuras como {{name}} · {{count}} servicios',
    confirm: 'Soy yo',
    done: 'La ficha ya es tuya',
  },
  handOver: {
    title: 'Invitar a la app',
    lead: 'Con este código el proveedor se queda con su ficha y ve sus servicios anteriores. No se lo des a nadie más. Sirve una vez y dura 7 días.',
    copy: 'Copiar mensaje',
  },
};
