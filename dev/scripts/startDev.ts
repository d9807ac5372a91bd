import { runExpo } from '@/dev/expoCli';

const port = process.env.SHEAF_PORT ?? '8081';
console.log(`Open Sheaf at http://localhost:${port}`);
runExpo(['start', 'dev', '--web', '--localhost', '--port', port]);
