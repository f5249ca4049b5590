import type { Language } from '@taxi/domain/common/fields';
import { DAY } from '@taxi/domain/common/time';
import { RIDE_POSITIONS_KEPT_MS } from '@taxi/domain/location/positions';
import type { Config } from '../../../config';
import { SESSION_IDLE_MS } from '../../../core/callers';

// This must stay true to the product. A feature that stores personal data, or sends it to an outside
// service, adds a line here. A line with a condition shows only on servers where it applies.

export type Words = Record<Language, string>;

export interface NoticeSection {
  title: Words;
  lines: (Words | false)[];
}

export const NOTICE_TITLE: Words = { en: 'Privacy notice', es: 'Aviso de privacidad' };

const POSITION_DAYS = RIDE_POSITIONS_KEPT_MS / DAY;
const SESSION_DAYS = SESSION_IDLE_MS / DAY;

function whoIsResponsible({ privacy: { operatorName, operatorContact }, publicUrl }: Config): NoticeSection {
  const { host } = new URL(publicUrl);
  return {
    title: { en: 'Who is responsible', es: 'Quién es responsable' },
    lines: [
      operatorName
        ? {
            en: `${operatorName} runs this service, at ${host}.`,
            es: `${operatorName} gestiona este servicio, en ${host}.`,
          }
        : {
            en: `Whoever runs this service, at ${host}, has not given their name here. The company that invited you, or that ordered your taxi, can tell you.`,
            es: `Quien gestiona este servicio, en ${host}, no ha indicado aquí su nombre. Puede decírtelo la empresa que te invitó o que pidió tu taxi.`,
          },
      !!operatorContact && { en: `Contact: ${operatorContact}`, es: `Contacto: ${operatorContact}` },
      {
        en: 'Assistance companies and taxi firms use it to order, dispatch and account for rides. Each answers for the data of its own staff and clients. The makers of the software receive nothing.',
        es: 'Las compañías de asistencia y las empresas de taxi lo usan para pedir, asignar y liquidar viajes. Cada una responde de los datos de su personal y de sus clientes. Los autores del programa no reciben nada.',
      },
      {
        en: 'Data is used to provide the ride and the account that were asked for, to meet bookkeeping duties, and in the legitimate interest of keeping the service safe. There is no advertising or analytics, and nothing is sold.',
        es: 'Los datos se usan para prestar el viaje y la cuenta solicitados, para cumplir las obligaciones contables y por el interés legítimo de mantener seguro el servicio. No hay publicidad ni analítica, y nada se vende.',
      },
    ],
  };
}

const WHAT_IS_STORED: NoticeSection = {
  title: { en: 'What is stored', es: 'Qué se guarda' },
  lines: [
    {
      en: 'If you have an account: your e-mail address, name, phone, language, company and role, the devices that you are signed in on, whether you are away or on call, and what you do on each job, with its time.',
      es: 'Si tienes cuenta: tu correo, nombre, teléfono, idioma, empresa y función, los dispositivos en los que has iniciado sesión, si estás ausente o de guardia y lo que haces en cada servicio, con su hora.',
    },
    {
      en: 'If you drive: your vehicle and its taxi licence, whether you are on duty, whether alerts reach your phone, and your position as described below.',
      es: 'Si conduces: tu vehículo y su licencia de taxi, si estás de servicio, si los avisos llegan a tu móvil y tu ubicación, como se explica más abajo.',
    },
    {
      en: 'If an assistance company lists you as a taxi provider, with or without an account: the name, contact person, phone, e-mail address, tax ID and language that it has for you, your base, area, hours, cars and prices, and how much it prefers you. No other company sees its list.',
      es: 'Si una compañía de asistencia te tiene como proveedor de taxi, con cuenta o sin ella: el nombre, la persona de contacto, el teléfono, el correo, el NIF y el idioma que tiene de ti, tu base, zona, horario, vehículos y precios, y la preferencia que te da. Ninguna otra compañía ve su lista.',
    },
    {
      en: 'Providers are ranked automatically, by distance, price, that preference and how their past jobs for the company went. The ranking suggests who gets a request, and can pass on one that is rejected or unanswered.',
      es: 'Los proveedores se ordenan automáticamente por distancia, precio, esa preferencia y el resultado de sus servicios anteriores para la compañía. Ese orden sugiere quién recibe una solicitud, y puede reenviar la que se rechaza o queda sin respuesta.',
    },
    {
      en: 'If you do a job through a link, with no account: the driver’s name and the plate that are typed there, and each step, with its time.',
      es: 'Si haces un servicio por enlace, sin cuenta: el nombre del conductor y la matrícula que se escriben en él, y cada paso, con su hora.',
    },
    {
      en: 'If you are a passenger: your name, phone and case reference, where and when you travel, any needs (such as a wheelchair or a child seat) and notes, your policy’s cap and what you pay above it, your signature, and your position if you choose to send it.',
      es: 'Si eres pasajero: tu nombre, teléfono y expediente, el trayecto y su hora, tus necesidades (como silla de ruedas o silla infantil) y observaciones, el límite de tu póliza y lo que pagas por encima, tu firma y tu ubicación si decides enviarla.',
    },
    {
      en: 'Messages, notes and complaints written on a job, with who has read them, and its photos, such as a toll receipt or the pickup place. The app gets only the photos that you take or choose, and keeps them without their position or other hidden details.',
      es: 'Los mensajes, las notas y las reclamaciones de un servicio, con quién los ha leído, y sus fotos, como un tique de peaje o el lugar de recogida. La aplicación solo recibe las fotos que haces o eliges, y las guarda sin su ubicación ni otros datos ocultos.',
    },
    {
      en: 'If a taxi firm bills you: your name, tax ID, address and e-mail address, and its invoices and your payments. If you drive for one: your share of your takings.',
      es: 'Si una empresa de taxi te factura: tu nombre, NIF, dirección y correo, sus facturas y tus pagos. Si conduces para ella: tu porcentaje de la recaudación.',
    },
    {
      en: 'The server logs each request with its network address and account. Your device keeps your jobs and unsent work, so that the app works without coverage. There are no cookies.',
      es: 'El servidor registra cada petición con su dirección de red y su cuenta. Tu dispositivo guarda tus servicios y lo pendiente de enviar, para funcionar sin cobertura. No se usan cookies.',
    },
  ],
};

