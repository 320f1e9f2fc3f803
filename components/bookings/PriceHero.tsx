import { HeroCard } from '@/components/ui/HeroCard';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  label: string;
  amountCents: number;
  description: string;
}

export function PriceHero({ label, amountCents, description }: Props) {
  const { formatEuro } = useFormat();
  return (
    <HeroCard>
      <Stack accessible gap="xs">
        <Text variant="secondary" color="onHeroVariant">
          {label}
        </Text>
        <Text variant="display" color="onHero">
          {formatEuro(amountCents)}
        </Text>
        <Text color="onHero">{description}</Text>
      </Stack>
    </HeroCard>
  );
}
