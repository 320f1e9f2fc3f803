import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useTopicToggle } from '@/hooks/guidance/useTopicToggle';
import { useProfileChoices } from '@/hooks/profiles/useProfileChoices';
import { sortByRelevance } from '@/lib/guidance/relevance';
import type { Article } from '@/lib/guidance/types';
import { getCapabilities, getPersonOptions, type Profile } from '@/lib/profiles/profile';

import { ArticleList } from './ArticleList';

const INITIAL_ARTICLE_COUNT = 5;

/** All articles in the profile's order. Its owner sets the topics here with one tap. */
export function SuggestedArticles({ articles, profile }: { articles: readonly Article[]; profile: Profile }) {
  const { t } = useTranslation();
  const { topics: topicChoices } = useProfileChoices(profile);
  const { topics, toggleTopic } = useTopicToggle(profile);
  const { canManage } = getCapabilities(profile);

  return (
    <Section
      title={t('guidance.suggestions.title', getPersonOptions(profile))}
      description={canManage ? t('guidance.suggestions.topics') : undefined}
      gap="sm"
    >
      {canManage && (
        <Row isWrapping>
          {topicChoices.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              icon={topics.includes(value) ? 'check' : 'plus'}
              isSelected={topics.includes(value)}
              onPress={() => toggleTopic(value)}
            />
          ))}
        </Row>
      )}
      <ArticleList
        articles={sortByRelevance(articles, { ...profile, topics })}
        initialCount={INITIAL_ARTICLE_COUNT}
      />
    </Section>
  );
}
