import type { CDPSession, Locator, Page } from '@playwright/test';

interface TouchPoint {
  id: number;
  x: number;
  y: number;
}

/** Real touches that come down, move and lift one at a time. */
export class Fingers {
  private readonly points = new Map<number, TouchPoint>();

  private constructor(private readonly session: CDPSession) {}

  static async attach(page: Page): Promise<Fingers> {
    return new Fingers(await page.context().newCDPSession(page));
  }

  /** Touches the centre of `target`. */
  async press(id: number, target: Locator): Promise<void> {
    await target.waitFor();
    const { x, y, width, height } = (await target.boundingBox())!;
    this.points.set(id, { id, x: x + width / 2, y: y + height / 2 });
    await this.dispatch('touchStart', [...this.points.values()]);
  }

  async slide(id: number, distanceX: number): Promise<void> {
    this.points.get(id)!.x += distanceX;
    await this.dispatch('touchMove', [...this.points.values()]);
  }

  async lift(id: number): Promise<void> {
    const point = this.points.get(id)!;
    this.points.delete(id);
    await this.dispatch('touchEnd', [point]);
  }

  private async dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: TouchPoint[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
