import { useState } from 'react';

import { Button, PeriodStepper, QueryView, Screen, useActionRunner } from '@/components/ui';
import { ReviewContent } from '@/components/yearReview/ReviewContent';
import { t } from '@/constants/text';
import { getMonthOf, getYearStartMonth } from '@/domain/dates';
import { useToday } from '@/hooks/core';
import { useSettings } from '@/hooks/settings';
import { useShareYearReview, useYearReview } from '@/hooks/yearReview';

export function YearReviewScreen() {
  const currentMonth = getMonthOf(useToday());
  const [selectedMonth, setSelectedMonth] = useState(currentMonth);
  const startMonth = getYearStartMonth(selectedMonth, useSettings().data?.yearStartMonthNumber);
  const reviewQuery = useYearReview(startMonth);
  const shareYearReview = useShareYearReview();
  const runAction = useActionRunner();
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf() {
    setIsSharing(true);
    await shareYearReview(startMonth).finally(() => setIsSharing(false));
  }

  return (
    <Screen
      title={t('yearReview.title')}
      toolbar={
        <PeriodStepper
          period="year"
          value={startMonth}
          onChange={setSelectedMonth}
          maximumMonth={currentMonth}
        />
      }
      footer={
        reviewQuery.data?.isEmpty === false && (
          <Button
            icon="share-outline"
            label={t('yearReview.sharePdf')}
            isBusy={isSharing}
            onPress={() => runAction(sharePdf)}
          />
        )
      }
    >
      <QueryView query={reviewQuery}>{(review) => <ReviewContent review={review} />}</QueryView>
    </Screen>
  );
}
