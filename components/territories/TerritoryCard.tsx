import { useNavigation } from '@react-navigation/native';

import { AppText, Card, Column, DetailList, IconButton, ListCard, Row, ValueRow } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDay } from '@/domain/dates';
import { type Territory, TERRITORY_DATE_FIELDS } from '@/domain/territories';

import { TerritoryStatusPill } from './TerritoryStatusPill';

export function TerritoryHeading({ territory }: { territory: Territory }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Column gap="xs" isFlexible>
        {territory.name ? <AppText variant="heading">{territory.name}</AppText> : null}
        <TerritoryStatusPill status={territory.status} />
      </Column>
      <IconButton
        variant="secondary"
        icon="create-outline"
        label={t('territories.editor.editTitle')}
        onPress={() => navigation.navigate('EditTerritory', { territoryId: territory.id })}
      />
    </Row>
  );
}

/** The dates and the notes. */
export function TerritoryCard({ territory }: { territory: Territory }) {
  return (
    <>
      <ListCard>
        {TERRITORY_DATE_FIELDS.map((fieldName) => {
          const date = territory[fieldName];
          return (
            <ValueRow
              key={fieldName}
              label={t(`territories.fields.${fieldName}`)}
              value={date ? formatDay(date) : t('territories.detail.noDate')}
            />
          );
        })}
      </ListCard>
      {territory.notes ? (
        <Card>
          <DetailList details={[[t('territories.fields.notes'), territory.notes]]} />
        </Card>
      ) : null}
    </>
  );
}
