import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  profile: {
    title: 'Cuenta',
    edit: 'Tus datos',
  },
  display: {
    title: 'Pantalla',
    theme: 'Tema',
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  signOut: {
    label: 'Cerrar sesión',
    unsent_one: 'Queda {{count}} acción sin enviar',
    unsent_other: 'Quedan {{count}} acciones sin enviar',
    unsentConsequence: 'La central no recibirá lo pendiente hasta que vuelvas a entrar en este dispositivo.',
  },
  sessions: {
    title: 'Sesiones abiertas',
    current: 'Este dispositivo',
    unknownDevice: 'Dispositivo desconocido',
    since: 'Desde el {{date}}',
    lastUsed: 'Último uso: {{ago}}',
    signOutOthers: 'Cerrar las demás',
    question: '¿Cerrar las demás sesiones?',
    consequence: 'Cada dispositivo necesitará un código nuevo para entrar.',
  },
  data: {
    title: 'Datos y privacidad',
  },
  export: {
    title: 'Datos de la empresa',
    hint: 'Equipo, vehículos, vínculos y todos los servicios, en un archivo JSON.',
    label: 'Exportar',
  },
  erase: {
    title: 'Borrar a un cliente',
    hint: 'Elimina su nombre y su teléfono de los servicios terminados.',
    phone: 'Teléfono del cliente',
    find: 'Buscar sus servicios',
    nothingFound: 'Ningún servicio terminado tiene este teléfono.',
    onlyOpen: 'Este cliente solo tiene servicios abiertos. Bórralo cuando hayan terminado.',
    forProviders: 'También desaparecen de las copias de tus proveedores.',
    question: '¿Borrar a {{names}}?',
    consequence_one:
      'El nombre, el teléfono, las notas, la firma, los mensajes y las fotos se eliminarán para siempre de {{count}} servicio.',
    consequence_other:
      'El nombre, el teléfono, las notas, la firma, los mensajes y las fotos se eliminarán para siempre de {{count}} servicios.',
    stays:
      'El expediente, las direcciones, las horas, las necesidades y los importes se conservan para las hojas de ruta y las liquidaciones.',
    keptByCompany_one: 'La compañía que pidió {{count}} de ellos conserva su copia.',
    keptByCompany_other: 'Las compañías que pidieron {{count}} de ellos conservan su copia.',
    openJobs_one: '{{count}} servicio sigue abierto y los conserva.',
    openJobs_other: '{{count}} servicios siguen abiertos y los conservan.',
    confirm: 'Borrar',
    done_one: 'Borrado de {{count}} servicio',
    done_other: 'Borrado de {{count}} servicios',
  },
  deleteAccount: {
    label: 'Eliminar mi cuenta',
    question: '¿Eliminar tu cuenta?',
    consequence:
      'Se cerrarán todas tus sesiones y saldrás de tu empresa, que conserva sus servicios. No se puede deshacer.',
    unsent_one: 'Se perderá {{count}} acción sin enviar.',
    unsent_other: 'Se perderán {{count}} acciones sin enviar.',
  },
};
