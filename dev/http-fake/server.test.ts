/** @jest-environment node */
import { once } from 'node:events';

import { createHttpFake } from './server';

const server = createHttpFake();
const TRANSLATION = {
  feature: 'translate',
  text: 'Around 7pm',
  targetLang: 'es',
};

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

async function post(path, body, fault = '') {
  const response = await fetch(
    `http://127.0.0.1:${server.address().port}${path}`,
    {
      method: 'POST',
      headers: {
        Cookie: `other=1; keyglot-fault=${fault}`,
        Connection: 'close',
      },
      body: JSON.stringify(body),
    },
  );
  return { status: response.status, body: await response.json() };
}

it('finds a canned output whatever the letter case and outer spaces', async () => {
  const { body } = await post('/ai', { ...TRANSLATION, text: ' around 7PM ' });

  expect(body.output).toBe('Sobre las 7 de la tarde');
});

it('marks text without a canned output as fake', async () => {
  const { body } = await post('/ai', { ...TRANSLATION, text: 'Good night' });

  expect(body.output).toBe('[fake es] Good night');
});

it.each([401, 402, 429])('answers %d under that fault', async status => {
  const response = await post('/ai', TRANSLATION, String(status));

  expect(response.status).toBe(status);
});

it('rejects a refresh under the 401 fault', async () => {
  const { status } = await post('/auth/refresh', { refresh: 'token' }, '401');

  expect(status).toBe(401);
});

it('reports the remaining count that the fault sets', async () => {
  const { body } = await post('/ai', TRANSLATION, 'remaining%3A2');

  expect(body.remaining).toBe(2);
});

it("answers the server's prompt with structured content", async () => {
  const document = {
    task: 'translate',
    text: '¿A qué hora llegas?',
    targetLanguage: 'en',
  };

  const { body } = await post('/v1/chat/completions', {
    messages: [{ role: 'user', content: JSON.stringify(document) }],
    response_format: { type: 'json_schema' },
  });

  expect(JSON.parse(body.choices[0].message.content)).toEqual({
    inputLanguage: 'es',
    output: 'What time are you arriving?',
    outputLanguage: 'en',
  });
});
