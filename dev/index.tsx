import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createBrowserPlatform } from './browser';
import { createDevControls } from './panel/controls';
import { DevShell } from './panel/DevShell';

// Detaches inactive tabs, as on a phone.
enableScreens();

const platform = createBrowserPlatform();
const controls = createDevControls(platform);
window.sheafDev = controls;

registerRootComponent(() => <DevShell platform={platform} controls={controls} />);
