import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useHelpLines } from '@/hooks/guidance/useLibrary';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { HelpLineGroup } from '@/services/api/generated/types.gen';

/** The lines of one group. A tap on a row calls its number. */
export function HelpLines({ group }: { group: HelpLineGroup }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { callPhoneNumber } = useExternalLinks();
  const isLargeText = useIsLargeText();
  const lines = useHelpLines().data?.filter((line) => line.group === group) ?? [];

  return (
    <List>
      {lines.map((line) => (
        <ListRow
          key={line.code}
          title={localize(line.name)}
          subtitle={localize(line.description)}
          value={
            !isLargeText && (
              <IconBadge icon="phone" tint={group === 'emergency' ? 'error' : 'primary'} isRound />
            )
          }
          trailingIcon="phone"
          onPress={() => callPhoneNumber(line.phoneNumber)}
        >
          {line.hours && (
            <Text variant="secondary" color="onSurfaceVariant">
              {localize(line.hours)}
            </Text>
          )}
          <Text
            aria-label={t('guidance.help.call', { phoneNumber: line.phoneNumber })}
            variant="bodyStrong"
            color="primary"
          >
            {line.phoneNumber}
          </Text>
        </ListRow>
      ))}
    </List>
  );
}
