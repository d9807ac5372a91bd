import { startEmulators } from '@/dev/firebase/emulators';

startEmulators('test');
