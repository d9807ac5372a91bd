import { spawn, type SpawnOptions } from 'node:child_process';

interface ChildServerOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  name: string;
  command: string[];
  /** Matches the output once the server accepts requests. */
  readyPattern: RegExp;
  /** Whether to print the output that follows start-up. */
  isVerbose: boolean;
}

/**
 * Starts a server that stops when this process is interrupted. If it exits by itself, its unprinted output
 * is printed and this process's exit code becomes 1.
 */
export function startChildServer({ name, command, readyPattern, isVerbose, ...options }: ChildServerOptions) {
  // In its own process group the child gets exactly one signal. A second makes the Firebase CLI skip its export.
  const child = spawn(command[0], command.slice(1), {
    ...options,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let bufferedOutput = '';
  let isReady = false;
  let isStopping = false;

  const exited = new Promise<void>((resolve) =>
    child.on('exit', (exitCode) => {
      if (!isStopping) {
        console.error(`${bufferedOutput}\n${name} exited with code ${exitCode}`);
        process.exitCode = 1;
      }
      resolve();
    }),
  );

  /** Resolves to false if the server stops first. */
  const started = new Promise<boolean>((resolve) => {
    function handleOutput(chunk: Buffer) {
      if (isReady && isVerbose && !isStopping) process.stdout.write(chunk);
      else bufferedOutput += chunk;
      isReady ||= readyPattern.test(bufferedOutput);
      if (isReady) resolve(!isStopping);
    }
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    void exited.then(() => resolve(false));
  });

  function stop(): Promise<void> {
    if (!isStopping) child.kill('SIGINT');
    isStopping = true;
    return exited;
  }
  for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(eventName, stop);

  return { started, exited, stop };
}
