import type { Account, AiResult, Session, Usage } from '../../src/api/types';

const PRO_LIMITS = { translate: 3000, grammar: 1000, rewrite: 1000, ask: 500 };

export function buildAccount(changes: Partial<Account> = {}): Account {
  return {
    userId: 'user-1',
    email: 'pro@example.com',
    verified: true,
    plan: 'proMonthly',
    periodEnd: '2099-02-10T00:00:00Z',
    ...changes,
  };
}

export function buildSession(changes: Partial<Session> = {}): Session {
  return {
    access: 'access-1',
    refresh: 'refresh-1',
    account: buildAccount(),
    ...changes,
  };
}

export function buildUsage(changes: Partial<Usage> = {}): Usage {
  return {
    plan: 'proMonthly',
    periodStart: '2099-01-10',
    resetsAt: '2099-02-10T00:00:00Z',
    translateUsed: 0,
    grammarUsed: 0,
    rewriteUsed: 0,
    askUsed: 0,
    limits: PRO_LIMITS,
    ...changes,
  };
}

export function buildAiResult(changes: Partial<AiResult> = {}): AiResult {
  return {
    requestId: 'request-1',
    output: '',
    detectedLang: null,
    remaining: 100,
    limits: PRO_LIMITS,
    ...changes,
  };
}
