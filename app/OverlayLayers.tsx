import type { PropsWithChildren } from 'react';

import { DialogProvider, OverlayHost, OverlayProvider, ToastProvider } from '@/components/ui';

/** The host is innermost, so the content of a sheet can show toasts and dialogs. */
export function OverlayLayers({ children }: PropsWithChildren) {
  return (
    <OverlayProvider>
      <ToastProvider>
        <DialogProvider>
          <OverlayHost>{children}</OverlayHost>
        </DialogProvider>
      </ToastProvider>
    </OverlayProvider>
  );
}
