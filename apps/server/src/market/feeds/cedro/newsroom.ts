import type { NewsItem } from "@pregao/protocol";
import { toNewsItems } from "../../../content/sources/news";
import { readInstant } from "./fields";
import type { Send } from "./link";

const MAX_STORIES = 200;
const STORIES_AT_LOGIN = 20;
const CODE = /^[A-Za-z0-9]{1,20}$/;
/** In the language of the stories themselves. */
const NO_TEXT = "A agência não forneceu o texto desta notícia.";

interface Story {
  requestId: string;
  headline: string;
  source: string;
  timeMs: number;
  item: NewsItem;
}

/** Headlines from `NEM`, each with its text once that has come. */
export class Newsroom {
  isForbidden = false;

  private readonly stories = new Map<string, Story>();
  private requestCount = 0;

  constructor(
    private readonly agencies: string[],
    private readonly send: Send,
  ) {}

  items(): NewsItem[] {
    return [...this.stories.values()].map(({ item }) => item);
  }

  subscribe(): void {
    for (const agency of this.isForbidden ? [] : this.agencies) {
      this.send("NEM", "A", agency);
      this.send("NEM", "L", ++this.requestCount, STORIES_AT_LOGIN, agency);
    }
  }

  /** Answers whether the line made sense. */
  read([, kind, ...rest]: string[]): boolean {
    if (kind === "A") return this.addHeadline(rest);
    if (kind === "L") return rest[1] === "END" || this.addHeadline(rest.slice(1));
    if (kind === "N") this.addText(rest[0], rest.slice(3).join(":").replaceAll("\x03", "\n"));
    return kind === "N";
  }

  addText(requestId: string | undefined, summary = NO_TEXT): void {
    for (const story of this.stories.values()) {
      if (story.requestId === requestId) story.item = toNewsItems([{ ...story, summary }])[0] ?? story.item;
    }
  }

  private addHeadline([agency = "", id = "", date, time, _category, _length, ...title]: string[]): boolean {
    const timeMs = readInstant(date, time);
    const heading = { headline: title.join(":"), source: agency, timeMs: timeMs ?? 0 };
    const [item] = toNewsItems([heading]);
    if (!item || !CODE.test(agency) || !CODE.test(id)) return false;
    const key = `${agency} ${id}`;
    if (this.stories.has(key)) return true;
    const requestId = String(++this.requestCount);
    this.stories.set(key, { ...heading, requestId, item });
    const [oldest] = this.stories.keys();
    if (oldest && this.stories.size > MAX_STORIES) this.stories.delete(oldest);
    if (!this.isForbidden) this.send("NEM", "N", requestId, agency, id);
    return true;
  }
}
