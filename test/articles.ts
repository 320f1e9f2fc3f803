import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';

import type { Article } from '@/lib/guidance/types';

const ARTICLE_DIRECTORY = join(process.cwd(), 'server/content/articles');

/** The shipped articles as the API returns them, with the slug as their id. */
export function readArticles(): Article[] {
  return readdirSync(ARTICLE_DIRECTORY).map((fileName) => {
    const content = parse(readFileSync(join(ARTICLE_DIRECTORY, fileName), 'utf8'));
    return { id: content.slug, action: null, ...content };
  });
}
