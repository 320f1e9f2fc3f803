import { Button, type ButtonProps } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  title: string;
  text: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Says where a profile stands while it has no timeline to show. */
export function StatusHero({ label, title, text, action }: Props) {
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="secondary" color="onHeroVariant">
          {label}
        </Text>
        <Text role="heading" variant="headline" color="onHero">
          {title}
        </Text>
        <Text color="onHeroVariant">{text}</Text>
      </Stack>
      {action && <Button variant="onHero" trailingIcon="arrow-right" {...action} />}
    </HeroCard>
  );
}
