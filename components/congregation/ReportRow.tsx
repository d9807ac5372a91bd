import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, AppTextInput, Column, FieldError, Icon, IconButton, Row, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { ReportEntry } from '@/domain/congregation';
import { joinDetails } from '@/utils/text';

import { ReportOptionsSheet } from './ReportOptionsSheet';
import { getReportState } from './reportStates';
import { useFigureInput } from './useFigureInput';
import type { ReportEditor } from './useReportEditor';

interface ReportRowProps {
  entry: ReportEntry;
  /** The member's name in the collection list, or the month on a record card. */
  title: string;
  editor: ReportEditor;
  isExpected?: boolean;
  onOpenMember?(memberId: string): void;
}

function FigureInput({ figure, title }: { figure: ReturnType<typeof useFigureInput>; title: string }) {
  const label = t(`congregation.figures.${figure.name}`);
  return (
    <>
      <AppText aria-hidden variant="small" color="secondaryText" align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
      <AppTextInput
        label={t('congregation.report.field', { field: label, name: title })}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        style={styles.input}
        {...figure.inputProps}
      />
    </>
  );
}

/**
 * Records one report in place. Its height is the same whether the report is missing or received.
 * In a recycled list, give it a `key`, so that focus and drafts never pass to another member.
 */
export const ReportRow = memo(function ReportRow({
  entry,
  title,
  editor,
  isExpected = true,
  onOpenMember,
}: ReportRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hours = useFigureInput(entry, 'hours', editor);
  const studies = useFigureInput(entry, 'studies', editor);
  const credit = useFigureInput(entry, 'creditHours', editor);
  const { role, report } = entry;
  const state = getReportState(entry, isExpected);
  const roleLabel = role === 'publisher' ? null : t(`common.roles.${role}`);
  const figures = roleLabel ? [hours, studies] : [studies];
  const hasCredit = report !== null && report.creditHours !== null;
  const errorMessage = (hasCredit ? [...figures, credit] : figures)
    .map((figure) => figure.errorMessage)
    .find(Boolean);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <View>
      <Row gap="none">
        <Touchable
          aria-label={joinDetails([title, roleLabel, state.label], ', ')}
          accessibilityHint={report ? undefined : t('congregation.report.tapHint')}
          onPress={report ? openSheet : () => editor.saveWithUndo(entry, { participated: true }, title)}
          style={styles.target}
        >
          <Icon name={state.icon} size={28} color={report ? state.color : 'outline'} />
          <Column gap="none" isFlexible>
            <AppText variant="strong">{title}</AppText>
            {roleLabel ? (
              <AppText variant="caption" color="secondaryText">
                {roleLabel}
              </AppText>
            ) : null}
            <AppText variant="caption" color={state.color} numberOfLines={1}>
              {state.label}
            </AppText>
          </Column>
        </Touchable>
        {figures.map((figure) => (
          <View key={figure.name} style={styles.figure}>
            <FigureInput figure={figure} title={title} />
          </View>
        ))}
        <IconButton
          icon="ellipsis-vertical"
          label={t('congregation.report.options', { name: title })}
          onPress={openSheet}
        />
      </Row>
      {hasCredit && (
        <Row gap="sm" style={styles.credit}>
          <FigureInput figure={credit} title={title} />
        </Row>
      )}
      {errorMessage ? (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      ) : null}
      {isSheetOpen && (
        <ReportOptionsSheet
          entry={entry}
          title={title}
          onChange={(changes) => editor.saveWithUndo(entry, changes, title)}
          onOpenMember={onOpenMember}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 10,
    paddingVertical: 6,
  },
  figure: { marginLeft: SPACING.xs, paddingTop: 5, paddingBottom: SPACING.sm },
  input: {
    width: 50,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.semibold,
  },
  credit: { justifyContent: 'flex-end', paddingRight: MIN_TOUCH_SIZE, paddingBottom: SPACING.sm },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
