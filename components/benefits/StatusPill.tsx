import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import type { TrackingStatus } from '@/lib/benefits/types';

const STYLES: Record<TrackingStatus, Omit<ComponentProps<typeof Pill>, 'label'>> = {
  open: { icon: 'circle-outline', tint: 'neutral' },
  applied: { icon: 'clock-outline', tint: 'task' },
  granted: { icon: 'check', tint: 'primary' },
  used: { icon: 'check-all', tint: 'note' },
};

export function StatusPill({ status }: { status: TrackingStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`benefits.tracking.statuses.${status}`)} {...STYLES[status]} />;
}
