export const sync = {
  states: {
    localOnly: {
      title: 'Solo en este teléfono',
      message: 'Inicia sesión para guardar una copia en tu cuenta.',
    },
    needsSignIn: {
      title: 'Sincronización en pausa',
      message: 'Tu sesión terminó. Inicia sesión para continuar.',
    },
    waiting: { title: 'Por sincronizar', message: 'Queda en este teléfono hasta que vuelva la conexión.' },
    syncing: { title: 'Sincronizando…', message: 'Puedes seguir usando el proyecto.' },
    synced: {
      title: 'Guardado en tu cuenta',
      message: 'Disponible en cada dispositivo donde inicies sesión.',
    },
    rejected: { title: 'Sin sincronizar', message: 'Todo sigue en este teléfono.' },
  },
  incoming_one: 'Descargando un proyecto de tu cuenta…',
  incoming_other: 'Descargando {{count}} proyectos de tu cuenta…',
  incomingOffline_one: 'Un proyecto se descargará cuando vuelva la conexión.',
  incomingOffline_other: '{{count}} proyectos se descargarán cuando vuelva la conexión.',
  copySuffix: '(copia)',
  conflict: 'Este proyecto también cambió en otro dispositivo. Tu versión ahora es «{{name}}».',
};
