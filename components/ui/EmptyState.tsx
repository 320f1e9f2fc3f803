import { StyleSheet } from 'react-native';

import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { spacing } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  action?: ButtonProps;
}

/** An illustration, one sentence and one action, centred in the free space. Also for done and read-only states. */
export function EmptyState({ icon, title, text, action }: Props) {
  return (
    <Stack gap="lg" style={styles.state}>
      <SpotIllustration icon={icon} />
      <Stack gap="xs">
        <Text role="heading" variant="section" isCentered>
          {title}
        </Text>
        {text ? (
          <Text color="onSurfaceVariant" isCentered>
            {text}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
});
