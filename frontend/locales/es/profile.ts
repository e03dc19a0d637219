export const profile = {
  preferences: 'Preferencias',
  about: 'Acerca de',
  appearance: 'Tema',
  appearances: { system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  language: 'Idioma',
  languages: { system: 'Automático', en: 'English', es: 'Español' },
  downloads: {
    title: 'Descargas',
    viewed: 'Casas que has visto',
    viewedHint:
      'Sus archivos 3D quedan en este teléfono para abrirlas sin conexión. Al superar {{limit}}, se borran los más antiguos.',
    pinned: 'Casas de tus proyectos',
    pinnedHint: 'Se conservan junto con el proyecto',
    clear: 'Liberar espacio',
    clearTitle: '¿Borrar los archivos 3D de las casas vistas?',
    clearMessage:
      'Necesitarás conexión para volver a abrir esas casas. Tus proyectos siguen funcionando sin conexión.',
  },
};
