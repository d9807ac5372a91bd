import type { Month } from '@/domain/dates';
import { useServiceMutation, useServiceQuery, useToday } from '@/hooks/core';
import { TOTALS_TOPICS } from '@/services/context';
import { getYearReview, shareYearReview } from '@/services/yearReview';

export function useYearReview(startMonth: Month) {
  return useServiceQuery({
    queryKey: ['yearReview', startMonth, useToday()],
    topics: [...TOTALS_TOPICS, 'badges'],
    read: (context) => getYearReview(context, startMonth),
  });
}

export const useShareYearReview = () => useServiceMutation(shareYearReview);
