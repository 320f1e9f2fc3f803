import { useTranslation } from 'react-i18next';

import { MOODS } from '@/lib/logbook/entryForm';

import { MOOD_ICONS } from './badges';
import { TileChoices } from './TileChoices';

interface Props {
  label: string;
  value: number | null;
  onChange: (mood: number) => void;
}

export function MoodPicker(props: Props) {
  const { t } = useTranslation();
  const choices = MOODS.map((mood) => ({
    value: mood,
    label: t(`logbook.moods.level${mood}`),
    icon: MOOD_ICONS[mood],
    tint: 'mood' as const,
  }));
  return <TileChoices<number> {...props} choices={choices} hasEqualWidths />;
}
