export const articles = {
  help: {
    title: 'Help',
    sections: [
      {
        heading: 'How do I place a house?',
        text: 'Open a home and tap “Place on my plot”. Move the phone slowly over the ground, then tap where the middle of the front should be. Drag to move the house and twist two fingers to turn it. It is always shown at its real size.',
      },
      {
        heading: 'The ground isn’t detected',
        text: 'Daylight and some texture help: aim at gravel, soil or a path two or three metres away. Long grass, snow and water are hard for a camera to follow.',
      },
      {
        heading: 'The shadows look wrong',
        text: 'A phone’s compass can be 20° off, more so near cars and metal fences. Tap the compass and correct north by aiming along a real shadow.',
      },
      {
        heading: 'How do I find the same spot again?',
        text: 'When you save, take the reference photo and mark two fixed points, such as fence posts. When you return, line up the photo or tap those points.',
      },
      {
        heading: 'There is no signal on my plot',
        text: 'Open the homes that you like before you go: they stay on the phone. Placing, sun, pool and saving all work offline, and quote requests are sent when you reconnect.',
      },
      {
        heading: 'Is the price final?',
        text: 'No. It is a reference on the date shown. Ground work, transport and permits vary, so each company gives its own quote. Asking for one is free.',
      },
    ],
  },
  legal: {
    title: 'Terms and privacy',
    sections: [
      {
        heading: 'What Sunplot is',
        text: 'Sunplot helps you choose a home and contact the company that builds it. Sunplot does not build houses and is not a party to any contract with a company. It is free for you; companies pay to publish.',
      },
      {
        heading: 'Prices and measurements',
        text: 'Each company is responsible for its models and prices, which are only a reference. Sizes, positions and sunlight shown in the app are estimates, not a survey or a technical study.',
      },
      {
        heading: 'What stays on your phone',
        text: 'Without an account, your projects, photos, videos and saved homes stay on this phone. The camera image leaves it only in a capture that you share or sync.',
      },
      {
        heading: 'What we store',
        text: 'With an account we store your name, e-mail, phone number if you give one, projects with their location, photos, videos and quote requests. We record catalog searches, without coordinates, to learn which homes are missing.',
      },
      {
        heading: 'What companies receive',
        text: 'A company receives your details only when you tick the consent box on a request, and only the details listed there. It never receives your plot’s coordinates, photos or videos. Withdrawing a request before it is answered erases those details.',
      },
      {
        heading: 'Maps and sign-in',
        text: 'Maps are loaded from Mapbox, which sees the area that you view. If you sign in with Google or Apple, they confirm your identity to us. We use no advertising or tracking.',
      },
      {
        heading: 'Your data',
        text: 'In Profile you can export everything that we hold about you, or delete your account together with its projects and files.',
      },
    ],
  },
  credits: {
    title: 'Credits',
    sections: [
      {
        heading: 'Towns',
        text: 'Names and positions from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence, reduced for search.',
      },
      {
        heading: 'Regions',
        text: 'Outlines from Natural Earth (naturalearthdata.com), in the public domain.',
      },
      { heading: 'Maps', text: '© Mapbox and © OpenStreetMap contributors.' },
      {
        heading: 'Type and icons',
        text: 'Inter by Rasmus Andersson, under the SIL Open Font License. Ionicons by Ionic, under the MIT licence.',
      },
      {
        heading: 'Open-source software',
        text: 'Sunplot is built with React Native, Expo, ViroReact, three.js, SunCalc and many other open-source projects.',
      },
    ],
  },
};
