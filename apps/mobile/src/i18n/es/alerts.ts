import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  title: 'Notificaciones',
  channels: { newJobs: 'Servicios nuevos', changes: 'Cambios en servicios' },
  silent: { desk: 'Sin sonido hasta que hagas clic en la página', touch: 'Toca para oír' },
  open: 'Abrir',
  turnOn: 'Activar',
  openSettings: 'Abrir ajustes',
  warning: 'Las notificaciones están desactivadas: solo verás los avisos con la aplicación abierta.',
  status: {
    granted: 'Permitidas',
    muted: 'Silenciadas',
    denied: 'Bloqueadas',
    undecided: 'Desactivadas',
    unavailable: 'No disponibles',
  },
  help: {
    granted: 'Te avisamos de los servicios nuevos, modificados y cancelados.',
    muted: 'Los avisos están silenciados en este móvil y podrías perderte un servicio.',
    denied: 'Permite las notificaciones en los ajustes del teléfono, o en los del navegador para este sitio.',
    undecided: 'Actívalas para recibir los avisos con la aplicación cerrada.',
    unavailable:
      'El navegador necesita una dirección https. En un iPhone, añade además la aplicación a la pantalla de inicio.',
  },
};
