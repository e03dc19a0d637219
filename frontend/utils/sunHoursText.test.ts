import { i18n } from '../services/i18n';
import { describeSunHours } from './sunHoursText';

function describePeriods(...ranges: [number, number][]) {
  const periods = ranges.map(([startMinute, endMinute]) => ({ startMinute, endMinute }));
  const totalMinutes = ranges.reduce((total, [start, end]) => total + end - start, 0);
  const { amount, times } = describeSunHours(i18n.t, { periods, totalMinutes });
  return (amount + times).replace(/\s/g, ' ');
}

it.each<[string, [number, number][]]>([
  ['no direct sun', []],
  ['4 h 20 min of sun, from 11:10 to 15:30', [[670, 930]]],
  [
    '3 h of sun, from 06:00 to 08:00 and from 18:00 to 19:00',
    [
      [360, 480],
      [1080, 1140],
    ],
  ],
  [
    '30 min of sun, on and off between 10:00 and 12:10',
    [
      [600, 610],
      [660, 670],
      [720, 730],
    ],
  ],
  ['21 h of sun, from 03:05 to 00:05', [[185, 1445]]],
  ['24 h of sun', [[60, 1500]]],
])('describes "%s"', (expectedText, ranges) => {
  expect(describePeriods(...ranges)).toBe(expectedText);
});
