import { getMailUrl, getPhoneUrl } from './contactUrls';

test('a phone URL keeps only the digits and the plus sign', () => {
  expect(getPhoneUrl('+56 (9) 5555-0101')).toBe('tel:+56955550101');
});

test("a model's name cannot add a header to the mail", () => {
  const url = new URL(getMailUrl('ana+plot@example.com', 'Lenga&bcc=x@example.com\n🏡'));

  expect([...url.searchParams]).toEqual([['subject', 'Lenga&bcc=x@example.com\n🏡']]);
});
