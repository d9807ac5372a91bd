import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, QueryView } from '@/components/ui';
import type { QueryState } from '@/hooks/core';

interface ChartCardProps<Data> {
  title: string;
  controls: ReactNode;
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

export function ChartCard<Data>({ title, controls, query, children }: ChartCardProps<Data>) {
  return (
    <Card>
      <AppText variant="strong" role="heading" aria-level={3}>
        {title}
      </AppText>
      {controls}
      <Column gap="sm" style={query.data === undefined && styles.placeholder}>
        <QueryView query={query}>{children}</QueryView>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ placeholder: { minHeight: 280 } });
