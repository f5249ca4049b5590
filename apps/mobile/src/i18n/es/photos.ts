import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  title: 'Fotos',
  add: 'Foto',
  ofReceipt: 'Foto de un tique o del taxímetro',
  choose: 'De la galería',
  added_one: 'Foto añadida.',
  added_other: '{{count}} fotos añadidas.',
  count_one: '{{count}} foto',
  count_other: '{{count}} fotos',
  cameraDenied: 'La aplicación no tiene permiso para usar la cámara.',
  openSettings: 'Ajustes',
  waiting: 'En espera',
  refused: 'No enviada',
  open: 'Foto {{number}}, de {{name}}',
  position: 'Foto {{number}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  save: 'Guardar',
  remove: 'Quitar',
  removeQuestion: '¿Quitar esta foto?',
  removeConsequence: 'Desaparece del servicio y de su línea de la liquidación, para todos.',
};
