import type { jobLink as english } from '../en/job-link';
import type { Translation } from '../translation';

export const jobLink: Translation<typeof english> = {
  title: 'El proveedor trabaja con un enlace',
  notSent: 'No se le ha enviado correo ni SMS. Mándale el enlace, o llama y anota aquí su respuesta.',
  hint: 'Si te lo cuenta por teléfono, anota aquí cada paso en su nombre.',
  whatsApp: 'Enviar por WhatsApp',
  copy: 'Copiar el enlace',
  link: 'Enlace del proveedor',
  noApp: 'No se ha podido abrir WhatsApp. Copia el enlace.',
  revoke: 'Anular el enlace del proveedor',
  revokeQuestion: '¿Anular los enlaces del proveedor?',
  revokeMessage:
    'Dejarán de funcionar todos los enlaces de este servicio. El servicio sigue igual y puedes enviar otro enlace.',
  record: { accept: 'Acepta por teléfono', reject: 'Rechaza por teléfono' },
  news: {
    sent: 'Correo enviado al proveedor',
    delayed: 'El correo al proveedor se está retrasando',
    refused: 'La dirección de correo del proveedor fue rechazada',
    printed: 'No se envió el correo: este servidor no lo tiene configurado',
    over_limit: 'No se envió el correo: tu empresa ha superado el límite por hora',
    shared: 'Enlace creado para enviarlo a mano',
    revoked: 'Enlaces del proveedor anulados',
  },
  driver: {
    title: '¿Quién conduce?',
    name: 'Nombre del conductor',
    plate: 'Matrícula',
    licenceHint: 'Para la hoja de ruta. Basta una vez por coche.',
    save: 'Anotar por el proveedor',
  },
};
