import { FIELD_TYPES } from '../../dev/stand-ins/field-types';
import { buildAccount, buildUsage } from '../../dev/testing/api-fixtures';
import { type GateInput, getGateReason } from './gate';

const NO_LIMITS = { translate: 0, grammar: 0, rewrite: 0, ask: 0 };

const OPEN: GateInput = {
  field: FIELD_TYPES.chat,
  isOnline: true,
  account: buildAccount(),
  usage: buildUsage(),
};

describe('getGateReason', () => {
  it.each([
    ['everything is in order', {}, null],
    ['one request is left', { usage: buildUsage({ askUsed: 499 }) }, null],
    [
      'another feature is exhausted',
      { usage: buildUsage({ grammarUsed: 1000 }) },
      null,
    ],
    [
      'the field is a terminal',
      { field: FIELD_TYPES.terminal },
      'unsupportedField',
    ],
    ['the phone is offline', { isOnline: false }, 'offline'],
    ['the user is signed out', { account: null }, 'signedOut'],
    [
      'the address is unverified',
      { account: buildAccount({ verified: false }) },
      'unverified',
    ],
    [
      'a Free limit is 0',
      { usage: buildUsage({ plan: 'free', limits: NO_LIMITS }) },
      'noQuota',
    ],
    [
      'a Free quota is used up',
      { usage: buildUsage({ plan: 'free', askUsed: 500 }) },
      'limitReached',
    ],
    [
      'a Pro quota is used up',
      { usage: buildUsage({ askUsed: 500 }) },
      'limitReached',
    ],
    ['offline and signed out', { isOnline: false, account: null }, 'offline'],
    [
      'offline in a password field',
      { isOnline: false, field: FIELD_TYPES.password },
      'protectedField',
    ],
  ])('when %s', (_situation, changes, expected) => {
    expect(getGateReason('ask', { ...OPEN, ...changes })).toBe(expected);
  });

  it.each(['password', 'visiblePassword', 'webPassword', 'pin', 'incognito'])(
    'closes in a %s field',
    type => {
      const reason = getGateReason('ask', {
        ...OPEN,
        field: FIELD_TYPES[type],
      });

      expect(reason).toBe('protectedField');
    },
  );
});
