import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/ui/Heading';
import { Note } from '@/components/ui/Note';
import { useFigureFiller } from '@/hooks/guidance/useFigureFiller';
import { useOpenArticle } from '@/hooks/guidance/useOpenArticle';
import { useActiveProfile } from '@/hooks/profiles/useProfiles';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { splitBody } from '@/lib/guidance/body';
import type { ArticleLink } from '@/lib/guidance/links';
import { isAddressedToCaregivers } from '@/lib/guidance/relevance';
import type { Article } from '@/lib/guidance/types';
import { isOwnProfile } from '@/lib/profiles/profile';

import { ArticleActionCard } from './ArticleActionCard';
import { ArticleSources } from './ArticleSources';
import { GlossarySheet } from './GlossarySheet';
import { CollectionIllustration } from './illustrations/CollectionIllustration';
import { Markdown } from './Markdown';
import { ReadingTimePill } from './ReadingTimePill';
import { StepList } from './StepList';

export function ArticleView({ article }: { article: Article }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const isLargeText = useIsLargeText();
  const profile = useActiveProfile();
  const fillFigures = useFigureFiller();
  const openArticle = useOpenArticle();
  const { openUrl, callPhoneNumber } = useExternalLinks();
  const [glossaryCode, setGlossaryCode] = useState<string | null>(null);
  const { introduction, details } = splitBody(fillFigures(localize(article.bodyMarkdown)));

  function openLink(link: ArticleLink): void {
    if (link.kind === 'article') openArticle(link.slug);
    else if (link.kind === 'glossary') setGlossaryCode(link.code);
    else if (link.kind === 'phone') callPhoneNumber(link.phoneNumber);
    else openUrl(link.url);
  }

  return (
    <>
      {!isLargeText && <CollectionIllustration collection={article.category} />}
      <Heading title={localize(article.title)} description={localize(article.summary)} />
      <ReadingTimePill article={article} />
      {profile && isOwnProfile(profile) && isAddressedToCaregivers(article) && (
        <Note icon="account-heart-outline" text={t('guidance.article.forCaregivers')} />
      )}
      <Markdown text={introduction} onOpenLink={openLink} />
      <StepList article={article} />
      <Markdown text={details} onOpenLink={openLink} />
      <ArticleActionCard action={article.action} />
      <ArticleSources article={article} />
      {glossaryCode && (
        <GlossarySheet code={glossaryCode} currentSlug={article.slug} onClose={() => setGlossaryCode(null)} />
      )}
    </>
  );
}
