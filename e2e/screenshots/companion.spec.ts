import { SCREENS, STATES } from '../support/companion-states';
import { test } from '../support/fixtures';

/** Long enough for the switches and sliding rows to settle. */
const SETTLE_MS = 300;
const SCROLL_DISTANCE = 520;

const VARIANTS = {
  light: phone => phone.updateSettings({ theme: 'light' }),
  dark: phone => phone.updateSettings({ theme: 'dark' }),
  'high-visibility': phone => phone.updateSettings({ theme: 'highVisibility' }),
  small: phone => phone.setPreview({ screenSize: 'small' }),
  'small-large-text': phone =>
    phone.setPreview({ screenSize: 'small', fontScale: 2 }),
};

for (const [name, openState] of Object.entries({ ...SCREENS, ...STATES })) {
  test(`companion ${name}`, async ({ page, phone, companion }) => {
    await openState({ page, phone, companion });
    await page.waitForTimeout(SETTLE_MS);
    await phone.saveScreenshot(`companion-${name}`);
  });
}

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(`companion ${name} in each theme and size`, async ({
    page,
    phone,
    companion,
  }) => {
    await openScreen({ page, phone, companion });
    for (const [variantName, applyVariant] of Object.entries(VARIANTS)) {
      await phone.updateSettings({ theme: 'signature' });
      await applyVariant(phone);
      await page.waitForTimeout(SETTLE_MS);
      await phone.saveScreenshot(`companion-${name}.${variantName}`);
    }
    await phone.app.hover();
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await page.waitForTimeout(SETTLE_MS);
    await phone.saveScreenshot(`companion-${name}.small-large-text-scrolled`);
  });
}
