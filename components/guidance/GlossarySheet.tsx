import { NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useFigureFiller } from '@/hooks/guidance/useFigureFiller';
import { useArticles, useGlossaryTerm } from '@/hooks/guidance/useLibrary';
import { useOpenArticle } from '@/hooks/guidance/useOpenArticle';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  code: string;
  onClose: () => void;
  /** The article that is open below the sheet, which needs no link. */
  currentSlug?: string;
  hasGlossaryLink?: boolean;
}

export function GlossarySheet({ code, onClose, currentSlug, hasGlossaryLink = true }: Props) {
  const { t } = useTranslation();
  const { formatDate, localize } = useFormat();
  const navigation = useNavigation();
  const openArticle = useOpenArticle();
  const fillFigures = useFigureFiller();
  const term = useGlossaryTerm(code);
  const article = useArticles().data?.find(({ slug }) => slug === term?.articleSlug && slug !== currentSlug);
  // Inside another sheet there is no route, and a new screen would open behind that sheet.
  const canNavigate = use(NavigationRouteContext) !== undefined;
  if (!term) return null;

  const reviewedOn = t('common.reviewedOn', { date: formatDate(term.reviewedOn) });
  return (
    <Sheet title={localize(term.term)} onClose={onClose}>
      <Text variant="reading">{fillFigures(localize(term.definition))}</Text>
      <Note icon="scale-balance" text={term.legalBasis ? `${term.legalBasis} · ${reviewedOn}` : reviewedOn} />
      <View>
        {canNavigate && article && (
          <LinkButton
            icon="book-open-page-variant-outline"
            label={t('guidance.glossary.readMore', { title: localize(article.title) })}
            onPress={() => {
              onClose();
              openArticle(article.slug);
            }}
          />
        )}
        {canNavigate && hasGlossaryLink && (
          <LinkButton
            icon="book-alphabet"
            label={t('guidance.glossary.all')}
            onPress={() => {
              onClose();
              navigation.navigate('Glossary');
            }}
          />
        )}
      </View>
    </Sheet>
  );
}
