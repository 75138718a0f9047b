import type { Page } from '@playwright/test';
import type { CompanionDriver } from './companion-driver';
import { createCredentials, type PhoneDriver } from './phone-driver';

interface Drivers {
  page: Page;
  phone: PhoneDriver;
  companion: CompanionDriver;
}

type OpenState = (drivers: Drivers) => Promise<void>;

const USED = { translate: 812, grammar: 140, rewrite: 1000, ask: 470 };

const leaveUnanswered = () => {};

const openPrivacy: OpenState = async ({ phone, companion }) => {
  await companion.pinTexts([
    'On my way, 10 minutes!',
    'Flat 4, second floor, the blue door on the left',
  ]);
  await companion.learnWords({ pastelaria: 14, Zanzibarian: 9, brb: 6 });
  await phone.copyText('See you at the station');
  await companion.open('Settings', 'Privacy & Data');
  await companion.getRow('brb').waitFor();
};

const openPlans: OpenState = async ({ phone, companion }) => {
  await phone.signIn({ plan: 'free' });
  await companion.open('Account', 'Upgrade to Pro');
};

const openProAccount: OpenState = async ({ phone, companion }) => {
  await phone.signIn({ used: USED });
  await companion.open('Account');
};

function pressInPrivacy(label: string): OpenState {
  return async drivers => {
    await openPrivacy(drivers);
    await drivers.companion.getRow(label).click();
  };
}

function subscribeWith(
  outcome: 'success' | 'cancel' | 'failure',
  expectedText: string,
): OpenState {
  return async drivers => {
    await openPlans(drivers);
    await drivers.companion.setBillingOutcome(outcome);
    await drivers.companion.getButton('Subscribe').click();
    await drivers.companion.getText(expectedText).waitFor();
  };
}

/** Opens each screen of the companion with typical content. */
export const SCREENS: Record<string, OpenState> = {
  setup: async ({ phone, companion }) => {
    await phone.setSwitch('Keyboard selected', false);
    await companion.open('Setup');
    await companion.getButton('Choose keyboard').waitFor();
  },
  settings: ({ companion }) => companion.open('Settings'),
  languages: async ({ phone, companion }) => {
    await phone.updateSettings({ typingLanguages: ['en', 'es', 'ar', 'sw'] });
    await companion.open('Settings', 'Languages');
  },
  'add-language': ({ companion }) =>
    companion.open('Settings', 'Languages', 'Add a language'),
  'my-language': ({ companion }) => companion.open('Settings', 'My language'),
  licences: ({ companion }) => companion.open('Settings', 'Licences'),
  'licence-text': ({ companion }) =>
    companion.open('Settings', 'Licences', 'Emoji data'),
  privacy: openPrivacy,
  'clear-history': pressInPrivacy('Clear clipboard history'),
  'edit-pin': pressInPrivacy('Edit On my way'),
  'sign-in': ({ companion }) => companion.open('Account'),
  verify: async ({ companion }) => {
    await companion.open('Account');
    await companion.submitCredentials('Create account', createCredentials());
    await companion.getText('Verify your e-mail').waitFor();
  },
  'reset-request': ({ companion }) =>
    companion.open('Account', 'Forgot password?'),
  account: openProAccount,
  plans: openPlans,
  'delete-account': async drivers => {
    await openProAccount(drivers);
    await drivers.companion.getButton('Delete account').click();
  },
};

