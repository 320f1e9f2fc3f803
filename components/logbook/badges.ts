import type { IconName } from '@/components/ui/Icon';
import type { Badge } from '@/components/ui/IconBadge';
import type { Mood } from '@/lib/logbook/entryForm';
import type { EntryContent, EntryType, HealthKind } from '@/lib/logbook/types';

export const TYPE_ICONS: Record<EntryType, IconName> = {
  visit: 'account-heart-outline',
  task: 'clipboard-check-outline',
  mood: 'emoticon-happy-outline',
  health: 'heart-pulse',
  note: 'note-text-outline',
};

export const MOOD_ICONS: Record<Mood, IconName> = {
  1: 'emoticon-cry-outline',
  2: 'emoticon-sad-outline',
  3: 'emoticon-neutral-outline',
  4: 'emoticon-happy-outline',
  5: 'emoticon-excited-outline',
};

const HEALTH_ICONS: Record<HealthKind, IconName> = {
  weight: 'scale-bathroom',
  blood_pressure: 'heart-pulse',
  temperature: 'thermometer',
  pain: 'lightning-bolt-outline',
  other: 'medical-bag',
};

/** Decoration only: the first pattern that a task's text matches picks its icon. */
const TASK_ICONS: [RegExp, IconName][] = [
  [/anruf|telefon|\bcall\b|\bphone\b/i, 'phone-outline'],
  [/rezept|apothek|tablette|medikament|prescription|pharmacy|medic/i, 'pill'],
  [/einkauf|shopping|groceries/i, 'cart-outline'],
  [/arzt|ärzt|praxis|doctor/i, 'stethoscope'],
];

function getIcon({ type, text, mood, healthKind }: EntryContent): IconName | undefined {
  if (type === 'mood') return MOOD_ICONS[mood as Mood];
  if (type === 'health' && healthKind) return HEALTH_ICONS[healthKind];
  return type === 'task' ? TASK_ICONS.find(([pattern]) => pattern.test(text))?.[1] : undefined;
}

export function getEntryBadge(content: EntryContent): Badge {
  return { icon: getIcon(content) ?? TYPE_ICONS[content.type], tint: content.type };
}
