import { mailtoUrl, MailTooLongError } from './mailto';

test('keeps a link’s fragment, a plus in an address, and line breaks', () => {
  const draft = {
    to: ['ana+art@example.com', 'li@example.com'],
    subject: 'Tom & Zoë',
    body: 'Hello\nhttps://g.example/s/1#key',
  };

  expect(mailtoUrl(draft)).toBe(
    'mailto:ana%2Bart@example.com,li@example.com?subject=Tom%20%26%20Zo%C3%AB&body=Hello%0D%0Ahttps%3A%2F%2Fg.example%2Fs%2F1%23key',
  );
});

test('hidden recipients go in Bcc, and too many are refused rather than cut', () => {
  const draft = { to: [], subject: 'Day 2', body: 'Hello' };
  const bcc = Array.from({ length: 100 }, (_, index) => `guest${index}@wedding.example`);

  expect(mailtoUrl({ ...draft, bcc: bcc.slice(0, 2) })).toBe(
    'mailto:?bcc=guest0@wedding.example,guest1@wedding.example&subject=Day%202&body=Hello',
  );
  expect(() => mailtoUrl({ ...draft, bcc })).toThrow(MailTooLongError);
});

test('a title that would not fit gives way to the link', () => {
  const subject = '婚'.repeat(255);
  const body = `“${subject}” is ready:\n\nhttps://g.example/s/1#key\n\nEnjoy.`;

  const url = mailtoUrl({ to: ['li@example.com'], subject, body });

  expect(url.length).toBeLessThanOrEqual(2000);
  expect(decodeURIComponent(url)).toMatch(/&body=https:\/\/g.example\/s\/1#key$/);
});