const LOCATION: NoticeSection = {
  title: { en: 'A driver’s location', es: 'La ubicación del conductor' },
  lines: [
    {
      en: 'From setting off until the ride ends, the app sends your precise position every 30 seconds and with each step, also while it is in the background or the screen is locked. It shows where the taxi is and measures the kilometres.',
      es: 'Desde que sales hasta que termina el viaje, la aplicación envía tu ubicación exacta cada 30 segundos y con cada paso, también en segundo plano o con la pantalla bloqueada. Sirve para mostrar dónde está el taxi y medir los kilómetros.',
    },
    {
      en: 'A job’s link sends it too during the ride, if you allow that, and only while its page is on screen.',
      es: 'El enlace de un servicio también la envía durante el viaje, si lo permites, y solo mientras su página está en pantalla.',
    },
    {
      en: 'Your dispatchers see it, and for that ride so do the assistance company and whoever has the passenger’s link.',
      es: 'La ven tus coordinadores y, para ese viaje, la compañía de asistencia y quien tenga el enlace del pasajero.',
    },
    {
      en: 'Between jobs it is sent only if you choose to share it. Off duty, you are not followed. You can refuse the permission and still do your jobs.',
      es: 'Entre servicios solo se envía si decides compartirla. Fuera de servicio no se te sigue. Puedes denegar el permiso y seguir haciendo tus servicios.',
    },
  ],
};

const whoReceivesIt = ({ smtpUrl, mapStyleUrl, routingUrl, texts }: Config): NoticeSection => ({
  title: { en: 'Who receives it', es: 'Quién los recibe' },
  lines: [
    {
      en: 'A job is seen by the company that ordered it, the taxi firm that it is sent to and its driver. Those two firms can copy it to their own systems.',
      es: 'Un servicio lo ven la compañía que lo pide, la empresa de taxi a la que se envía y su conductor. Ambas empresas pueden copiarlo a sus propios sistemas.',
    },
    {
      en: 'They also see its messages and photos. An internal note stays in the office that wrote it, and a complaint between the two offices.',
      es: 'También ven sus mensajes y fotos. Una nota interna se queda en la oficina que la escribe, y una reclamación, entre las dos oficinas.',
    },
    {
      en: 'Whoever has a provider’s link sees that job, and its passenger once it is accepted. Whoever has the passenger’s link sees the trip, the taxi and the driver’s first name, until shortly after the ride. It gives the driver’s phone only if neither firm has one.',
      es: 'Quien tenga el enlace del proveedor ve ese servicio y, una vez aceptado, a su pasajero. Quien tenga el enlace del pasajero ve el trayecto, el taxi y el nombre de pila del conductor, hasta poco después del viaje. Solo da el teléfono del conductor si ninguna de las dos empresas tiene uno.',
    },
    !!smtpUrl && {
      en: 'A mail service delivers the e-mails, such as sign-in codes, invites, offers of a job and statements.',
      es: 'Un servicio de correo entrega los correos, como los códigos de acceso, las invitaciones, las ofertas de servicio y las liquidaciones.',
    },
    !!texts && {
      en: 'Twilio delivers texts and automatic calls, and may do so from outside the European Union. It gets the number of the passenger, the taxi firm or whoever is on call there, and the message with its link or code. The job records how each one went, without its words.',
      es: 'Twilio entrega los SMS y las llamadas automáticas, quizá desde fuera de la Unión Europea. Recibe el número del pasajero, de la empresa de taxi o de quien esté de guardia en ella, y el mensaje con su enlace o código. El servicio registra el resultado de cada uno, sin su texto.',
    },
    {
      en: 'Staff can send a link through WhatsApp or another app of their own, which then gets the number and the message.',
      es: 'El personal puede enviar un enlace por WhatsApp u otra aplicación propia, que recibe entonces el número y el mensaje.',
    },
    {
      en: 'If you allow notifications, Apple, Google or your browser’s maker delivers them, and may do so from outside the European Union. They carry a pickup’s time and address, never the passenger’s name or phone.',
      es: 'Si permites las notificaciones, las entrega Apple, Google o el fabricante de tu navegador, quizá desde fuera de la Unión Europea. Llevan la hora y la dirección de recogida, nunca el nombre ni el teléfono del pasajero.',
    },
    {
      en: 'The phone apps get their maps from Apple or Google, who see your network address and the area shown. Navigate hands the address to the app that you choose.',
      es: 'Las aplicaciones móviles obtienen los mapas de Apple o Google, que ven tu dirección de red y la zona mostrada. Navegar pasa la dirección a la aplicación que elijas.',
    },
    !!mapStyleUrl && {
      en: `In a browser, maps come from ${new URL(mapStyleUrl).host}, which sees the same.`,
      es: `En el navegador, los mapas vienen de ${new URL(mapStyleUrl).host}, que ve lo mismo.`,
    },
    !!routingUrl && {
      en: 'A routing server gets the coordinates of trips and taxis, with no names, to work out distances and times.',
      es: 'Un servidor de rutas recibe las coordenadas de los trayectos y los taxis, sin nombres, para calcular distancias y tiempos.',
    },
  ],
});

