import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { Markdown } from './Markdown';

async function renderMarkdown(text: string) {
  createFakeApi({});
  const onOpenLink = jest.fn();
  await renderWithProviders(<Markdown text={text} onOpenLink={onOpenLink} />);
  return onOpenLink;
}

test('HTML and images are left out', async () => {
  await renderMarkdown(
    '<script>alert(1)</script>\n\nText <img src="https://example.org/a.png">![x](https://example.org/b.png)',
  );

  expect(screen.getByText('Text')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/example\.org|alert/);
});

test('ampersands and quotation marks stay as typed', async () => {
  await renderMarkdown('A & B "C" 1 < 2');

  expect(screen.getByText('A & B "C" 1 < 2')).toBeOnTheScreen();
});

test.each([
  ['article:guilt', { kind: 'article', slug: 'guilt' }],
  ['glossary:module', { kind: 'glossary', code: 'module' }],
  ['tel:112', { kind: 'phone', phoneNumber: '112' }],
  ['https://example.org', { kind: 'web', url: 'https://example.org' }],
])('a link to %s opens', async (href, expectedLink) => {
  const onOpenLink = await renderMarkdown(`- **[Label](${href})**`);

  fireEvent.press(screen.getByRole('link', { name: 'Label' }));

  expect(onOpenLink).toHaveBeenCalledWith(expectedLink);
});

test.each(['javascript:alert(1)', 'http://example.org', 'file:///a', 'tel:*21*1#'])(
  'a link to %s is plain text',
  async (href) => {
    await renderMarkdown(`[Label](${href})`);

    expect(screen.getByText('Label')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  },
);
