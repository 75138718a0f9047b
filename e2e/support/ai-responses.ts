import type { Page } from '@playwright/test';
import { buildAiResult } from '../../dev/testing/api-fixtures';
import type { AiRequest, AiResult } from '../../src/api/types';
import type { PhoneDriver } from './phone-driver';

const AI_URL = '**/api/ai';

export function getAiRequests(phone: PhoneDriver): AiRequest[] {
  return phone.apiRequests
    .filter(({ route }) => route === 'POST /ai')
    .map(({ body }) => JSON.parse(body!));
}

/** Holds AI requests on their way to the server until the returned function is called. */
export async function holdAiRequests(page: Page): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>(resolve => {
    release = resolve;
  });
  await page.route(AI_URL, async route => {
    await released;
    await route.fallback();
  });
  return release;
}

/** Answers AI requests in the browser, for an output that the HTTP fake does not have. */
export async function stubAiResult(
  page: Page,
  result: Partial<AiResult>,
): Promise<void> {
  await page.route(AI_URL, route =>
    route.fulfill({ json: buildAiResult(result) }),
  );
}
