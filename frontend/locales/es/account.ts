export const account = {
  fields: { name: 'Nombre', email: 'Correo', phone: 'Teléfono (opcional)' },
  fieldErrors: {
    name: 'Escribe tu nombre.',
    email: 'Escribe un correo como nombre@ejemplo.com.',
    phone: 'Escribe un teléfono como +56 9 1234 5678 o déjalo en blanco.',
    regionLabel: 'Escribe la localidad o región de tu terreno.',
    startMonth: 'Elige este mes o uno posterior.',
    message: 'Tu mensaje es demasiado largo.',
  },
  signIn: {
    title: 'Iniciar sesión',
    welcome: {
      title: 'Entra a Sunplot',
      message: 'Pide cotizaciones gratis y lleva tus proyectos en todos tus teléfonos.',
    },
    expired: {
      title: 'Vuelve a iniciar sesión',
      message: 'Tu sesión terminó. Tu trabajo sigue en este teléfono y enviaremos lo que esté pendiente.',
    },
    providers: { apple: 'Continuar con Apple', google: 'Continuar con Google' },
    or: 'o',
    emailPlaceholder: 'nombre@ejemplo.com',
    emailHint: 'Sin contraseña. Si es tu primera vez, crearemos tu cuenta gratis.',
    sendCode: 'Enviarme un código',
    offline: 'Necesitas conexión para iniciar sesión.',
  },
  code: {
    title: 'Revisa tu correo',
    confirmTitle: 'Confirma tu correo',
    sentTo: 'Escribe el código que enviamos a',
    label: 'Código de {{length}} dígitos',
    referenceHint: 'Usa el correo que dice “ref. {{reference}}”. Es válido por {{minutes}} minutos.',
    latestHint: 'Usa el código que pediste hace un momento. Es válido por {{minutes}} minutos.',
    incorrect_one: 'El código no es correcto. Te queda {{count}} intento.',
    incorrect_other: 'El código no es correcto. Te quedan {{count}} intentos.',
    noAttemptsLeft: 'Demasiados intentos fallidos. Este código ya no sirve: pide uno nuevo.',
    verify: 'Verificar código',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{seconds}} s',
    changeEmail: 'Usar otro correo',
  },
  card: {
    signedOutTitle: 'Tus planes, siempre contigo',
    signedOutMessage: 'Inicia sesión para pedir cotizaciones y respaldar tus proyectos.',
    noName: 'Agrega tu nombre',
    edit: 'Editar perfil',
    expired: 'Tu sesión terminó. Vuelve a iniciarla para enviar lo pendiente.',
  },
  edit: {
    phoneHint: 'Sirve para completar tus solicitudes. Las empresas solo lo ven cuando envías una.',
    saved: 'Perfil guardado',
  },
  rows: {
    title: 'Cuenta',
    export: 'Exportar mis datos',
    exportHint: 'Tu perfil, solicitudes y proyectos en un archivo',
    signOut: 'Cerrar sesión',
    delete: 'Eliminar mi cuenta',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message:
      'Tus proyectos y solicitudes se quitarán de este teléfono. Volverán cuando inicies sesión de nuevo.',
    unsentTitle: 'Tienes trabajo sin enviar',
    unsentMessage:
      'Hay solicitudes o cambios de proyectos que solo están en este teléfono. Si cierras sesión ahora, se perderán para siempre.',
    discard: 'Salir y descartar',
    done: 'Sesión cerrada',
  },
  delete: {
    title: '¿Eliminar tu cuenta?',
    message:
      'Tus proyectos, fotos y videos se eliminarán de todos tus teléfonos, y tus datos se borrarán de tus solicitudes. No se puede deshacer.',
    memberMessage: 'Si eres el único miembro de tu empresa, sus casas saldrán del catálogo.',
    confirm: 'Eliminar cuenta',
    done: 'Tu cuenta fue eliminada',
  },
};
