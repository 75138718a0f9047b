import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { getAiRequests } from './support/ai-responses';
import { expect, test } from './support/fixtures';

/** Records the address, headers and body of every request, and every WebSocket frame sent. */
function recordTraffic(page: Page): string[] {
  const traffic: string[] = [];
  page.on('request', request =>
    traffic.push(
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    ),
  );
  page.on('websocket', socket =>
    socket.on('framesent', frame => traffic.push(frame.payload.toString())),
  );
  return traffic;
}

function dumpServerDatabase(): string {
  return execFileSync(
    'pg_dump',
    ['--data-only', process.env.E2E_DATABASE_URL!],
    {
      encoding: 'utf8',
      maxBuffer: 256 * 1024 * 1024,
    },
  );
}

test('typing, learning, copying, pinning and emoji search send none of their text', async ({
  page,
  phone,
  keyboard,
  clipboard,
}) => {
  const traffic = recordTraffic(page);
  await phone.signIn();
  await phone.openChat();

  await keyboard.type('Hi Zanzibarian and Zanzibarian and zanz');
  await keyboard.getButton(/Zanzibarian$/).waitFor();
  await phone.copyText('Quokkas arrive at noon');
  await clipboard.openPanel();
  await keyboard.longPress(clipboard.getButton('Quokkas arrive at noon'));
  await clipboard.getButton('Pin').tap();
  await keyboard.getButton('Emoji').tap();
  await keyboard.getButton('Search emoji').tap();
  await keyboard.type('flamingo');
  await keyboard.getButton('flamingo').tap();
  await phone.openApp('companion');
  await phone.app.getByRole('tab', { name: 'Account' }).click();
  await phone.app.getByText('Restore purchases').waitFor();

  expect(traffic.join()).toContain('/api/usage');
  expect(traffic.join()).not.toMatch(/zanz|quokka|flamingo|🦩/i);
});

test('text sent through all four AI features is in no server log or table', async ({
  phone,
  keyboard,
}) => {
  const marker = 'wombatmarker';
  const { email } = await phone.signIn();
  await phone.updateSettings({ autoCorrect: false });
  await phone.updateLanguagePair({ theirLang: 'es', translationModeOn: true });
  await phone.openChat(`the ${marker} is here`);

  await keyboard.getButton('Translate reply').tap();
  await expect(phone.messageField).toHaveValue(/\[fake es\]/);
  await keyboard.getButton('Grammar').tap();
  await keyboard.getButton('Apply').waitFor();
  await keyboard.getButton('Rewrite').tap();
  await keyboard.getButton('Rewrite my text').tap();
  await keyboard.getButton('Use').waitFor();
  await keyboard.getButton('Ask').tap();
  await keyboard.type(`What is a ${marker}`);
  await keyboard.getButton('Ask question').tap();
  await keyboard.getButton('Insert').waitFor();

  const text = expect.stringContaining(marker);
  expect(getAiRequests(phone)).toMatchObject([
    { feature: 'translate', text },
    { feature: 'grammar', text },
    { feature: 'rewrite', text },
    { feature: 'ask', text },
  ]);
  const serverData =
    dumpServerDatabase() + readFileSync(process.env.E2E_LOG_PATH!, 'utf8');
  expect(serverData).toContain(email);
  expect(serverData).not.toContain(marker);
  // pg_dump prints binary columns as hexadecimal.
  expect(serverData).not.toContain(Buffer.from(marker).toString('hex'));
});
