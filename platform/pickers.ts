import type { ComponentType, ReactNode } from 'react';

import type { ByteSource } from './files';

export interface PickedDocument extends ByteSource {
  fileName: string;
  /** Deletes the picker's cached copy. */
  dispose(): Promise<void>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string | null;
  /** Where the picker opens when `value` is null. */
  defaultValue: string;
  maximumDate?: string;
  label: string;
  valueText: string;
  colorScheme: 'light' | 'dark';
  onChange(value: string): void;
  /** The visible control. Pressing it opens the picker. */
  children: ReactNode;
}

export interface Pickers {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
