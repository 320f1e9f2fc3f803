import type { AppFeature } from '@/app/navigation/types';
import { GuidanceBackground } from '@/components/guidance/GuidanceBackground';
import type { ArticleCollection } from '@/lib/guidance/types';

import { ArticleCollectionScreen } from './ArticleCollectionScreen';
import { ArticleScreen } from './ArticleScreen';
import { GlossaryScreen } from './GlossaryScreen';
import { GuidanceScreen } from './GuidanceScreen';
import { HelpScreen } from './HelpScreen';

export type GuidanceParamList = {
  Article: { slug: string };
  ArticleCollection: { collection: ArticleCollection };
  Glossary: { code?: string } | undefined;
  /** With `group` it lists only the advice lines. */
  Help: { group?: 'advice' } | undefined;
};

export const guidanceFeature: AppFeature<keyof GuidanceParamList> = {
  routes: {
    Article: { component: ArticleScreen, access: 'public', path: 'articles/:slug' },
    ArticleCollection: { component: ArticleCollectionScreen },
    Glossary: { component: GlossaryScreen, access: 'public' },
    Help: { component: HelpScreen, access: 'public', path: 'help' },
  },
  tab: { name: 'Guidance', component: GuidanceScreen },
  Background: GuidanceBackground,
};
