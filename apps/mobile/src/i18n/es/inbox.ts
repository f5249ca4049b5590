import type { inbox as english } from '../en/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof english> = {
  title: 'Bandeja',
  phoneIn: 'Servicio por teléfono',
  nextJob: 'Servicio siguiente',
  previousJob: 'Servicio anterior',
  tab: {
    incoming: 'Entrantes',
    active: 'En curso',
    done: 'Terminados',
  },
  empty: {
    incoming: {
      title: 'No hay servicios entrantes',
      message: 'Las solicitudes nuevas aparecen aquí solas y suenan hasta que las veas.',
    },
    active: {
      title: 'No hay servicios en curso',
      message: 'Un servicio está aquí desde que lo aceptas hasta que termina.',
    },
    done: {
      title: 'Aún no hay servicios terminados',
      message: 'Aquí se guardan los servicios finalizados, rechazados y cancelados.',
    },
  },
  printDay: {
    title: 'Imprimir un día',
    explanation: 'Una hoja de ruta por cada servicio del día.',
    day: 'Día',
    confirm: 'Imprimir hojas de ruta',
  },
  search: {
    title: 'Buscar',
    label: 'Buscar servicios',
    placeholder: 'Expediente, cliente, matrícula…',
    filters: 'Filtros',
    from: 'Desde',
    to: 'Hasta',
    anyParty: 'Cualquiera',
    clearFilters: 'Quitar filtros',
    nothing: 'No se ha encontrado ningún servicio',
    tryFewerFilters: 'Amplía las fechas o quita los filtros.',
    tryOtherWords: 'Prueba con parte de un expediente, un nombre, un teléfono, una matrícula o una calle.',
  },
};
