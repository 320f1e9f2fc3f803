import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/List';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const ITEMS = {
  member: {
    visible: ['profile', 'timeline', 'logbook', 'healthEntries'],
    hidden: ['privateEntries', 'documents', 'money'],
  },
  provider: { visible: ['request', 'contact', 'note'], hidden: ['careData', 'documents', 'email'] },
} as const;

/** Exactly what a member or a provider sees, and what not. */
export function VisibilityCard({ viewer }: { viewer: keyof typeof ITEMS }) {
  const { t } = useTranslation();

  function renderGroup(group: 'visible' | 'hidden') {
    const isVisible = group === 'visible';
    return (
      <Stack gap="sm">
        <Text role="heading" aria-level={3} variant="bodyStrong">
          {t(`privacy.sharing.${group}`)}
        </Text>
        {ITEMS[viewer][group].map((item) => (
          <Row key={item} style={styles.item}>
            <Icon
              name={isVisible ? 'eye-outline' : 'eye-off-outline'}
              size={22}
              color={isVisible ? 'primary' : 'onSurfaceVariant'}
            />
            <Text style={styles.text}>{t(`privacy.sharing.items.${item}`)}</Text>
          </Row>
        ))}
      </Stack>
    );
  }

  return (
    <Card>
      {renderGroup('visible')}
      <Divider />
      {renderGroup('hidden')}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
