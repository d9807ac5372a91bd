import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ListCard, ListRow } from '@/components/ui';
import { formatReference, type Reference } from '@/domain/bible';

/** A card that opens `reference` in the reader. */
export function PassageRow({
  reference,
  trailing,
  children,
}: PropsWithChildren<{ reference: Reference; trailing?: ReactNode }>) {
  const navigation = useNavigation();
  const { book, chapter, verse = 1 } = reference;

  function openReader() {
    Keyboard.dismiss();
    navigation.navigate('BibleReader', { book, chapter, verse });
  }

  return (
    <ListCard>
      <ListRow title={formatReference(reference)} trailing={trailing} onPress={openReader}>
        {children}
      </ListRow>
    </ListCard>
  );
}
