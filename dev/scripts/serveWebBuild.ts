import { serveWebBuild } from '@/dev/webBuild';

void serveWebBuild(Number(process.argv[2]));
