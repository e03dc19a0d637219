import { getPlanLabel } from './getPlanLabel';

test.each([
  { elevationsM: [0.3, 3], expected: ['Ground floor', 'Floor 2'] },
  { elevationsM: [-2.6, 0.3, 3], expected: ['Basement', 'Ground floor', 'Floor 2'] },
])('floors at $elevationsM m are $expected', ({ elevationsM, expected }) => {
  const floors = elevationsM.map((elevationM) => ({ elevationM }));

  expect(floors.map((_floor, floorIndex) => getPlanLabel({ floors }, floorIndex))).toEqual(expected);
});
