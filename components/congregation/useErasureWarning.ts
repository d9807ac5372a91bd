import { t } from '@/constants/text';
import { listFigureChanges } from '@/domain/congregation';
import { useGetFiguresAfterErasure } from '@/hooks/congregation';
import type { CongregationSummary } from '@/services/congregation';

/** The returned function resolves to null unless recalculating `summary` would drop an erased member from it. */
export function useErasureWarning({ month, figures }: CongregationSummary): () => Promise<string | null> {
  const getFiguresAfterErasure = useGetFiguresAfterErasure();
  return async () => {
    const changes = listFigureChanges(figures, (await getFiguresAfterErasure(month)) ?? figures);
    return changes.length > 0 ? [t('congregation.summary.erasureWarning'), '', ...changes].join('\n') : null;
  };
}
