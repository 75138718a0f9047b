import { buildAccount } from '../../dev/testing/api-fixtures';
import { startTestApp } from '../../dev/testing/test-phone';
import {
  discardUnverifiedAccount,
  resendVerificationCode,
} from './verification';

async function startUnverified() {
  const { phone, core, signIn } = await startTestApp();
  await signIn({ account: { verified: false } });
  phone.api.respond('DELETE /account', { status: 204 });
  return { api: phone.api, account: core.account };
}

it('reports the cooldown of a refused resend', async () => {
  const { api, account } = await startUnverified();
  api.respond('POST /auth/resend', {
    status: 429,
    body: { retryAfterSeconds: 42 },
  });

  expect(await resendVerificationCode(account)).toEqual({
    wasSent: false,
    retryAfterSeconds: 42,
  });
});

it('deletes an account that is still unverified', async () => {
  const { api, account } = await startUnverified();

  await discardUnverifiedAccount(account);

  expect(api.getRequestBodies('DELETE /account')).toHaveLength(1);
});

it('keeps an account that another device has verified', async () => {
  const { api, account } = await startUnverified();
  api.respond('GET /account', { body: buildAccount({ verified: true }) });

  await discardUnverifiedAccount(account);

  expect(api.getRequestBodies('DELETE /account')).toEqual([]);
});
