import type { DateTimeInputProps, Pickers } from '@/platform/pickers';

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

export const pickers: Pickers = {
  async pickDocument() {
    const [file] = await pickFiles();
    return file ? { ...toByteSource(file), fileName: file.name, dispose: async () => {} } : null;
  },
  DateTimeInput,
};