/** Opens the other states of those screens. */
export const STATES: Record<string, OpenState> = {
  'setup-fresh': async ({ phone, companion }) => {
    await phone.setSwitch('Keyboard enabled', false);
    await companion.open('Setup');
    await companion.getButton('Open keyboard list').waitFor();
  },
  'setup-typing': async ({ companion }) => {
    await companion.open('Setup', 'Start typing');
  },
  'setup-finished': async ({ phone, companion }) => {
    await companion.open('Setup', 'Start typing');
    await companion.getField('Test field').fill('Hello');
    await phone.hideKeyboard();
  },
  'settings-feedback': async ({ companion }) => {
    await companion.open('Settings');
    await companion.getSwitch('Keypress sound').click();
    await companion.getSwitch('Auto-correct').focus();
  },
  'settings-japanese-folder-lost': async ({ phone, companion }) => {
    await phone.updateLanguagePair({ myLang: 'ja' });
    await phone.updateSettings({ screenshotsFolderUri: 'content://revoked' });
    await companion.open('Settings');
    await companion.getButton('Grant access').waitFor();
    await companion.getRow('Licences').scrollIntoViewIfNeeded();
  },
  'settings-save-failed': async ({ companion }) => {
    await companion.open('Settings');
    await companion.setFault('preferences', true);
    await companion.getRadio('Dark').click();
    await companion.getText('Couldn’t save your settings').waitFor();
  },
  'add-language-no-match': async drivers => {
    await SCREENS['add-language'](drivers);
    await drivers.companion.getField('Search languages').fill('Japanese');
  },
  'privacy-empty': async ({ companion }) => {
    await companion.open('Settings', 'Privacy & Data');
    await companion.getText('Nothing pinned yet').waitFor();
  },
  'privacy-unreadable': async ({ companion }) => {
    await companion.setFault('database', true);
    await companion.open('Settings', 'Privacy & Data');
    await companion.getText('Couldn’t open your clipboard history').waitFor();
  },
  'privacy-reorder': pressInPrivacy('Reorder'),
  'privacy-word-open': pressInPrivacy('Zanzibarian'),
  'privacy-word-removed': async drivers => {
    await pressInPrivacy('Zanzibarian')(drivers);
    await drivers.companion.getButton('Delete Zanzibarian').click();
    await drivers.companion.getButton('Undo').waitFor();
  },
  'privacy-search': async drivers => {
    await openPrivacy(drivers);
    await drivers.companion.getField('Search learned words').fill('a');
  },
  'delete-pin': pressInPrivacy('Delete On my way'),
  'remove-all-words': pressInPrivacy('Remove all'),
  'discard-pin': async drivers => {
    await pressInPrivacy('Add pinned text')(drivers);
    await drivers.companion.getField('Text').fill('Back at six');
    await drivers.companion.getButton('Cancel').click();
  },
  'sign-up-errors': async ({ companion }) => {
    await companion.open('Account');
    await companion.submitCredentials('Create account', {
      email: 'ana@',
      password: 'short',
    });
    await companion.getText('Use at least 8 characters.').waitFor();
  },
  'sign-in-offline': async ({ phone, companion }) => {
    await phone.setSwitch('Airplane mode', true);
    await companion.open('Account');
  },
  'reset-confirmation': async ({ companion }) => {
    await companion.open('Account', 'Forgot password?');
    await companion.getField('E-mail').fill(createCredentials().email);
    await companion.getButton('Send code').click();
    await companion.getField('New password').waitFor();
  },
  'account-free': async ({ phone, companion }) => {
    await phone.signIn({
      plan: 'free',
      email: `a.very.long.address.${createCredentials().email}`,
    });
    await companion.open('Account');
  },
  'sign-in-submitting': async ({ page, companion }) => {
    await page.route('**/api/auth/signin', leaveUnanswered);
    await companion.open('Account');
    await companion.submitCredentials('Sign in', createCredentials());
  },
  'account-usage-loading': async ({ page, phone, companion }) => {
    await phone.signIn();
    await page.route('**/api/usage', leaveUnanswered);
    await phone.start();
    await companion.open('Account');
  },
  'plans-purchasing': async drivers => {
    await drivers.page.route('**/api/billing/purchases', leaveUnanswered);
    await openPlans(drivers);
    await drivers.companion.getButton('Subscribe').click();
  },
  'account-usage-failed': async ({ page, phone, companion }) => {
    await phone.signIn();
    await page.route('**/api/usage', route => route.abort());
    await phone.start();
    await companion.open('Account');
    await companion.getText('Couldn’t load your usage').waitFor();
  },
  'account-deleted': async drivers => {
    await openProAccount(drivers);
    await drivers.companion.deleteAccount();
    await drivers.companion.getHeading('Account deleted').waitFor();
  },
  'plans-change': async drivers => {
    await openProAccount(drivers);
    await drivers.companion.getButton('Change plan').click();
  },
  'plans-purchased': subscribeWith('success', 'Welcome to Pro'),
  'plans-cancelled': subscribeWith('cancel', 'Purchase cancelled'),
  'plans-store-failed': subscribeWith(
    'failure',
    'The store couldn’t complete that',
  ),
  'plans-unreported': async drivers => {
    await drivers.page.route('**/api/billing/purchases', route =>
      route.abort(),
    );
    await subscribeWith('success', 'Your purchase is safe')(drivers);
  },
  'plans-unavailable': async drivers => {
    await drivers.page.evaluate(() => {
      window.preview.core.services.billing = null;
    });
    await openPlans(drivers);
  },
};
