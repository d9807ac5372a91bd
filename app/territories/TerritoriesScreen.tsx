import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import { TerritoryRow } from '@/components/territories/TerritoryRow';
import { Button, EmptyState, Screen, SearchBar, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import { useTerritories } from '@/hooks/territories';

export function TerritoriesScreen() {
  const navigation = useNavigation();
  const [searchQuery, setSearchQuery] = useState('');
  const territoriesQuery = useTerritories(searchQuery);
  const emptyKey = searchQuery ? 'noMatch' : 'empty';

  function openEditor() {
    // An active search would hide the new territory.
    setSearchQuery('');
    navigation.navigate('NewTerritory');
  }

  return (
    <Screen
      kind="tab"
      title={t('settings.modules.territories.title')}
      isScrollable={false}
      toolbar={<SearchBar label={t('territories.search')} value={searchQuery} onChange={setSearchQuery} />}
      footer={<Button icon="add" label={t('territories.add')} onPress={openEditor} />}
    >
      <VirtualList
        query={territoriesQuery}
        keyExtractor={(territory) => territory.id}
        renderItem={({ item }) => <TerritoryRow territory={item} />}
        emptyState={
          <EmptyState
            icon={MODULE_ICONS.territories}
            title={t(`territories.${emptyKey}.title`)}
            message={t(`territories.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
