import { randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { getCannedOutput, type FakeRequest } from './canned-output';
import {
  buildChatCompletion,
  type ChatCompletionRequest,
} from './chat-completions';
import { readFault, type Fault } from './faults';

interface Reply {
  status: number;
  body: unknown;
}

/** Longer than the app's 20 s timeout. */
const TIMEOUT_FAULT_DELAY_MS = 25_000;
const LIMITS: Record<string, number> = {
  translate: 3000,
  grammar: 1000,
  rewrite: 1000,
  ask: 500,
};

const ERROR_REPLIES = {
  401: {
    status: 401,
    body: { code: 'unauthenticated', message: 'Sign in again.' },
  },
  402: {
    status: 402,
    body: { code: 'quota_exceeded', message: 'Limit reached.' },
  },
  429: {
    status: 429,
    body: {
      code: 'rate_limited',
      message: 'Too many requests.',
      retryAfterSeconds: 30,
    },
  },
  404: {
    status: 404,
    body: { code: 'not_found', message: 'This path does not exist.' },
  },
};

/** Stands in for the model behind the server, and for the server's /ai under a fault. */
export function createHttpFake({ modelDelayMs = 0 } = {}): Server {
  return createServer(async (request, response) => {
    const { status, body } = await routeRequest(request, modelDelayMs).catch(
      error => ({
        status: 400,
        body: { code: 'invalid_request', message: String(error) },
      }),
    );
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  });
}

async function routeRequest(
  request: IncomingMessage,
  modelDelayMs: number,
): Promise<Reply> {
  const fault = readFault(request.headers.cookie);

  switch (`${request.method} ${request.url}`) {
    case 'GET /health':
      return { status: 200, body: { ok: true } };
    case 'POST /v1/chat/completions': {
      const body = buildChatCompletion(
        (await json(request)) as ChatCompletionRequest,
      );
      await delay(modelDelayMs);
      return { status: 200, body };
    }
    case 'POST /ai':
      return replyToAiRequest((await json(request)) as FakeRequest, fault);
    case 'POST /auth/refresh':
      // The fake cannot issue tokens; a 503 leaves the app signed in.
      return fault === '401'
        ? ERROR_REPLIES[401]
        : {
            status: 503,
            body: {
              code: 'server_error',
              message: 'Clear the fault to refresh.',
            },
          };
    default:
      return ERROR_REPLIES[404];
  }
}

async function replyToAiRequest(
  request: FakeRequest,
  fault: Fault | undefined,
): Promise<Reply> {
  if (fault === '401' || fault === '402' || fault === '429') {
    return ERROR_REPLIES[fault];
  }
  if (fault === 'timeout') {
    await delay(TIMEOUT_FAULT_DELAY_MS, undefined, { ref: false });
  }
  const remaining = fault?.startsWith('remaining:')
    ? Number(fault.split(':')[1])
    : LIMITS[request.feature] - 1;
  return {
    status: 200,
    body: {
      requestId: randomUUID(),
      ...getCannedOutput(request),
      remaining,
      limits: LIMITS,
    },
  };
}
