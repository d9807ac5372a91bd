import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import { Button, EmptyState, Screen, SearchBar, VirtualList } from '@/components/ui';
import { WitnessPointCard } from '@/components/witnessing/WitnessPointCard';
import { t } from '@/constants/text';
import { useWitnessPoints } from '@/hooks/witnessing';

export function WitnessingScreen() {
  const navigation = useNavigation();
  const [searchQuery, setSearchQuery] = useState('');
  const pointsQuery = useWitnessPoints(searchQuery);
  const emptyKey = searchQuery ? 'noMatch' : 'empty';

  function openEditor() {
    // An active search would hide the new point.
    setSearchQuery('');
    navigation.navigate('NewWitnessPoint');
  }

  return (
    <Screen
      kind="tab"
      title={t('settings.modules.witnessing.title')}
      isScrollable={false}
      toolbar={<SearchBar label={t('witnessing.search')} value={searchQuery} onChange={setSearchQuery} />}
      footer={<Button icon="add" label={t('witnessing.add')} onPress={openEditor} />}
    >
      <VirtualList
        query={pointsQuery}
        keyExtractor={(point) => point.id}
        renderItem={({ item }) => <WitnessPointCard point={item} />}
        emptyState={
          <EmptyState
            icon={MODULE_ICONS.witnessing}
            title={t(`witnessing.${emptyKey}.title`)}
            message={t(`witnessing.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
