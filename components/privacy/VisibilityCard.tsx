import { useTranslation } from 'react-i18next';

import { BulletItem } from '@/components/ui/BulletItem';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/List';
import { Stack } from '@/components/ui/Stack';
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
          <BulletItem
            key={item}
            icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
            color={isVisible ? 'primary' : 'onSurfaceVariant'}
            text={t(`privacy.sharing.items.${item}`)}
          />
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
