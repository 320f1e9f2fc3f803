import { useState } from 'react';

import { Heading } from '@/components/ui/Heading';
import { useFigureFiller } from '@/hooks/guidance/useFigureFiller';
import { useOpenArticle } from '@/hooks/guidance/useOpenArticle';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useFormat } from '@/hooks/useFormat';
import { splitBody } from '@/lib/guidance/body';
import type { ArticleLink } from '@/lib/guidance/links';
import type { Article } from '@/lib/guidance/types';

import { ArticleActionCard } from './ArticleActionCard';
import { ArticleSources } from './ArticleSources';
import { GlossarySheet } from './GlossarySheet';
import { CollectionIllustration } from './illustrations/CollectionIllustration';
import { Markdown } from './Markdown';
import { ReadingTimePill } from './ReadingTimePill';
import { StepList } from './StepList';

export function ArticleView({ article }: { article: Article }) {
  const { localize } = useFormat();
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
      <CollectionIllustration collection={article.category} />
      <Heading title={localize(article.title)} description={localize(article.summary)} />
      <ReadingTimePill article={article} />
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
