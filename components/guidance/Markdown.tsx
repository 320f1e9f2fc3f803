import { lexer, type Token, type Tokens } from 'marked';
import { Fragment, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { fontFamily, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { type ArticleLink, parseArticleLink } from '@/lib/guidance/links';

type OpenLink = (link: ArticleLink) => void;

interface TokenProps {
  tokens: readonly Token[] | undefined;
  onOpenLink: OpenLink;
}

/** Shows headings, paragraphs, lists, quotes, emphasis and links. HTML, images and all else are left out. */
export function Markdown({ text, onOpenLink }: { text: string; onOpenLink: OpenLink }) {
  const tokens = useMemo(() => lexer(text, { gfm: false }), [text]);
  return tokens.length > 0 && <Blocks tokens={tokens} onOpenLink={onOpenLink} />;
}

function Blocks({ tokens = [], onOpenLink }: TokenProps) {
  const styles = useStyles();

  function renderBlock(token: Token): ReactNode {
    switch (token.type) {
      case 'heading':
        return (
          <Text role="heading" variant="section" style={styles.heading}>
            {token.text}
          </Text>
        );
      case 'paragraph':
      case 'text':
        return <Text variant="reading">{renderInlines(token.tokens, onOpenLink)}</Text>;
      case 'blockquote':
        return (
          <View style={styles.callout}>
            <Blocks tokens={token.tokens} onOpenLink={onOpenLink} />
          </View>
        );
      case 'list':
        return <ListBlock items={token.items} isOrdered={token.ordered} onOpenLink={onOpenLink} />;
      default:
        return null;
    }
  }

  return (
    <Stack>
      {tokens.map((token, index) => (
        <Fragment key={index}>{renderBlock(token)}</Fragment>
      ))}
    </Stack>
  );
}

function ListBlock({
  items,
  isOrdered,
  onOpenLink,
}: {
  items: Tokens.ListItem[];
  isOrdered: boolean;
  onOpenLink: OpenLink;
}) {
  const styles = useStyles();
  return (
    <Stack role="list" gap="sm">
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <Text
            aria-hidden={!isOrdered}
            variant="reading"
            color="primary"
            style={[inlineStyles.strong, styles.listMarker]}
          >
            {isOrdered ? `${index + 1}.` : '•'}
          </Text>
          <View style={styles.listContent}>
            <Blocks tokens={item.tokens} onOpenLink={onOpenLink} />
          </View>
        </View>
      ))}
    </Stack>
  );
}

/** Returns strings as direct children, because `Text` hyphenates only those. */
function renderInlines(tokens: readonly Token[] = [], onOpenLink: OpenLink): ReactNode[] {
  return tokens.map((token, index) => {
    switch (token.type) {
      case 'text':
      case 'escape':
      case 'codespan':
        return token.text.replaceAll('\n', ' ');
      case 'br':
        return '\n';
      case 'strong':
      case 'em':
        return (
          <Text key={index} variant="reading" style={inlineStyles.strong}>
            {renderInlines(token.tokens, onOpenLink)}
          </Text>
        );
      case 'link': {
        const link = parseArticleLink(token.href);
        const label = renderInlines(token.tokens, onOpenLink);
        if (!link) return label;
        return (
          <Text
            key={index}
            role="link"
            variant="reading"
            color="primary"
            style={inlineStyles.link}
            onPress={() => onOpenLink(link)}
          >
            {label}
          </Text>
        );
      }
      default:
        return null;
    }
  });
}

const inlineStyles = StyleSheet.create({
  strong: { fontFamily: fontFamily.bold },
  link: { fontFamily: fontFamily.semiBold, textDecorationLine: 'underline' },
});

const useStyles = createThemedStyles(({ tints }) => ({
  heading: { marginTop: spacing.md },
  callout: {
    marginVertical: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.answer,
    backgroundColor: tints.task.background,
  },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listMarker: { minWidth: spacing.lg },
  listContent: { flex: 1 },
}));
