import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

import { OverlayLayers } from '@/app/OverlayLayers';
import { AppText, useConfirm, useShowToast } from '@/components/ui';
import { getLockController } from '@/services/lock';
import { renderWithTheme } from '@/tests/support/renderWithTheme';
import { createTestPlatform } from '@/tests/support/testContext';

import { LockGate } from './LockGate';

function Content({ ref }) {
  const showToast = useShowToast();
  const confirm = useConfirm();
  useImperativeHandle(ref, () => ({ showToast, confirm }));
  return <AppText>Ana Reis</AppText>;
}

test('a toast and a dialog that open while locked stay silent and unreachable until unlock', async () => {
  const { platform, device } = createTestPlatform();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const controller = getLockController(platform);
  const contentRef = createRef();
  await controller.saveSetting(true);
  device.authenticationResults.push('failed');
  renderWithTheme(
    platform,
    <LockGate>
      <OverlayLayers>
        <Content ref={contentRef} />
      </OverlayLayers>
    </LockGate>,
  );
  await screen.findByText(/could not confirm/);
  expect(contentRef.current).toBeNull();
  expect(device.events).toEqual(expect.arrayContaining(['enableProtection', 'hideSplashScreen']));
  await userEvent.press(screen.getByLabelText('Unlock'));
  await screen.findByText('Ana Reis');

  act(controller.lockNow);
  expect(dismissKeyboard).toHaveBeenCalled();
  act(
    () => void contentRef.current.confirm({ title: 'Delete Ana Reis?', message: '', confirmLabel: 'Delete' }),
  );
  act(() => contentRef.current.showToast({ message: 'Saved Ana Reis' }));
  act(() => device.backButton.emit());
  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(screen.queryAllByText(/Ana Reis/)).toHaveLength(0);
  expect(announce).not.toHaveBeenCalled();

  await userEvent.press(screen.getByLabelText('Unlock'));
  expect(await screen.findByText('Delete Ana Reis?')).toBeVisible();
  expect(announce).toHaveBeenCalledWith('Saved Ana Reis');
});

test('a launch that stays locked deletes the shared files of the previous launch', async () => {
  const { platform, device } = createTestPlatform();
  await platform.files.writeFile('cache/shared/previous/records.xlsx', Uint8Array.of(1));
  await getLockController(platform).saveSetting(true);
  device.authenticationResults.push('failed');
  renderWithTheme(platform, <LockGate />);
  await screen.findByText(/could not confirm/);
  await waitFor(async () => expect(await platform.files.listDirectory('cache')).toEqual([]));
});
