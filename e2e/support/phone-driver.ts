import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { type Fault, FAULT_COOKIE } from '../../dev/http-fake/faults';
import { fetchCaughtMail } from '../../dev/preview/caught-mail';
import type { PhoneApp, PreviewState } from '../../dev/preview/preview';
import type { Credentials, Feature, Plan } from '../../src/api/types';
import type { LanguagePair } from '../../src/settings/language-pair';
import type { Settings } from '../../src/settings/settings';

export interface AccountOptions {
  email?: string;
  plan?: Plan;
  verified?: boolean;
  used?: Partial<Record<Feature, number>>;
}

export interface ApiRequest {
  /** Method and path, such as `POST /ai`. */
  route: string;
  body: string | null;
}

export function createCredentials(): Credentials {
  return {
    email: `user-${randomUUID().slice(0, 8)}@keyglot.test`,
    password: 'correct horse battery',
  };
}

/** Operates the preview's phone and the controls beside it. */
export class PhoneDriver {
  /** The app in front, without the keyboard. */
  readonly app: Locator;
  readonly messageField: Locator;
  readonly sentMessages: Locator;
  /** Every API request that the page has made. */
  readonly apiRequests: ApiRequest[] = [];

  constructor(
    private readonly page: Page,
    private readonly previewUrl: string,
  ) {
    this.app = page.getByTestId('app');
    this.messageField = this.app.getByRole('textbox', { name: 'Message' });
    this.sentMessages = this.app.getByTestId('sent-message');
    page.on('request', request => {
      const [, route] = request.url().split(`${previewUrl}/api`);
      if (route) {
        this.apiRequests.push({
          route: `${request.method()} ${route}`,
          body: request.postData(),
        });
      }
    });
  }

  /** Starts the app's process, or restarts it. The phone's storage is kept. */
  async start(): Promise<void> {
    await this.page.goto(this.previewUrl);
    await this.page.getByTestId('phone').waitFor();
  }

  async openApp(app: PhoneApp): Promise<void> {
    await this.page.evaluate(name => window.preview.openApp(name), app);
  }

  /** Opens the chat and focuses its field, which holds `draft`. */
  async openChat(draft = ''): Promise<void> {
    await this.openApp('chat');
    await this.messageField.evaluate((field: HTMLTextAreaElement, text) => {
      field.value = text;
    }, draft);
    await this.messageField.focus();
    await this.page.getByTestId('keyboard').waitFor();
  }

  /** Focuses a field of the field-types app by its label, such as `Password`. */
  async openField(label: string): Promise<Locator> {
    await this.openApp('fields');
    const field = this.app.getByLabel(label, { exact: true });
    await field.click();
    await this.page.getByTestId('keyboard').waitFor();
    return field;
  }

  async sendMessage(): Promise<void> {
    await this.app.getByRole('button', { name: 'Send message' }).click();
  }

  async hideKeyboard(): Promise<void> {
    await this.page.evaluate(() => window.preview.hideKeyboard());
  }

  async copyText(
    text: string,
    options: { isSensitive?: boolean; copiedAt?: number } = {},
  ): Promise<void> {
    await this.page.evaluate(
      args => window.preview.phone.clipboard.copyText(...args),
      [text, options] as const,
    );
  }

  async copyImage(): Promise<void> {
    await this.page.getByRole('button', { name: 'An image' }).click();
  }

  /** Sets a switch beside the phone, such as `Airplane mode` or `TalkBack`. */
  async setSwitch(label: string, isOn: boolean): Promise<void> {
    await this.page
      .getByRole('complementary')
      .getByLabel(label)
      .setChecked(isOn);
  }

  async setPreview(changes: Partial<PreviewState>): Promise<void> {
    await this.page.evaluate(
      values => window.preview.state.setState(values),
      changes,
    );
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.page.evaluate(
      values => window.preview.core.settings.update(values),
      changes,
    );
  }

  async updateLanguagePair(changes: Partial<LanguagePair>): Promise<void> {
    await this.page.evaluate(
      values => window.preview.core.languagePair.update(values),
      changes,
    );
  }

  /** Sends AI requests to the HTTP fake, or with null to the real server again. */
  async setAiFault(fault: Fault | null): Promise<void> {
    await this.page
      .context()
      .addCookies([
        { name: FAULT_COOKIE, value: fault ?? '', url: this.previewUrl },
      ]);
  }

  /** Creates an account on the server. The default is a verified Pro account. */
  async createAccount(options: AccountOptions = {}): Promise<Credentials> {
    const account = {
      ...createCredentials(),
      plan: 'proMonthly',
      verified: true,
      ...options,
    };
    await expect(
      await this.page.request.post(`${this.previewUrl}/api/dev/accounts`, {
        data: account,
      }),
    ).toBeOK();
    return { email: account.email, password: account.password };
  }

  /** Creates an account and signs in without the form. */
  async signIn(options?: AccountOptions): Promise<Credentials> {
    const credentials = await this.createAccount(options);
    await this.page.evaluate(async values => {
      await window.preview.core.account.signIn(values);
      await window.preview.core.account.refresh();
    }, credentials);
    return credentials;
  }

  /** Waits for mail to `address` and returns the code of the newest message. */
  async readMailedCode(address: string): Promise<string> {
    const findCode = async () =>
      (await fetchCaughtMail(this.previewUrl))
        .find(message => message.to[0].address === address)
        ?.text.match(/\b\d{6}\b/)?.[0];
    await expect.poll(findCode).toBeDefined();
    return (await findCode())!;
  }

  /** Writes `<name>.png` to the directory given to `npm run screenshots`. */
  async saveScreenshot(name: string): Promise<void> {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.getByTestId('phone').screenshot({
      path: path.join(process.env.SCREENSHOT_DIRECTORY!, `${name}.png`),
      animations: 'disabled',
    });
  }
}
