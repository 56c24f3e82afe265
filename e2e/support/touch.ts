import type { CDPSession, Locator, Page } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

type Target = Locator | Point;

const LONG_PRESS_MS = 700;
const MOVE_STEPS = 12;

/** The middle of an element, once it has stopped moving and nothing covers it. */
export async function centreOf(target: Target): Promise<Point> {
  if ("x" in target) return target;
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touches, sent through the DevTools protocol so that scrolling and gestures compete as on a phone. */
export class Touch {
  private fingers: Point[] = [];

  private constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  static async on(page: Page): Promise<Touch> {
    return new Touch(page, await page.context().newCDPSession(page));
  }

  async down(...targets: Target[]): Promise<void> {
    this.fingers = await Promise.all(targets.map(centreOf));
    await this.send("touchStart", this.fingers);
  }

  /** Slides each finger that is down to its own point, one step a frame. */
  async moveTo(...points: Point[]): Promise<void> {
    for (let step = 1; step <= MOVE_STEPS; step++) {
      const share = step / MOVE_STEPS;
      const between = this.fingers.map(({ x, y }, finger) => ({
        x: x + (points[finger].x - x) * share,
        y: y + (points[finger].y - y) * share,
      }));
      await this.send("touchMove", between);
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    this.fingers = points;
  }

  /** Keeps still for as long as a long press takes. The wait is the gesture itself. */
  hold(): Promise<void> {
    return this.page.waitForTimeout(LONG_PRESS_MS);
  }

  up(): Promise<void> {
    return this.send("touchEnd", []);
  }

  async tap(target: Target): Promise<void> {
    const point = await centreOf(target);
    // Sent together, so that a busy machine cannot stretch a tap into a long press.
    await Promise.all([this.send("touchStart", [point]), this.up()]);
  }

  async longPress(target: Target): Promise<void> {
    await this.down(target);
    await this.hold();
    await this.up();
  }

  async swipe(target: Target, { dx = 0, dy = 0 }): Promise<void> {
    const from = await centreOf(target);
    await this.drag(from, { x: from.x + dx, y: from.y + dy });
  }

  /** With `hold`, picks the target up with a long press first. */
  async drag(from: Target, to: Target, { hold = false } = {}): Promise<void> {
    const end = await centreOf(to);
    await this.down(from);
    if (hold) await this.hold();
    await this.moveTo(end);
    await this.up();
  }

  private async send(type: "touchStart" | "touchMove" | "touchEnd", points: Point[]): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}
