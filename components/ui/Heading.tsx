import { Stack } from './Stack';
import { Text } from './Text';

/** The question or statement that opens a screen, with an optional sentence under it. */
export function Heading({ title, description }: { title: string; description?: string }) {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {description ? <Text color="onSurfaceVariant">{description}</Text> : null}
    </Stack>
  );
}
