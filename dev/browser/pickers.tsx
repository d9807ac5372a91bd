import type { DateTimeInputProps, PickedPhoto, Pickers } from '@/platform/pickers';

import { getDevState } from './devState';
import { toByteSource } from './files';

/** A transparent HTML input above the visible control. */
function DateTimeInput({
  mode,
  value,
  maximumDate = '9999-12-31',
  label,
  onChange,
  children,
}: DateTimeInputProps) {
  return (
    <div className="date-time-input">
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        max={mode === 'date' ? maximumDate : undefined}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
      />
    </div>
  );
}

function pickFiles(options: { accept?: string; multiple?: boolean } = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

function toPickedPhoto(file: File): PickedPhoto {
  return {
    sizeBytes: file.size,
    mimeType: file.type,
    async encode({ mimeType, quality, getOutputSize }) {
      const bitmap = await createImageBitmap(file).catch(() => null);
      if (!bitmap) return null;
      const { width, height } = getOutputSize(bitmap);
      const canvas = new OffscreenCanvas(width, height);
      const drawingContext = canvas.getContext('2d')!;
      drawingContext.imageSmoothingQuality = 'high';
      drawingContext.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const blob = await canvas.convertToBlob({ type: mimeType, quality });
      return { mimeType, bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
    },
    dispose: async () => {},
  };
}

export const pickers: Pickers = {
  async pickDocument() {
    const [file] = await pickFiles();
    return file ? { ...toByteSource(file), fileName: file.name, dispose: async () => {} } : null;
  },
  async pickPhotos() {
    if (!getDevState().hasPhotoAccess) return 'denied';
    return (await pickFiles({ accept: 'image/*', multiple: true })).map(toPickedPhoto);
  },
  DateTimeInput,
};
