import { type PropsWithChildren, type Ref, useImperativeHandle, useRef } from 'react';
import type { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { useScrollToView } from './ScrollContent';

export interface FieldProps {
  label: string;
  hint?: string;
  isFlexible?: boolean;
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="caption" color="danger" isFlexible>
        {message}
      </AppText>
    </Row>
  );
}

export function Field({
  label,
  hint,
  errorMessage,
  isFlexible,
  focusRef,
  children,
}: PropsWithChildren<
  FieldProps & {
    errorMessage?: string;
    /** For a control that cannot take focus: `focus` scrolls to it. A form calls it on its first invalid field. */
    focusRef?: Ref<{ focus(): void }>;
  }
>) {
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  useImperativeHandle(focusRef, () => ({ focus: () => scrollToView?.(viewRef.current) }));
  return (
    <Column ref={viewRef} collapsable={false} gap="xs" isFlexible={isFlexible}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
      {hint ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** Read-only fields. Those without a value are left out. */
export function DetailList({ details }: { details: [label: string, value: string | null][] }) {
  return details.map(([label, value]) =>
    value ? (
      <Column key={label} gap="none">
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </Column>
    ) : null,
  );
}
