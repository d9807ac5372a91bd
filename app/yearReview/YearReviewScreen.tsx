import { useState } from 'react';

import { Button, PeriodStepper, QueryView, Screen, useActionRunner } from '@/components/ui';
import { ReviewContent } from '@/components/yearReview/ReviewContent';
import { t } from '@/constants/text';
import { getMonthOf, getYearStartMonth } from '@/domain/dates';
import { getDefaultReviewMonth } from '@/domain/yearReview';
import { useToday } from '@/hooks/core';
import { useSettings } from '@/hooks/settings';
import { useShareYearReview, useYearReview } from '@/hooks/yearReview';

export function YearReviewScreen() {
  const today = useToday();
  const settings = useSettings().data;
  const [selectedMonth, setSelectedMonth] = useState(
    getDefaultReviewMonth(today, settings?.onboardedDate ?? today),
  );
  const startMonth = getYearStartMonth(selectedMonth, settings?.yearStartMonthNumber);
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
          maximumMonth={getMonthOf(today)}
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
