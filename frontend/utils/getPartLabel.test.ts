import { getPartLabel } from './getPartLabel';

test.each([
  ['IfcWallStandardCase', 'Walls'],
  ['IfcSlab (2)', 'Slabs (2)'],
  ['IfcFlowTerminal', 'Flow Terminal'],
  ['Tejas rojas', 'Tejas rojas'],
  ['x'.repeat(40), `${'x'.repeat(31)}…`],
])('labels the group %s as %s', (groupName, expected) => {
  expect(getPartLabel(groupName)).toBe(expected);
});
