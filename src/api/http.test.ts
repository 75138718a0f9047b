import { createSendRequest } from './http';

async function captureRequestConfig() {
  const httpAdapter = jest.fn(async config => ({ status: 200, config }));
  const send = createSendRequest({ apiBaseUrl: '', httpAdapter });
  await send({ method: 'get', url: '/account' });
  return httpAdapter.mock.calls[0][0];
}

test('forbids caching of the response', async () => {
  const { headers } = await captureRequestConfig();

  expect(headers['Cache-Control']).toBe('no-store');
});

test('uses no cookie store', async () => {
  const { withCredentials } = await captureRequestConfig();

  expect(withCredentials).toBe(false);
});