const HOW_LONG: NoticeSection = {
  title: { en: 'How long it is kept', es: 'Cuánto tiempo se conservan' },
  lines: [
    {
      en: `Positions are erased after ${POSITION_DAYS} days, and those shared between jobs after a day.`,
      es: `Las posiciones se borran a los ${POSITION_DAYS} días, y las compartidas entre servicios, al cabo de un día.`,
    },
    {
      en: `An account is kept until you delete it. A session ends after ${SESSION_DAYS} days unused.`,
      es: `La cuenta se conserva hasta que la elimines. Una sesión termina tras ${SESSION_DAYS} días sin uso.`,
    },
    {
      en: 'Jobs are the firms’ business records, and have no end date. A passenger’s name, phone, notes and signature are erased on request, with their jobs’ messages and photos; addresses, case references and amounts stay. A taxi firm that does not take a request keeps only its case, time and towns.',
      es: 'Los servicios son registros de las empresas y no caducan. El nombre, el teléfono, las observaciones y la firma de un pasajero se borran si lo pide, junto con los mensajes y las fotos de sus servicios; quedan las direcciones, los expedientes y los importes. La empresa de taxi que no acepta una solicitud solo conserva el expediente, la hora y los municipios.',
    },
    {
      en: 'A company’s record of a provider has no end date either, and stays after it is taken off the list. Ask the company to correct your contacts or clear them before it does so.',
      es: 'La ficha que una compañía tiene de un proveedor tampoco caduca, y se conserva aunque lo quite de su lista. Pide a la compañía que corrija o vacíe tus datos de contacto antes de hacerlo.',
    },
    {
      en: 'What is erased stays in backups until they are replaced.',
      es: 'Lo borrado permanece en las copias de seguridad hasta que se sustituyen.',
    },
  ],
};

const RIGHTS: NoticeSection = {
  title: { en: 'Your rights', es: 'Tus derechos' },
  lines: [
    {
      en: 'To delete your account, open Settings in the app or in a browser. Your e-mail address, phone, devices and positions go at once. Past jobs keep the name that they were made with.',
      es: 'Para eliminar tu cuenta, abre Ajustes en la aplicación o en el navegador. Tu correo, teléfono, dispositivos y posiciones se borran al momento. Los servicios pasados conservan el nombre con el que se hicieron.',
    },
    {
      en: 'You can ask to see, correct, erase or take away your data, and object to its use or have it restricted. Ask your employer, the company that ordered your taxi, or whoever runs this service.',
      es: 'Puedes pedir acceder a tus datos, rectificarlos, suprimirlos o llevártelos, y oponerte a su uso o limitarlo. Dirígete a tu empresa, a la compañía que pidió tu taxi o a quien gestiona este servicio.',
    },
    {
      en: 'You can complain to your data protection authority. In Spain it is the Agencia Española de Protección de Datos (aepd.es).',
      es: 'Puedes reclamar ante tu autoridad de protección de datos. En España es la Agencia Española de Protección de Datos (aepd.es).',
    },
  ],
};

export const noticeSections = (config: Config): NoticeSection[] => [
  whoIsResponsible(config),
  WHAT_IS_STORED,
  LOCATION,
  whoReceivesIt(config),
  HOW_LONG,
  RIGHTS,
];
