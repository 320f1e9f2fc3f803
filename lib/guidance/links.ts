export type ArticleLink =
  | { kind: 'article'; slug: string }
  | { kind: 'glossary'; code: string }
  | { kind: 'phone'; phoneNumber: string }
  | { kind: 'web'; url: string };

/** Returns null for every scheme that an article may not open. */
export function parseArticleLink(href: string): ArticleLink | null {
  const [, scheme, value = ''] = /^([a-z]+):(.+)$/.exec(href) ?? [];
  if (scheme === 'article') return { kind: 'article', slug: value };
  if (scheme === 'glossary') return { kind: 'glossary', code: value };
  if (scheme === 'tel' && /^\d+$/.test(value)) return { kind: 'phone', phoneNumber: value };
  if (scheme === 'https') return { kind: 'web', url: href };
  return null;
}
