export const errors = {
  timeout: 'El servidor tarda demasiado en responder. Inténtalo de nuevo en un momento.',
  unreachable: 'No podemos conectar con Sunplot. Revisa tu conexión e inténtalo de nuevo.',
  unknown: 'Algo salió mal. Inténtalo de nuevo.',
};
