import { useEffect, useState } from 'react';

import { App } from '@/app/App';
import type { Platform } from '@/platform';

import type { DevControls } from './controls';
import { DevPanel } from './DevPanel';

/** Shows the app at phone width beside the panel. A narrow window, or `?panel=off`, shows the app alone. */
export function DevShell({ platform, controls }: { platform: Platform; controls: DevControls }) {
  const [statusMessage, setStatusMessage] = useState<string | null>('Preparing…');
  const hasPanel = new URLSearchParams(location.search).get('panel') !== 'off';

  useEffect(() => {
    controls.prepareInstallation().then(
      () => setStatusMessage(null),
      (error: Error) => setStatusMessage(error.message),
    );
  }, [controls]);

  return (
    <div className={hasPanel ? 'shell with-panel' : 'shell'}>
      <main>
        {statusMessage === null ? (
          <App platform={platform} />
        ) : (
          <p className="shell-status">{statusMessage}</p>
        )}
      </main>
      {hasPanel && <DevPanel controls={controls} />}
    </div>
  );
}
