import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/useToday';
import { type Entitlement, listChangedEntitlements } from '@/lib/benefits/entitlements';
import { CARE_LEVELS } from '@/lib/benefits/rules';
import { getCapabilities, getCareLevelNumber, type Profile } from '@/lib/profiles/profile';

import { ExpenseSheet } from './ExpenseSheet';

interface Props {
  profile: Profile;
  entitlements: readonly Entitlement[];
  hasExpenses: boolean;
}

export function BenefitTools({ profile, entitlements, hasExpenses }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const profileId = profile.id;
  const changeCount = listChangedEntitlements(entitlements, today).length;
  const careLevel = getCareLevelNumber(profile.careLevel) ?? 1;
  const nextCareLevel = Math.min(careLevel + 1, CARE_LEVELS.length);
  const canAddExpense =
    getCapabilities(profile).canManage &&
    entitlements.some(({ benefit, eligibility }) => benefit.acceptsExpenses && eligibility === 'eligible');

  return (
    <Section title={t('benefits.list.tools')}>
      <List>
        {canAddExpense && (
          <ListRow
            icon="plus"
            title={t('benefits.expenses.add')}
            subtitle={t('benefits.expenses.addText')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {(canAddExpense || hasExpenses) && (
          <ListRow
            icon="wallet-outline"
            tint="mood"
            title={t('benefits.budgets.title')}
            subtitle={t('benefits.budgets.linkText')}
            onPress={() => navigation.navigate('Budgets', { profileId })}
          />
        )}
        {changeCount > 0 && (
          <ListRow
            icon="bullhorn-outline"
            tint="task"
            title={t('benefits.changes.title', { year: today.slice(0, 4) })}
            subtitle={t('benefits.changes.count', { count: changeCount })}
            onPress={() => navigation.navigate('BenefitChanges', { profileId })}
          />
        )}
        <ListRow
          icon="stairs-up"
          tint="visit"
          title={t('benefits.byLevel.link')}
          subtitle={t(
            careLevel === 1 && profile.livingSituation !== 'facility'
              ? 'benefits.byLevel.allowanceHint'
              : 'benefits.byLevel.linkText',
          )}
          onPress={() => navigation.navigate('BenefitsByLevel', { careLevel: nextCareLevel, profileId })}
        />
      </List>
      {isSheetOpen && <ExpenseSheet profile={profile} expense={{}} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
