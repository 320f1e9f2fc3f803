import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import type { LetterTypePublic } from '@/services/api/generated/types.gen';

import { GROUP_TINTS, LETTER_ICONS } from './letterIcons';

interface Props extends Pick<ListRowProps, 'onPress' | 'action' | 'children'> {
  letterType: LetterTypePublic;
}

/** A letter type with its summary, or with `children` in place of it. */
export function LetterTypeRow({ letterType, ...rowProps }: Props) {
  const { localize } = useFormat();
  return (
    <ListRow
      title={localize(letterType.title)}
      subtitle={rowProps.children ? undefined : localize(letterType.summary)}
      icon={LETTER_ICONS[letterType.icon]}
      tint={GROUP_TINTS[letterType.group]}
      {...rowProps}
    />
  );
}
