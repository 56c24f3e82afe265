import type { Box } from "./ui/scene";
import { DASHES } from "./ui/viewport";

/** Skia counts a mesh's corners in 16 bits. */
const MAX_CORNERS = 65_535;
/** A line's cross-section: a solid core, and an edge on each side that fades out. */
const RAILS = 4;
/** The cosine of the sharpest turn at which a line's pieces can share their corners unseen. */
const GENTLE_TURN = 0.9;
/** No screen is wider, so a line's dashes need go no further. */
const MAX_DASHED_POINTS = 4000;
const ARC_STEPS = 4;
/** Unit vectors around a rounded box, clockwise from the right. Each quarter repeats the end of the one before. */
const OUTLINE = [0, 1, 2, 3].flatMap((quarter) =>
  Array.from({ length: ARC_STEPS + 1 }, (_, step) => {
    const angle = ((quarter + step / ARC_STEPS) * Math.PI) / 2;
    return { cos: Math.cos(angle), sin: Math.sin(angle), isRight: quarter % 3 === 0, isBottom: quarter < 2 };
  }),
);
const COLOR_WITHOUT_ALPHA = 0xffffff;

/** Shapes as coloured triangles, so that thousands of them are one draw. Colours are 32-bit ARGB. */
export class Mesh {
  /** Triangles have hard edges, so lines and curves fade out over this distance. */
  pixel = 1;
  private readonly positions = new Float32Array(2 * MAX_CORNERS);
  private readonly colors = new Uint32Array(MAX_CORNERS);
  private readonly indices = new Uint16Array(5 * MAX_CORNERS);
  private cornerCount = 0;
  private indexCount = 0;

  constructor(
    private readonly draw: (positions: Float32Array, colors: Uint32Array, indices: Uint16Array) => void,
  ) {}

  /** The area between two upright edges. */
  slice(x1: number, top1: number, bottom1: number, x2: number, top2: number, bottom2: number, color: number) {
    const first = this.makeRoom(4);
    this.corner(x1, top1, color);
    this.corner(x1, bottom1, color);
    this.corner(x2, top2, color);
    this.corner(x2, bottom2, color);
    this.strip(first, 4);
  }

  /** A convex shape, as a flat list of x and y. */
  fan(points: number[], color: number): void {
    const first = this.makeRoom(points.length / 2);
    for (let at = 0; at < points.length; at += 2)
      this.corner(points[at] as number, points[at + 1] as number, color);
    for (let corner = first + 2; corner < this.cornerCount; corner++)
      this.triangle(first, corner - 1, corner);
  }

  rounded({ x, y, width, height }: Box, radius: number, color: number): void {
    const first = this.makeRoom(2 * OUTLINE.length);
    const [inner, outer] = [radius - this.pixel / 2, radius + this.pixel / 2];
    for (const { cos, sin, isRight, isBottom } of OUTLINE) {
      const centreX = x + (isRight ? width - radius : radius);
      const centreY = y + (isBottom ? height - radius : radius);
      this.corner(centreX + cos * inner, centreY + sin * inner, color);
      this.corner(centreX + cos * outer, centreY + sin * outer, color & COLOR_WITHOUT_ALPHA);
    }
    const last = this.cornerCount - 2;
    this.strip(first, 2 * OUTLINE.length);
    this.triangle(last, last + 1, first);
    this.triangle(last + 1, first, first + 1);
    for (let corner = first + 4; corner <= last; corner += 2) this.triangle(first, corner - 2, corner);
  }

  trace(points: number[], width: number, color: number): void {
    let lastX = 0;
    let lastY = 0;
    for (let at = 2; at < points.length; at += 2) {
      const x1 = points[at - 2] as number;
      const y1 = points[at - 1] as number;
      const x2 = points[at] as number;
      const y2 = points[at + 1] as number;
      const length = Math.sqrt((x2 - x1) ** 2 + (y2 - y1) ** 2);
      if (!(length > 0)) continue;
      const acrossX = (y1 - y2) / length;
      const acrossY = (x2 - x1) / length;
      const isJoined = this.makeRoom(2 * RAILS) > 0 && acrossX * lastX + acrossY * lastY > GENTLE_TURN;
      if (!isJoined) this.crossSection(x1, y1, acrossX, acrossY, width, color);
      const end = this.cornerCount;
      this.crossSection(x2, y2, acrossX, acrossY, width, color);
      for (let corner = end; corner < end + RAILS - 1; corner++) {
        this.triangle(corner - RAILS, corner, corner - RAILS + 1);
        this.triangle(corner, corner - RAILS + 1, corner + 1);
      }
      lastX = acrossX;
      lastY = acrossY;
    }
  }

  /** One straight line. Its ends may be far off the screen, so only the stretch around the origin is drawn. */
  dashes([x1 = 0, y1 = 0, x2 = 0, y2 = 0]: number[], width: number, color: number): void {
    const length = Math.hypot(x2 - x1, y2 - y1);
    const [dx, dy] = [(x2 - x1) / length, (y2 - y1) / length];
    const [dash, gap] = DASHES;
    const nearest = -x1 * dx - y1 * dy;
    const start = Math.max(0, nearest - MAX_DASHED_POINTS);
    const end = Math.min(length, nearest + MAX_DASHED_POINTS);
    for (let from = start - (start % (dash + gap)); from < end; from += dash + gap) {
      const to = Math.min(from + dash, length);
      this.trace([x1 + dx * from, y1 + dy * from, x1 + dx * to, y1 + dy * to], width, color);
    }
  }

  private crossSection(x: number, y: number, acrossX: number, acrossY: number, width: number, color: number) {
    const inner = (width - this.pixel) / 2;
    const outer = (width + this.pixel) / 2;
    const clear = color & COLOR_WITHOUT_ALPHA;
    this.corner(x - acrossX * outer, y - acrossY * outer, clear);
    this.corner(x - acrossX * inner, y - acrossY * inner, color);
    this.corner(x + acrossX * inner, y + acrossY * inner, color);
    this.corner(x + acrossX * outer, y + acrossY * outer, clear);
  }

  /** Draws what has been added, and starts again. */
  flush(): void {
    const { positions, colors, indices, cornerCount, indexCount } = this;
    if (indexCount === 0) return;
    this.cornerCount = 0;
    this.indexCount = 0;
    this.draw(
      positions.subarray(0, 2 * cornerCount),
      colors.subarray(0, cornerCount),
      indices.subarray(0, indexCount),
    );
  }

  private makeRoom(corners: number): number {
    if (this.cornerCount + corners > MAX_CORNERS) this.flush();
    return this.cornerCount;
  }

  private corner(x: number, y: number, color: number): void {
    const at = this.cornerCount++;
    this.positions[2 * at] = x;
    this.positions[2 * at + 1] = y;
    this.colors[at] = color;
  }

  private triangle(a: number, b: number, c: number): void {
    const at = this.indexCount;
    this.indices[at] = a;
    this.indices[at + 1] = b;
    this.indices[at + 2] = c;
    this.indexCount = at + 3;
  }

  private strip(first: number, corners: number): void {
    for (let at = first; at < first + corners - 2; at++) this.triangle(at, at + 1, at + 2);
  }
}
