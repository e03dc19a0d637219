export const onboarding = {
  skip: 'Omitir',
  start: 'Ver casas',
  page: 'Página {{number}} de {{total}}',
  place: {
    title: 'Mira la casa en tu propio terreno',
    message: 'Elige una casa y colócala a tamaño real con la cámara. Gírala, rodéala y entra en ella.',
  },
  sun: {
    title: 'Sigue el sol y agrega una piscina',
    message: 'Mira la luz de tu terraza a cualquier hora del año y encuentra la piscina que cabe.',
  },
  quote: {
    title: 'Pide una cotización sin costo',
    message: 'Compara empresas que construyen en tu zona. Tus datos solo llegan a una si tú lo aceptas.',
  },
};
