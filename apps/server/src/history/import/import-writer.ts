import type { FlowBar } from "@pregao/core";
import { nextId } from "../../trading/ids";
import type { Archive } from "../archive";
import type { DayRow, HistoryTables } from "../tables";
import { packTicks, type Tick } from "../ticks";

const MAX_WAITING_ROWS = 2000;
const MAX_WAITING_BLOCKS = 16;

/** Gathers rows into few statements, since a file may hold thousands of symbols with a few rows each. */
export class ImportWriter {
  private readonly days = new Map<string, DayRow>();
  private bars: { dayId: string; bars: FlowBar[] }[] = [];
  /** Each is compressed on another thread while the next is put together. */
  private blocks: Promise<HistoryTables["blocks"]>[] = [];
  private rowCount = 0;

  constructor(private readonly archive: Archive) {}

  /** A day comes before its ticks. Adding it again replaces its totals. */
  async addDay(day: DayRow, bars: FlowBar[] = []): Promise<void> {
    this.days.set(day.id, day);
    this.bars.push({ dayId: day.id, bars });
    this.rowCount += 1 + bars.length;
    if (this.rowCount >= MAX_WAITING_ROWS) await this.flush();
  }

  async addTicks(dayId: string, ticks: Tick[]): Promise<void> {
    const id = nextId();
    this.blocks.push(packTicks(ticks).then((packed) => ({ id, dayId, ...packed })));
    if (this.blocks.length >= MAX_WAITING_BLOCKS) await this.flush();
  }

  async flush(): Promise<void> {
    await this.archive.saveDays([...this.days.values()]);
    await this.archive.saveBarsOfDays(this.bars);
    await this.archive.addBlocks(await Promise.all(this.blocks));
    this.days.clear();
    this.bars = [];
    this.blocks = [];
    this.rowCount = 0;
  }
}
