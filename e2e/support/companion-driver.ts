import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import type { Credentials } from '../../src/api/types';
import type { PhoneDriver } from './phone-driver';

const SWIPE_STEP_COUNT = 10;

/** Operates the companion app. Its locators ignore the screens behind the one in front. */
export class CompanionDriver {
  constructor(
    private readonly page: Page,
    private readonly phone: PhoneDriver,
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.phone.app.getByRole('button', { name, exact: true });
  }

  /** A row's name starts with its label and goes on with its description. */
  getRow(label: string): Locator {
    return this.phone.app.getByRole('button', { name: label });
  }

  getHeading(name: string | RegExp): Locator {
    return this.phone.app.getByRole('heading', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.phone.app.getByRole('textbox', { name: label, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.phone.app.getByText(text).filter({ visible: true });
  }

  getRadio(name: string): Locator {
    return this.phone.app.getByRole('radio', { name });
  }

  getSwitch(name: string): Locator {
    return this.phone.app.getByRole('switch', { name });
  }

  getUsage(feature: string): Locator {
    return this.phone.app.getByRole('progressbar', { name: feature });
  }

  /** Opens the app on `tab`, then presses each of `rowLabels` in turn. */
  async open(
    tab: 'Setup' | 'Settings' | 'Account',
    ...rowLabels: string[]
  ): Promise<void> {
    await this.phone.openApp('companion');
    await this.phone.app.getByRole('tab', { name: tab }).click();
    for (const label of rowLabels) {
      await this.getRow(label).click();
    }
  }

  async submitCredentials(
    action: 'Sign in' | 'Create account',
    { email, password }: Credentials,
  ): Promise<void> {
    await this.getRadio(action).click();
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.getButton(action).click();
  }

  async submitMailedCode(email: string): Promise<void> {
    await this.getField('6-digit code').fill(
      await this.phone.readMailedCode(email),
    );
    await this.getButton('Verify').click();
  }

  async deleteAccount(): Promise<void> {
    await this.getButton('Delete account').click();
    await this.getField('Type DELETE to confirm').fill('DELETE');
    await this.getButton('Delete account').click();
  }

  /** Teaches each term as if it had been typed that many times. */
  async learnWords(countsByTerm: Record<string, number>): Promise<void> {
    await this.page.evaluate(async counts => {
      const { vocabulary } = window.preview.core;
      await vocabulary.load();
      for (const [word, count] of Object.entries(counts)) {
        for (let useCount = 0; useCount < count; useCount += 1) {
          vocabulary.recordUse({ word, previousWord: 'the', source: 'typed' });
        }
      }
      await vocabulary.flush();
    }, countsByTerm);
  }

  /** Pins `texts` in this order. */
  async pinTexts(texts: string[]): Promise<void> {
    await this.page.evaluate(async reversedTexts => {
      const { history } = window.preview.core.clipboard;
      await history.load();
      for (const text of reversedTexts) {
        await history.addPinnedText(text);
      }
    }, [...texts].reverse());
  }

  async setFault(
    part: 'keystore' | 'database' | 'preferences',
    isOn: boolean,
  ): Promise<void> {
    await this.page.evaluate(
      faults => window.preview.phone.faults.setState(faults),
      { [part]: isOn },
    );
  }

  async setBillingOutcome(
    outcome: 'success' | 'cancel' | 'failure',
  ): Promise<void> {
    await this.page.evaluate(
      value => window.preview.phone.billing.state.setState({ outcome: value }),
      outcome,
    );
  }

  /** Moves a finger from the centre of `target` by `dx` and `dy`. */
  async swipe(target: Locator, { dx = 0, dy = 0 }): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await target.boundingBox())!;
    const getPoints = (progress: number) => [
      { x: x + width / 2 + dx * progress, y: y + height / 2 + dy * progress },
    ];
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: getPoints(0),
    });
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getPoints(step / SWIPE_STEP_COUNT),
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await session.detach();
  }

  /** Lists axe's serious and critical findings as `rule: element`. */
  async findSeriousViolations(): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .include('[data-testid="app"]')
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  }
}
