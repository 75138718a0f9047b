import type { Locator, Page } from '@playwright/test';
import { createSampleImage } from '../../dev/stand-ins/images';

const SWIPE_STEP_COUNT = 8;
/** A finger that rests before it lifts starts no fling. */
const SWIPE_REST_MS = 150;

/** Fills the clipboard history and operates its panel. */
export class ClipboardDriver {
  readonly panel: Locator;
  readonly tiles: Locator;
  readonly pasteChip: Locator;

  constructor(private readonly page: Page) {
    this.panel = page.getByTestId('clipboard-panel');
    this.tiles = this.panel.getByTestId('clip');
    this.pasteChip = page.getByTestId('paste-chip');
  }

  getButton(name: string): Locator {
    return this.panel.getByRole('button', { name, exact: true });
  }

  async openPanel(): Promise<void> {
    await this.page
      .getByTestId('keyboard')
      .getByRole('button', { name: 'Clipboard', exact: true })
      .tap();
    await this.panel.waitFor();
  }

  async copyTexts(texts: readonly string[]): Promise<void> {
    await this.page.evaluate(
      values =>
        values.forEach(text => window.preview.phone.clipboard.copyText(text)),
      texts,
    );
  }

  async copyImage(hue = 30): Promise<void> {
    await this.page.evaluate(
      uri => window.preview.phone.clipboard.copyImage(uri),
      createSampleImage(hue),
    );
  }

  /** Pins `texts` so that they are listed in this order. */
  async addPins(texts: readonly string[]): Promise<void> {
    await this.page.evaluate(async values => {
      const { history } = window.preview.core.clipboard;
      await Promise.all([...values].reverse().map(history.addPinnedText));
    }, texts);
  }

  async chooseScreenshotsFolder(): Promise<void> {
    await this.page.evaluate(async () => {
      const { services, settings } = window.preview.core;
      const screenshotsFolderUri = await services.screenshots.pickFolder();
      settings.update({ screenshotsFolderUri });
    });
  }

  async revokeScreenshotsFolder(): Promise<void> {
    await this.page.evaluate(() =>
      window.preview.phone.images.revokeFolderAccess(),
    );
  }

  async damageOldestEntry(): Promise<void> {
    await this.page.evaluate(async () => {
      await window.preview.core.clipboard.history.load();
      window.preview.phone.database.runSql(
        "UPDATE clipboard_entry SET ciphertext = 'AAAA' WHERE copy_order = 1",
      );
    });
  }

  /** Takes effect when the app next starts. */
  async removeKey(): Promise<void> {
    await this.page.evaluate(() =>
      window.preview.core.services.secrets.removeSecret('clipboardKey'),
    );
  }

  async lockScreen(): Promise<void> {
    await this.page.evaluate(() =>
      window.preview.phone.keyboardWindow.setState({ isScreenLocked: true }),
    );
  }

  async setFault(
    part: 'keystore' | 'database',
    isFailing: boolean,
  ): Promise<void> {
    await this.page.evaluate(
      faults => window.preview.phone.faults.setState(faults),
      { [part]: isFailing },
    );
  }

  /** Swipes the virtualized list to its end and returns every tile's label in order. */
  async collectTileLabels(): Promise<string[]> {
    const labels = new Set<string>();
    const listEnd = this.panel.getByText(/^Copies stay for/);
    const list = this.panel.getByTestId('clip-list');
    await this.tiles.first().waitFor();
    let isAtEnd = false;
    while (!isAtEnd) {
      await swipeUp(list);
      (await this.tiles.allInnerTexts()).forEach(label => labels.add(label));
      const endBox = (await listEnd.boundingBox())!;
      const listBox = (await list.boundingBox())!;
      isAtEnd = endBox.y < listBox.y + listBox.height;
    }
    return [...labels];
  }
}

/** Drags one finger from the bottom of `list` to its top. */
export async function swipeUp(list: Locator): Promise<void> {
  const { x, y, width, height } = (await list.boundingBox())!;
  const session = await list.page().context().newCDPSession(list.page());
  for (let step = 1; step < SWIPE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 1 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 4, y: y + height * (1 - step / SWIPE_STEP_COUNT) },
      ],
    });
  }
  await list.page().waitForTimeout(SWIPE_REST_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
