import { t } from '@/constants/text';
import {
  markMonthCorrected,
  selectClosedMonths,
  selectMember,
  selectMemberReport,
  selectMemberReports,
  upsertMemberReport,
} from '@/db/congregation';
import {
  buildMemberReport,
  type Member,
  type MemberReport,
  type MemberReportInput,
  memberReportSchema,
} from '@/domain/congregation';
import { formatMonth, getMonthOf, type Month } from '@/domain/dates';
import { parseInput, ValidationError } from '@/domain/validation';
import { commitChange, getTimestamp, getToday, type ServiceContext } from '@/services/context';

function assertCanReport(member: Member | null, month: Month, currentMonth: Month): asserts member {
  if (!member) throw new ValidationError('memberId', t('congregation.errors.memberErased'));
  if (month > currentMonth) throw new ValidationError('month', t('congregation.errors.futureMonth'));
  if (member.membershipEndMonth !== null && month > member.membershipEndMonth)
    throw new ValidationError(
      'month',
      t('congregation.errors.afterMembership', { name: member.displayName, month: formatMonth(month) }),
    );
}

/** Records all of `inputs` or none. An input replaces the figures of an existing report for its member and month. */
export async function recordReports(context: ServiceContext, inputs: MemberReportInput[]): Promise<void> {
  const parsedInputs = inputs.map((input) => parseInput(memberReportSchema, input));
  const currentMonth = getMonthOf(getToday(context));
  const receivedAt = getTimestamp(context);
  await commitChange(context, ['memberReports'], async (transaction) => {
    for (const fields of parsedInputs) {
      const member = await selectMember(transaction, fields.memberId);
      assertCanReport(member, fields.month, currentMonth);
      const closedMonths = await selectClosedMonths(transaction, fields.month);
      const previousReport = await selectMemberReport(transaction, fields);
      await upsertMemberReport(
        transaction,
        buildMemberReport({ fields, member, previousReport, closedMonths, receivedAt }),
      );
      if (previousReport?.countedMonth && closedMonths.has(previousReport.countedMonth))
        await markMonthCorrected(transaction, previousReport.countedMonth);
    }
  });
}

export function listMonthReports({ database }: ServiceContext, month: Month): Promise<MemberReport[]> {
  return selectMemberReports(database, { startMonth: month, endMonth: month });
}
