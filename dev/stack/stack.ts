import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { getLoopbackUrl, type Ports } from './ports';
import { getServerEnvironment } from './python';
import { StartupError } from './startup-error';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

interface StackOptions {
  databaseUrl: string;
  ports: Ports;
  /** An OpenAI-compatible endpoint. The default is the HTTP fake. */
  modelUrl?: string;
  /** The processes that serve the app. One of them listens on `ports.preview`. */
  appCommands: Record<string, string>;
  output: Writable;
}

function listCommands({
  databaseUrl,
  ports,
  modelUrl,
  appCommands,
}: StackOptions): ConcurrentlyCommandInput[] {
  const env = {
    ...getServerEnvironment(databaseUrl),
    AI_BASE_URL: modelUrl ?? `${getLoopbackUrl(ports.httpFake)}/v1`,
    EMAIL_PORT: ports.smtp,
    KEYGLOT_PORTS: JSON.stringify(ports),
  };
  const commands = {
    api: `uv run --directory server python manage.py serve --port ${ports.api}`,
    worker:
      'uv run --directory server celery -A keyglot --quiet worker --beat --pool solo',
    fake: `tsx dev/http-fake/main.ts --port ${ports.httpFake}`,
    mail: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web-ip 127.0.0.1 --web ${ports.mailWeb}`,
    ...appCommands,
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    env,
  }));
}

async function isAnswering(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** Starts every process and resolves when they answer. When one exits, the others are stopped. */
export async function startStack(options: StackOptions) {
  const { commands, result } = concurrently(listCommands(options), {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
    outputStream: options.output,
  });
  let hasStopped = false;
  const whenStopped = result
    .then(
      () => 0,
      () => 1,
    )
    .finally(() => {
      hasStopped = true;
    });

  async function stop(): Promise<void> {
    commands.forEach(command => command.kill());
    await whenStopped;
  }

  const previewUrl = getLoopbackUrl(options.ports.preview);
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  const healthUrls = [
    `${getLoopbackUrl(options.ports.api)}/health`,
    `${getLoopbackUrl(options.ports.httpFake)}/health`,
    getLoopbackUrl(options.ports.mailWeb),
    previewUrl,
  ];
  for (const url of healthUrls) {
    while (!(await isAnswering(url))) {
      if (hasStopped || Date.now() > deadline) {
        await stop();
        throw new StartupError(
          `${url} did not answer. The process output names the cause.`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return { previewUrl, whenStopped, stop };
}
