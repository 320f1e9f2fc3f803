import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { radius } from '@/constants/theme';
import { useFunding } from '@/hooks/providers/useFunding';
import { useOwnPosition } from '@/hooks/providers/useOwnPosition';
import type { SearchResults } from '@/hooks/providers/useProviderSearch';
import { useAdapters } from '@/hooks/useAdapters';
import type { Profile } from '@/lib/profiles/profile';

import { ProviderRow } from '../ProviderRow';
import { LoadMoreButton } from './ResultList';

const WINDOW_HEIGHT_FRACTION = 0.42;

export function ResultMap({ profile, results }: { profile: Profile; results: SearchResults }) {
  const { t } = useTranslation();
  const { PinMap } = useAdapters();
  const funding = useFunding(profile).data;
  const { position, request } = useOwnPosition();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [selectedId, setSelectedId] = useState<string>();
  const { providers } = results;
  const selected = providers.find(({ id }) => id === selectedId) ?? providers[0];
  const pins = useMemo(
    () => providers.map(({ id, name, lat, lng }) => ({ id, title: name, latitude: lat, longitude: lng })),
    [providers],
  );
  if (!PinMap) return null;

  return (
    <>
      <View>
        <View style={styles.frame}>
          <PinMap
            pins={pins}
            selectedPinId={selected?.id}
            userPosition={position && { ...position, title: t('providers.map.ownPosition') }}
            onPinPress={setSelectedId}
            style={{ height }}
          />
        </View>
        {selected && <ProviderRow profile={profile} provider={selected} funding={funding} showsCategory />}
        <LinkButton icon="crosshairs-gps" label={t('providers.map.showPosition')} onPress={request.run} />
        <Note icon="lock-outline" text={t('providers.map.privacy')} />
      </View>
      <LoadMoreButton results={results} />
    </>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, overflow: 'hidden' } });
