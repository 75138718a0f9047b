import type { Locator, Page } from '@playwright/test';

const KEY_IDS: Record<string, string | undefined> = {
  ' ': 'space',
  '\n': 'enter',
};
const LONG_PRESS_MS = 800;

async function getCenter(target: Locator): Promise<{ x: number; y: number }> {
  await target.waitFor();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Operates the on-screen keyboard with real touches. */
export class KeyboardDriver {
  readonly root: Locator;

  constructor(private readonly page: Page) {
    this.root = page.getByTestId('keyboard');
  }

  getKey(keyId: string): Locator {
    return this.root.getByTestId(`key-${keyId}`);
  }

  getButton(name: string | RegExp): Locator {
    return this.root.getByRole('button', { name, exact: true });
  }

  async pressKey(keyId: string): Promise<void> {
    const { x, y } = await getCenter(this.getKey(keyId));
    await this.page.touchscreen.tap(x, y);
  }

  /** Types `text`, changing pages and pressing shift for capitals as a person would. */
  async type(text: string): Promise<void> {
    for (const character of text) {
      const keyId = KEY_IDS[character] ?? character.toLowerCase();
      await this.showPageWithKey(keyId);
      const isCapital = character !== character.toLowerCase();
      if (
        isCapital &&
        !(await this.getKey(keyId).innerText()).includes(character)
      ) {
        await this.pressKey('shift');
      }
      await this.pressKey(keyId);
    }
  }

  /** Holds `target`, then lifts the finger there or on `slideTarget`. */
  async longPress(target: Locator, slideTarget?: Locator): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [await getCenter(target)],
    });
    await this.page.waitForTimeout(LONG_PRESS_MS);
    if (slideTarget) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [await getCenter(slideTarget)],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await session.detach();
  }

  private async showPageWithKey(keyId: string): Promise<void> {
    await this.getKey('backspace').waitFor();
    for (const pageKeyId of ['letters', 'symbols', 'symbolsPage']) {
      if (
        !(await this.getKey(keyId).isVisible()) &&
        (await this.getKey(pageKeyId).isVisible())
      ) {
        await this.pressKey(pageKeyId);
      }
    }
  }
}
