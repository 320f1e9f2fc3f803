import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Icon } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/constants/theme';
import { useCareLevelLabel } from '@/hooks/profiles/useProfileChoices';
import { useActivateProfile, useUnarchivedProfiles } from '@/hooks/profiles/useProfiles';
import type { Profile } from '@/lib/profiles/profile';

/** The active profile's name on the hero. It opens the list of profiles. */
export function ProfileSwitcher({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('profiles.switcher.open', { name: profile.displayName })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="section" color="onHero" style={styles.name}>
          {profile.displayName}
        </Text>
        <Icon name="chevron-down" color="onHero" />
      </Touchable>
      {isOpen && <ProfileSheet activeProfileId={profile.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ProfileSheet({ activeProfileId, onClose }: { activeProfileId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activateProfile = useActivateProfile();
  const getCareLevelLabel = useCareLevelLabel();
  const choices = useUnarchivedProfiles().map(({ id, displayName, careLevel }) => ({
    value: id,
    label: displayName,
    description: getCareLevelLabel(careLevel),
  }));

  function selectProfile(profileId: string) {
    onClose();
    activateProfile(profileId);
  }

  function openScreen(name: 'NewProfile' | 'Profiles') {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title={t('profiles.switcher.title')} onClose={onClose}>
      <ChoiceGroup
        label={t('profiles.switcher.title')}
        choices={choices}
        value={activeProfileId}
        onChange={selectProfile}
      />
      <View>
        <LinkButton icon="plus" label={t('profiles.list.add')} onPress={() => openScreen('NewProfile')} />
        <LinkButton
          icon="pencil-outline"
          label={t('profiles.switcher.manage')}
          onPress={() => openScreen('Profiles')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: size.touchTarget,
  },
  name: { flexShrink: 1 },
});
