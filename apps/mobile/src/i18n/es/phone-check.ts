import type { phoneCheck as english } from '../en/phone-check';
import type { Translation } from '../translation';

export const phoneCheck: Translation<typeof english> = {
  title: 'Comprobar este móvil',
  hint: 'Envía un aviso de prueba y revisa todo lo que necesita un servicio.',
  progress: '{{passed}} de {{total}} en orden',
  waiting: 'Puede tardar unos segundos.',
  copy: 'Copiar el resultado',
  heard: 'Lo he oído',
  unheard: 'No he oído nada',
  testSound: { title: 'Sonido de prueba', body: 'Así sonará un servicio nuevo.' },
  offer: {
    title: '¿Te enterarás de un servicio?',
    message: 'Prueba ahora los avisos y el GPS. Es un minuto.',
    skip: 'Ahora no',
  },
  check: {
    push: 'Notificaciones',
    sound: 'Sonido',
    location: 'Ubicación exacta',
    background: 'Ubicación en segundo plano',
    battery: 'Ahorro de batería',
    clock: 'Reloj',
    connection: 'Conexión',
  },
  verdict: { passed: 'En orden', failed: 'Revísalo', open: 'Sin probar', trying: 'Probando…' },
  remedy: {
    openSettings: 'Abrir ajustes',
    turnOn: 'Activar',
    continue: 'Continuar',
    start: 'Empezar la prueba',
    play: 'Hacerlo sonar',
  },
  finding: {
    push_arrived: 'Ha llegado un aviso de prueba del servidor.',
    push_undecided: 'Actívalas para recibir los avisos con la aplicación cerrada.',
    push_denied: 'Están bloqueadas. Permítelas en los ajustes de esta aplicación o de este sitio.',
    push_unavailable:
      'Este navegador no las tiene. Necesita una dirección https y, en un iPhone, la aplicación en la pantalla de inicio.',
    push_no_device:
      'Este dispositivo no ha podido darse de alta en su servicio de notificaciones: solo verás los avisos con la aplicación abierta. Prueba con otra red y, si sigue igual, avisa a tu administrador.',
    push_not_set_up:
      'El servidor no está configurado para avisar a este tipo de móvil: solo verás los avisos con la aplicación abierta. Avisa a tu administrador.',
    push_refused:
      'El servicio de notificaciones ha rechazado la clave del servidor. Avisa a tu administrador.',
    push_busy: 'El servicio de notificaciones no ha respondido al servidor. Prueba dentro de un minuto.',
    push_lost:
      'El aviso de prueba se ha enviado y no ha llegado. Permite que la aplicación use datos en segundo plano y desactiva la VPN, si tienes.',

    sound_heard: 'Has oído el aviso.',
    sound_untried: 'Pruébalo con el volumen con el que trabajas.',
    sound_played: '¿Has oído el aviso?',
    sound_unheard:
      'Sube el volumen y quita el modo silencio. Si usas No molestar o un modo de concentración, añade esta aplicación como excepción.',
    sound_muted:
      'Los avisos están silenciados. Activa su sonido en los ajustes de notificaciones de la aplicación.',
    sound_needs_notifications: 'Activa antes las notificaciones.',

    location_precise: 'El GPS te ha localizado.',
    location_undecided:
      'Durante un viaje, tu ubicación llega a tu coordinador, a la compañía de asistencia y al pasajero, también con la aplicación en segundo plano o la pantalla bloqueada. Además mide los kilómetros.',
    location_denied:
      'La ubicación está desactivada. Actívala en el dispositivo y permítela para esta aplicación o este sitio.',
    location_approximate: 'Es solo aproximada. Activa la ubicación exacta para esta aplicación.',
    location_weak: 'No se ha encontrado una posición precisa. Prueba al aire libre.',

    background_passed: 'Las posiciones han seguido llegando con la aplicación oculta.',
    background_untried: 'Los viajes se siguen con la pantalla bloqueada. Esta prueba no envía tu posición.',
    background_running: 'Bloquea ahora la pantalla, cuenta hasta 30 y vuelve.',
    background_failed:
      'No ha llegado ninguna posición con la aplicación oculta. Quítale los límites de batería y permite que funcione en segundo plano.',
    background_needs_location: 'Permite antes la ubicación.',
    background_browser:
      'Un navegador deja de enviar tu posición cuando no está a la vista. Mantenlo delante durante el viaje o usa la aplicación del móvil.',

    battery_off: 'Nada frena a la aplicación.',
    battery_saver:
      'El ahorro de energía está activado y puede retrasar avisos y posiciones. Desactívalo mientras trabajas.',
    battery_restricted: 'Android puede suspender la aplicación. En Batería, elige Sin restricciones.',

    clock_right: 'Coincide con el del servidor.',
    clock_wrong: 'Lleva más de 2 minutos de diferencia. Pon la fecha y la hora en automático.',

    connection_live: 'El servidor responde y los cambios llegan al instante.',
    connection_polling:
      'El servidor responde, pero esta red bloquea los cambios en directo y pueden tardar un minuto. Prueba con otra red.',
    connection_none: 'El servidor no responde. Revisa los datos móviles, el wifi y el modo avión.',

    unfinished: 'No se ha podido probar. Revisa la conexión y vuelve a intentarlo en unos minutos.',
  },
  unreachable: {
    no_device: 'No recibe avisos',
    not_set_up: 'Avisos sin configurar en el servidor',
    refused: 'Sus avisos fallan',
    muted: 'Avisos silenciados',
  },
};
