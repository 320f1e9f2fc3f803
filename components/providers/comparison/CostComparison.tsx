import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import type { Profile } from '@/lib/profiles/profile';
import type { ComparisonColumn } from '@/lib/providers/comparison';
import type { Funding } from '@/lib/providers/funding';
import { estimateOwnShare } from '@/lib/providers/ownShare';
import {
  DEFAULT_WEEKLY_COUNT,
  getMonthlyQuantity,
  isWeeklyUnit,
  WEEKLY_COUNTS,
} from '@/lib/providers/quantity';

import { OwnShareNotes } from '../OwnShareNotes';
import { ComparisonTable } from './ComparisonTable';

interface Props {
  profile: Profile;
  funding: Funding;
  columns: ComparisonColumn[];
}

export function CostComparison({ profile, funding, columns }: Props) {
  const { t } = useTranslation();
  const [weeklyCount, setWeeklyCount] = useState(DEFAULT_WEEKLY_COUNT);
  const firstUnit = columns[0]?.offer.unit ?? null;
  const sharedUnit = columns.every(({ offer }) => offer.unit === firstUnit) ? firstUnit : null;
  const quantity = sharedUnit ? getMonthlyQuantity(sharedUnit, weeklyCount) : 1;
  const estimatedColumns = columns.map((column) => ({
    ...column,
    estimate: estimateOwnShare(column.offer, quantity, funding),
  }));

  return (
    <>
      {sharedUnit && isWeeklyUnit(sharedUnit) && (
        <ChipScroller>
          {WEEKLY_COUNTS[sharedUnit].choices.map((count) => (
            <Chip
              key={count}
              role="radio"
              label={t(`providers.weeklyCounts.${sharedUnit}`, { count })}
              isSelected={count === weeklyCount}
              onPress={() => setWeeklyCount(count)}
            />
          ))}
        </ChipScroller>
      )}
      <ComparisonTable
        profile={profile}
        columns={estimatedColumns}
        sharedUnit={sharedUnit}
        quantity={quantity}
      />
      <OwnShareNotes profile={profile} funding={funding} columns={estimatedColumns} />
    </>
  );
}
