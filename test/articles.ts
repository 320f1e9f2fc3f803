import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'yaml';

import type { Article } from '@/lib/guidance/types';

const ARTICLE_DIRECTORY = join(process.cwd(), 'server/content/articles');

/** The shipped articles as the API returns them, with the slug as their id. */
export function readArticles(): Article[] {
  return readdirSync(ARTICLE_DIRECTORY).map((fileName) => readArticle(basename(fileName, '.yaml')));
}

export function readArticle(slug: string): Article {
  const content = parse(readFileSync(join(ARTICLE_DIRECTORY, `${slug}.yaml`), 'utf8'));
  return { id: slug, action: null, ...content };
}
