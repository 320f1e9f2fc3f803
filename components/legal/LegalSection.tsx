import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { type Badge, IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const BADGES: Record<string, Badge> = {
  account: { icon: 'account-outline', tint: 'primary' },
  care: { icon: 'notebook-outline', tint: 'mood' },
  encryption: { icon: 'lock-outline', tint: 'note' },
  health: { icon: 'heart-pulse', tint: 'health' },
  recipients: { icon: 'eye-outline', tint: 'visit' },
  device: { icon: 'cellphone', tint: 'note' },
  retention: { icon: 'timer-sand', tint: 'task' },
  rights: { icon: 'scale-balance', tint: 'primary' },
  advice: { icon: 'scale-balance', tint: 'task' },
  credits: { icon: 'book-open-page-variant-outline', tint: 'note' },
  features: { icon: 'format-size', tint: 'primary' },
  limits: { icon: 'information-outline', tint: 'task' },
  feedback: { icon: 'message-text-outline', tint: 'visit' },
};

interface Props {
  /** The section's key in the translations. */
  name: string;
  title: string;
  /** Paragraphs, separated by line breaks. */
  text: string;
}

export function LegalSection({ name, title, text }: Props) {
  const isLargeText = useIsLargeText();
  const badge = BADGES[name];
  return (
    <Card>
      <Row gap="md">
        {badge && !isLargeText && <IconBadge {...badge} />}
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
      </Row>
      {text.split('\n').map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
