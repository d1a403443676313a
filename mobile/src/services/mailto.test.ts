import { mailtoUrl } from './mailto';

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
