import type { shell as english } from '../en/shell';
import type { Translation } from '../translation';

export const shell: Translation<typeof english> = {
  destination: {
    attention: 'Por atender',
    inbox: 'Bandeja',
    requests: 'Solicitudes',
    'my-jobs': 'Mis servicios',
    'my-month': 'Mi mes',
    map: 'Mapa',
    search: 'Buscar',
    plan: 'Agenda',
    providers: 'Proveedores',
    overview: 'Resumen',
    statements: 'Liquidaciones',
    tariffs: 'Tarifas',
    team: 'Equipo y vehículos',
    partners: 'Equipo y vínculos',
    integrations: 'Integraciones',
    settings: 'Ajustes',
  },
  shortTeam: 'Equipo',
  more: 'Más',
  shortcuts: {
    title: 'Atajos de teclado',
    short: 'Atajos',
    show: 'Esta lista',
    enabled: 'Usar los atajos de teclado',
    here: 'En esta pantalla',
    goTo: 'Ir a',
    newRequest: 'Nueva solicitud',
    newJob: 'Servicio por teléfono',
  },
  notDownloaded: 'No ha llegado una parte de la aplicación. Comprueba la conexión y vuelve a intentarlo.',
  notFound: {
    title: 'Esta página no existe',
    message: 'Puede que el enlace sea antiguo o esté mal escrito.',
    home: 'Ir al inicio',
  },
};
