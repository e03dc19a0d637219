export const quotes = {
  signIn: {
    title: 'Entra y cotiza gratis',
    message: 'Consulta a {{company}} por {{model}}. No compartimos nada hasta que aceptes.',
  },
  form: {
    title: 'Pedir cotización',
    priceNotice: 'La empresa entrega la cotización final, sin costo.',
    offline: 'Puedes enviarla igual. Saldrá en cuanto vuelva la conexión.',
    contactTitle: 'Cómo contactarte',
    planTitle: 'Tus planes',
    sharingTitle: 'Lo que compartes',
    region: 'Zona del terreno',
    regionPlaceholder: 'Localidad o región',
    startMonth: 'Inicio previsto',
    startYear: 'Año',
    message: 'Mensaje (opcional)',
    messagePlaceholder: 'Pendiente, accesos, cambios que quieras, dudas…',
    shareProject: 'Agregar un resumen de “{{project}}”',
    shareProjectHint: 'Nunca se envían tu ubicación exacta ni tus fotos.',
    send: 'Enviar solicitud',
    sendAnyway: 'Enviar de todos modos',
    consentNeeded: 'Para enviar, marca tu consentimiento al final.',
  },
  // Requests store the version that was accepted. To change the text, add a version; never edit one.
  consent: {
    v1: {
      statement: 'Acepto compartir mis datos con {{company}}',
      data: '{{company}} recibirá mi nombre, correo, teléfono (si lo indico), zona del terreno, inicio previsto y mensaje, junto con la casa que elegí, su precio de referencia y la fecha de esta solicitud.',
      projectSummary:
        'También recibirá el tamaño de mi terreno, la orientación de la casa y las medidas de la piscina.',
      purpose:
        'Los necesita para contactarme por esta cotización. Hasta que lo haga, puedo retirar la solicitud y borrar estos datos.',
    },
  },
  summary: {
    plot: 'Terreno de {{size}}',
    heading: 'orientación {{direction}} ({{degrees}}°)',
    pool: 'piscina de {{size}} y {{depth}} de profundidad',
    noPool: 'sin piscina',
  },
  repeated: {
    title: '¿Enviar otra solicitud?',
    message: 'Ya tienes una solicitud abierta con {{company}} por {{model}}.',
  },
  outOfArea: {
    title: 'Fuera de su zona',
    message:
      '{{company}} no incluye esta zona entre los lugares donde construye, así que podría rechazar tu solicitud.',
  },
  confirmation: {
    viewRequests: 'Ver mis solicitudes',
    sent: {
      title: 'Solicitud enviada',
      message: '{{company}} recibió tu solicitud por {{model}} y te contactará directamente.',
    },
    waiting: {
      title: 'Pendiente de envío',
      message:
        'Tu solicitud está guardada en este teléfono. La enviaremos a {{company}} en cuanto Sunplot pueda conectarse.',
    },
    rejected: { title: 'Tu solicitud no se envió', message: 'Abre Mis solicitudes para ver el motivo.' },
  },
  list: {
    title: 'Mis solicitudes',
    signedOutTitle: 'Sigue aquí tus cotizaciones',
    signedOutMessage: 'Inicia sesión para pedir cotizaciones gratis y ver cuándo te contactan.',
    emptyTitle: 'Aún no tienes solicitudes',
    emptyMessage: '¿Te gustó una casa? Pide una cotización gratis y síguela aquí.',
    waitingHint: 'Guardada en este teléfono. Se enviará sola en cuanto Sunplot pueda conectarse.',
    details: 'Detalles',
    edit: 'Editar y reenviar',
    withdraw: 'Retirar',
  },
  statuses: {
    waiting: 'Pendiente de envío',
    rejected: 'No enviada',
    sent: 'Enviada',
    contacted: 'Te contactaron',
    closed: 'Cerrada',
    withdrawn: 'Retirada',
  },
  timeline: { sent: 'Solicitud', contacted: 'Contacto', closed: 'Cierre', withdrawn: 'Retiro' },
  details: {
    dataTitle: 'Tus datos',
    phone: 'Teléfono',
    message: 'Mensaje',
    project: 'Resumen del proyecto',
    erased: 'Retiraste esta solicitud: tus datos se borraron y la empresa ya no la ve.',
    consentTitle: 'Tu consentimiento',
    acceptedAt: 'Aceptado el {{time}}',
  },
  keepRequest: 'Conservarla',
  withdraw: {
    title: '¿Retirar esta solicitud?',
    message: '{{company}} dejará de verla, y tus datos y tu mensaje se borrarán.',
    confirm: 'Retirar solicitud',
    done: 'Solicitud retirada',
  },
  discard: {
    title: '¿Descartar esta solicitud?',
    message: 'No se enviará a {{company}} y se perderá lo que escribiste.',
    confirm: 'Descartar solicitud',
  },
};
