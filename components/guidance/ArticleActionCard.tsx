import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useActiveProfile } from '@/hooks/profiles/useProfiles';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { getActionTarget } from '@/lib/guidance/actions';
import type { Article } from '@/lib/guidance/types';

export function ArticleActionCard({ action }: Pick<Article, 'action'>) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const openTarget = useOpenTarget();
  const target = getActionTarget(action, useActiveProfile());
  if (!action || !target) return null;

  return (
    <HeroCard>
      <Text role="heading" variant="section" color="onHero">
        {t('guidance.article.action')}
      </Text>
      <Button
        variant="onHero"
        label={localize(action.label)}
        trailingIcon="arrow-right"
        onPress={() => openTarget(target)}
      />
    </HeroCard>
  );
}
