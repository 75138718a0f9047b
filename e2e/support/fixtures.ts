import { test as base, expect } from '@playwright/test';
import { ClipboardDriver } from './clipboard-driver';
import { CompanionDriver } from './companion-driver';
import { KeyboardDriver } from './keyboard-driver';
import { PhoneDriver } from './phone-driver';

export { expect };

/** Each test gets a newly installed app with the chat in front. An uncaught error fails it. */
export const test = base.extend<{
  phone: PhoneDriver;
  keyboard: KeyboardDriver;
  companion: CompanionDriver;
  clipboard: ClipboardDriver;
}>({
  phone: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    const phone = new PhoneDriver(page, process.env.E2E_PREVIEW_URL!);
    await phone.start();
    await use(phone);
    expect(uncaughtErrors).toEqual([]);
  },
  keyboard: ({ page }, use) => use(new KeyboardDriver(page)),
  companion: ({ page, phone }, use) => use(new CompanionDriver(page, phone)),
  clipboard: ({ page }, use) => use(new ClipboardDriver(page)),
});
