import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AssignmentList } from '@/components/assignments/AssignmentList';
import { Button, Choices, Screen } from '@/components/ui';
import { t } from '@/constants/text';

export function AssignmentsScreen() {
  const navigation = useNavigation();
  const [done, setDone] = useState(false);
  return (
    <Screen
      title={t('assignments.title')}
      isScrollable={false}
      toolbar={
        <Choices
          label={t('assignments.filter.label')}
          options={[
            { value: false, label: t('assignments.filter.pending') },
            { value: true, label: t('assignments.filter.done') },
          ]}
          value={done}
          onChange={setDone}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('assignments.add')}
          onPress={() => navigation.navigate('NewAssignment')}
        />
      }
    >
      {/* The key resets the scroll position. */}
      <AssignmentList key={String(done)} done={done} />
    </Screen>
  );
}
