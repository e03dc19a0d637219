import { subDays } from 'date-fns/subDays';
import { getLocalDate, getPriceReminderDays } from './priceReminder';

const now = new Date(2026, 8, 6, 12);
const getPriceDate = (ageDays: number) => getLocalDate(subDays(now, ageDays));

test.each([
  [150, null],
  [151, 30],
  [180, 1],
  [181, 0],
])('a published price that is %d days old has %p days of reminder left', (ageDays, expected) => {
  expect(getPriceReminderDays({ status: 'published', priceDate: getPriceDate(ageDays) }, now)).toBe(expected);
});

test('an archived model has no reminder', () => {
  expect(getPriceReminderDays({ status: 'archived', priceDate: getPriceDate(200) }, now)).toBeNull();
});
