import { buildWeb } from '@/dev/webBuild';

buildWeb();
