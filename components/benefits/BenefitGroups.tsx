import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { type GroupKey, selectGroup } from '@/lib/benefits/grouping';

import { BenefitList } from './BenefitList';

const PAYMENT_GROUPS = ['paid_out', 'provider_billed', 'reimbursed', 'free_service'] as const;
const COLLAPSED_GROUPS = ['outside_fund', 'special_housing', 'ineligible'] as const;

/** `entitlements` is the whole list; each group selects its own. */
type ListProps = ComponentProps<typeof BenefitList>;

interface GroupProps extends ListProps {
  groupKey: GroupKey;
  action?: ComponentProps<typeof Section>['action'];
}

export function BenefitGroup({ groupKey, action, entitlements, ...listProps }: GroupProps) {
  const { t } = useTranslation();
  const group = selectGroup(entitlements, groupKey);
  if (group.length === 0) return null;
  const titleKey = groupKey === 'main' ? (group[0]?.benefit.livingSituation ?? 'home') : groupKey;
  return (
    <Section title={t(`benefits.groups.${titleKey}`)} action={action}>
      <BenefitList entitlements={group} {...listProps} />
    </Section>
  );
}

/** The benefits below the main ones: by what the family gets, then the rare and the ineligible ones. */
export function FurtherBenefitGroups(listProps: ListProps) {
  return (
    <>
      {PAYMENT_GROUPS.map((groupKey) => (
        <BenefitGroup key={groupKey} groupKey={groupKey} {...listProps} />
      ))}
      <Stack gap="xs">
        {COLLAPSED_GROUPS.map((groupKey) => (
          <CollapsedGroup key={groupKey} groupKey={groupKey} {...listProps} />
        ))}
      </Stack>
    </>
  );
}

function CollapsedGroup({
  groupKey,
  entitlements,
  ...listProps
}: ListProps & { groupKey: (typeof COLLAPSED_GROUPS)[number] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const group = selectGroup(entitlements, groupKey);
  if (group.length === 0) return null;
  return (
    <>
      <Divider />
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={t(`benefits.groups.${groupKey}`)}
          subtitle={t('benefits.list.count', { count: group.length })}
          action={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="outline" />}
        />
      </Touchable>
      {isExpanded && <BenefitList entitlements={group} {...listProps} />}
    </>
  );
}
