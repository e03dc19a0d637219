export const cast = {
  button: 'Transmitir',
  title: 'Ver en un televisor',
  sameNetwork: 'Conecta el televisor a la misma red Wi‑Fi',
  otherOptions: 'Ver otras opciones',
  cameraNotice:
    'El televisor sigue a tu teléfono por una copia 3D de la casa. Para mostrar también la cámara, duplica la pantalla.',
  stop: 'Dejar de transmitir',
  status: { connecting: 'Conectando…', casting: 'Transmitiendo', reconnecting: 'Reconectando…' },
  statusDetail: {
    connecting: 'Esperando la respuesta del televisor.',
    casting: 'El televisor sigue esta pantalla hasta que salgas de ella.',
    reconnecting: 'El televisor no responde. Revisa la conexión de ambos.',
  },
  receivers: {
    title: 'Google Cast',
    searching: 'Buscando televisores',
    failed: 'No pudimos conectar con {{name}}. Reintenta o usa el navegador del televisor.',
  },
  browser: {
    title: 'Usar el navegador del televisor',
    subtitle: 'A pantalla completa, con un código corto.',
    openStep: 'En el navegador del televisor, abre {{address}}',
    codeStep: 'Escribe el código que muestra el televisor.',
    code: 'Código del televisor',
    codeHint: '{{length}} dígitos',
    connect: 'Conectar',
  },
  mirroring: {
    title: 'Duplicar pantalla',
    subtitle: 'Muestra todo lo que hay en este teléfono.',
    controlCenterStep: 'Desliza desde la esquina superior derecha para abrir el Centro de control.',
    chooseTvStep: 'Toca Duplicar pantalla y elige tu televisor.',
    settingsStep: 'Elige tu televisor en los ajustes de transmisión y vuelve aquí.',
    openSettings: 'Abrir ajustes de transmisión',
    noSettings: 'Busca Transmitir o Smart View en los ajustes rápidos del teléfono.',
  },
};
