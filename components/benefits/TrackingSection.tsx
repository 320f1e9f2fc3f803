import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Picker } from '@/components/sheets/Picker';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListRow } from '@/components/ui/ListRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { Section } from '@/components/ui/Section';
import { useBenefitTrackings, useSaveBenefitTracking } from '@/hooks/benefits/useBenefitTracking';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { findTracking, getTrackingStatus, TRACKING_STATUSES } from '@/lib/benefits/tracking';
import type { Benefit, BenefitTracking } from '@/lib/benefits/types';
import { addCalendarDays } from '@/lib/dates/berlin';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { StatusPill } from './StatusPill';

const SUGGESTED_REMINDER_DAYS = 7;

export function TrackingSection({ profile, benefit }: { profile: Profile; benefit: Benefit }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const trackings = useBenefitTrackings(profile.id);
  const saving = useAction(useSaveBenefitTracking(profile.id));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const status = getTrackingStatus(trackings, benefit, today);
  const tracking: BenefitTracking = findTracking(trackings, benefit.code) ?? {
    benefitCode: benefit.code,
    status,
    statusSetOn: today,
    remindAt: null,
  };
  const remindAt = tracking.remindAt !== null && tracking.remindAt >= today ? tracking.remindAt : null;
  const title = t('benefits.tracking.title');

  function saveReminder(date: string | null): void {
    setIsPickerOpen(false);
    void saving.run({ ...tracking, remindAt: date });
  }

  if (!getCapabilities(profile).canWriteEntries) {
    return (
      <Section title={title} gap="sm">
        <StatusPill status={status} />
      </Section>
    );
  }
  return (
    <Section title={title} gap="sm">
      <ChoiceGroup
        label={title}
        layout="chips"
        choices={TRACKING_STATUSES.map((value) => ({
          value,
          label: t(`benefits.tracking.statuses.${value}`),
        }))}
        value={status}
        onChange={(value) => saving.run({ ...tracking, status: value, statusSetOn: today })}
      />
      {remindAt ? (
        <ListRow
          icon="bell-outline"
          tint="task"
          title={t('benefits.tracking.reminderOn', { date: formatDate(remindAt) })}
          onPress={() => setIsPickerOpen(true)}
          action={
            <RoundButton
              icon="close"
              label={t('benefits.tracking.removeReminder')}
              isPlain
              onPress={() => saveReminder(null)}
            />
          }
        />
      ) : (
        <LinkButton
          icon="bell-plus-outline"
          label={t('benefits.tracking.remindMe')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {(remindAt !== null || benefit.section === 'featured') && <PermissionNotice kind="benefit" />}
      {isPickerOpen && (
        <Picker
          mode="date"
          title={t('benefits.tracking.remindMe')}
          initialValue={remindAt ?? addCalendarDays(today, SUGGESTED_REMINDER_DAYS)}
          minimumDate={addCalendarDays(today, 1)}
          onConfirm={saveReminder}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
