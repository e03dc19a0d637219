export const onboarding = {
  skip: 'Skip',
  start: 'Explore homes',
  page: 'Page {{number}} of {{total}}',
  place: {
    title: 'See the house on your own plot',
    message:
      'Pick a home and place it at full size through your camera. Turn it, walk around it and step inside.',
  },
  sun: {
    title: 'Follow the sun, then add a pool',
    message: 'Check the light on your terrace at any hour of any day, and find the pool that fits.',
  },
  quote: {
    title: 'Ask for a free quote when ready',
    message: 'Compare companies that work near you. They get your details only when you say so.',
  },
};
