import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  title: 'Te damos la bienvenida',
  lead: 'Da de alta tu empresa o únete a la que te ha invitado.',
  provider: {
    choice: 'Proveedor de taxi',
    explanation: 'Tengo un taxi o una flota y hago servicios.',
    title: 'Tu empresa de taxi',
    lead: 'El nombre y el NIF figuran en las hojas de ruta y las liquidaciones.',
  },
  assistance: {
    choice: 'Compañía de asistencia',
    explanation: 'Pido taxis para nuestros clientes.',
    title: 'Tu compañía',
    lead: 'Los proveedores ven su nombre en cada solicitud.',
  },
  invite: {
    choice: 'Tengo una invitación',
    explanation: 'Mi empresa me ha enviado un código.',
    title: 'Únete a tu empresa',
    lead: 'El código está en la invitación que has recibido por correo.',
  },
  closed: {
    title: 'Este servidor funciona por invitación',
    message:
      'Para unirte a tu empresa, pide una invitación a su administrador. Para dar de alta la tuya, pide a una empresa con la que trabajes que invite a {{email}} como colaborador. Si administras este servidor, añade esa dirección a su ajuste FOUNDERS y reinícialo.',
    check: 'Comprobar de nuevo',
  },
  invitedBy: 'Invitación de {{names}} para colaborar.',
  linkTo: 'Vincular con {{name}}',
  signedInAs: 'Has entrado como {{email}}',
  yourName: 'Tu nombre',
  yourPhone: 'Tu teléfono',
  inviteCode: 'Código de invitación',
  iDrive: 'También conduzco',
  iDriveHint: 'Quédate un servicio con un solo toque.',
  create: 'Crear empresa',
  join: 'Unirme',
};
