import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  privacyNotice: 'Aviso de privacidad',
  slogan: 'De la llamada a la puerta.',
  pitch:
    'La asistencia pide el taxi, el proveedor lo asigna y el conductor lo completa. Todos ven el mismo servicio, en directo.',
  language: 'Idioma',
  expired: 'Tu sesión ha terminado. Vuelve a entrar: lo que quedaba por enviar sigue en este dispositivo.',
  server: {
    title: 'Tu servidor',
    lead: 'Escribe la dirección en la que tu empresa abre Taxi Dispatch. La tienes en tu invitación.',
    label: 'Dirección del servidor',
    connect: 'Conectar',
    noAnswer: 'Ahí no responde ningún servidor de Taxi Dispatch. Revisa la dirección y tu conexión.',
  },
  email: {
    title: 'Entrar',
    lead: 'Sin contraseña: te enviamos un código por correo. Si es tu primera vez, así se crea tu cuenta.',
    label: 'Correo electrónico',
    haveCode: 'Ya tengo un código',
    send: 'Enviarme un código',
  },
  code: {
    title: 'Mira tu correo',
    lead: 'Hemos enviado un código a {{email}}.',
    enter: 'Escribe tu código',
    refused:
      'El servidor de correo se ha negado a enviar a {{email}}. Revisa la dirección o avisa a quien administra este servidor.',
    delayed: 'El correo para {{email}} aún no ha salido. Seguimos intentándolo durante tres minutos.',
    printed: 'Este servidor no envía correo. El código de {{email}} aparece en su consola.',
    label: 'Código',
    hint: '8 letras y cifras, válido durante 10 minutos.',
    signIn: 'Entrar',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código',
    otherAddress: 'Usar otro correo',
  },
  demo: {
    title: 'Prueba la demo como',
    lead: 'Empresas de ejemplo con un mes de historial.',
    ownerDriver: 'Taxista autónomo',
  },
};
