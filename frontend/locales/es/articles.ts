export const articles = {
  help: {
    title: 'Ayuda',
    sections: [
      {
        heading: '¿Cómo coloco una casa?',
        text: 'Abre una casa y toca «Ver en mi terreno». Mueve el teléfono despacio sobre el suelo y toca donde irá el centro de la fachada. Arrastra para moverla y gira dos dedos para rotarla. Siempre se muestra a tamaño real.',
      },
      {
        heading: 'No se detecta el suelo',
        text: 'La luz del día y algo de textura ayudan: apunta a grava, tierra o un camino a dos o tres metros. A la cámara le cuesta seguir la hierba alta, la nieve y el agua.',
      },
      {
        heading: 'Las sombras no coinciden',
        text: 'La brújula de un teléfono puede desviarse 20°, y más cerca de vehículos y cercas metálicas. Toca la brújula y corrige el norte apuntando a lo largo de una sombra real.',
      },
      {
        heading: '¿Cómo vuelvo al mismo lugar?',
        text: 'Al guardar, toma la foto de referencia y marca dos puntos fijos, como postes de una cerca. Cuando vuelvas, alinea la foto o toca esos puntos.',
      },
      {
        heading: 'No hay señal en mi terreno',
        text: 'Abre las casas que te gustan antes de ir: quedan en el teléfono. Colocar, ver el sol, agregar la piscina y guardar funcionan sin conexión, y las solicitudes se envían al reconectar.',
      },
      {
        heading: '¿El precio es definitivo?',
        text: 'No. Es una referencia a la fecha indicada. El terreno, el transporte y los permisos varían, así que cada empresa entrega su propia cotización. Pedirla es gratis.',
      },
    ],
  },
  legal: {
    title: 'Términos y privacidad',
    sections: [
      {
        heading: 'Qué es Sunplot',
        text: 'Sunplot te ayuda a elegir una casa y a contactar con la empresa que la construye. Sunplot no construye casas ni es parte de ningún contrato con una empresa. Para ti es gratis; las empresas pagan por publicar.',
      },
      {
        heading: 'Precios y medidas',
        text: 'Cada empresa responde por sus modelos y precios, que son solo de referencia. Los tamaños, las posiciones y el sol que muestra la app son estimaciones, no un levantamiento ni un estudio técnico.',
      },
      {
        heading: 'Qué queda en tu teléfono',
        text: 'Sin cuenta, tus proyectos, fotos, videos y casas guardadas quedan en este teléfono. La imagen de la cámara solo sale de él en una captura que compartas o sincronices.',
      },
      {
        heading: 'Qué guardamos',
        text: 'Con una cuenta guardamos tu nombre, tu correo, tu teléfono si lo indicas, tus proyectos con su ubicación, fotos, videos y solicitudes. Registramos las búsquedas del catálogo, sin coordenadas, para saber qué casas faltan.',
      },
      {
        heading: 'Qué reciben las empresas',
        text: 'Una empresa recibe tus datos solo cuando marcas la casilla de consentimiento de una solicitud, y solo los que allí se indican. Nunca recibe las coordenadas de tu terreno, tus fotos ni tus videos. Si retiras la solicitud antes de que la respondan, esos datos se borran.',
      },
      {
        heading: 'Mapas e inicio de sesión',
        text: 'Los mapas se cargan desde Mapbox, que ve la zona que consultas. Si entras con Google o Apple, ellos nos confirman tu identidad. No usamos publicidad ni rastreo.',
      },
      {
        heading: 'Tus datos',
        text: 'En Perfil puedes exportar todo lo que tenemos sobre ti, o eliminar tu cuenta junto con sus proyectos y archivos.',
      },
    ],
  },
  credits: {
    title: 'Créditos',
    sections: [
      {
        heading: 'Localidades',
        text: 'Nombres y posiciones de GeoNames (geonames.org), con licencia Creative Commons Atribución 4.0, reducidos para la búsqueda.',
      },
      { heading: 'Regiones', text: 'Contornos de Natural Earth (naturalearthdata.com), de dominio público.' },
      { heading: 'Mapas', text: '© Mapbox y © colaboradores de OpenStreetMap.' },
      {
        heading: 'Tipografía e iconos',
        text: 'Inter, de Rasmus Andersson, con licencia SIL Open Font. Ionicons, de Ionic, con licencia MIT.',
      },
      {
        heading: 'Software de código abierto',
        text: 'Sunplot está hecho con React Native, Expo, ViroReact, three.js, SunCalc y muchos otros proyectos de código abierto.',
      },
    ],
  },
};
