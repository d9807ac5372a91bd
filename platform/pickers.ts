import type { ComponentType, ReactNode } from 'react';

import type { ByteSource } from './files';

export interface PickedDocument extends ByteSource {
  fileName: string;
  /** Deletes the picker's cached copy. */
  dispose(): Promise<void>;
}

export interface PixelSize {
  width: number;
  height: number;
}

export type PhotoMimeType = 'image/jpeg' | 'image/png' | 'image/webp';

export interface PhotoEncoding {
  mimeType: PhotoMimeType;
  /** From 0 to 1. PNG ignores it. */
  quality: number;
  /** Receives the size of the upright photo. */
  getOutputSize(sourceSize: PixelSize): PixelSize;
}

export interface EncodedPhoto extends PixelSize {
  mimeType: PhotoMimeType;
  bytes: Uint8Array;
}

export interface PickedPhoto {
  sizeBytes: number;
  /** As the system reports it, or empty. */
  mimeType: string;
  /** Re-encodes the pixels upright, without the source's metadata. Resolves to null if they cannot be decoded. */
  encode(encoding: PhotoEncoding): Promise<EncodedPhoto | null>;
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
  /** Resolves to an empty list when the user cancels. Some pickers ignore `selectionLimit`. */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[] | 'denied'>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
