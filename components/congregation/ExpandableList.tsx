import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui';
import { t } from '@/constants/text';

interface ExpandableListProps<Item> {
  items: Item[];
  initialCount: number;
  children(visibleItems: Item[]): ReactNode;
}

/** Renders the first `initialCount` items, and a button that reveals the rest. */
export function ExpandableList<Item>({ items, initialCount, children }: ExpandableListProps<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || items.length <= initialCount) return children(items);
  return (
    <>
      {children(items.slice(0, initialCount))}
      <Button
        variant="plain"
        label={t('congregation.showAll', { count: items.length })}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}
