import { createHash } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@pregao/core";
import type { NewsItem } from "@pregao/protocol";
import { decodeBuffer } from "encoding-sniffer";
import { Parser, parseFeed } from "htmlparser2";
import { z } from "zod";
import type { Source } from "../source-cache";
import { fetchBytes, fetchJson, SourceError } from "./fetch-source";

const FRESH_FOR_MS = 5 * MINUTE_MS;
const MAX_ITEMS_PER_SOURCE = 40;
const MAX_HTML_LENGTH = 20_000;

const isCode = (tag: string) => tag === "script" || tag === "style";

/** Read as a stream, since walking a deeply nested tree would overflow the stack. */
function plainText(html: string, maxLength: number): string {
  let text = "";
  let isInCode = false;
  new Parser({
    onopentagname(tag) {
      isInCode = isCode(tag);
    },
    onclosetag(tag) {
      isInCode = false;
      if (tag === "p" || tag === "br") text += " ";
    },
    ontext(piece) {
      if (!isInCode) text += piece;
    },
  }).end(html.slice(0, MAX_HTML_LENGTH));
  return text
    .replace(/[\s\0]+/g, " ")
    .trim()
    .slice(0, maxLength);
}

interface Story {
  headline?: string;
  summary?: string;
  source: string;
  timeMs?: number;
  url?: string;
}

/** Outside text is reduced to plain text, and a link survives only if it is http or https. */
export function toNewsItems(stories: Story[]): NewsItem[] {
  return stories.slice(0, MAX_ITEMS_PER_SOURCE).flatMap(({ source, timeMs, url, ...story }) => {
    const headline = plainText(story.headline ?? "", 300);
    if (headline === "" || !timeMs || !(timeMs > 0 && timeMs < Date.UTC(2100))) return [];
    return {
      id: createHash("sha1").update(`${source} ${headline} ${timeMs}`).digest("hex").slice(0, 16),
      headline,
      summary: plainText(story.summary ?? "", 4000),
      source: plainText(source, 60),
      datetime: timeMs,
      publishedAt: timeMs,
      url: z.url({ protocol: /^https?$/ }).safeParse(url).data,
    };
  });
}

export const rssSource = (url: string): Source<NewsItem[]> => ({
  key: `rss ${url}`,
  freshForMs: FRESH_FOR_MS,
  async load() {
    const { bytes, contentType } = await fetchBytes(url);
    const transportLayerEncodingLabel = contentType.match(/charset="?([\w-]+)/i)?.[1];
    const feed = parseFeed(decodeBuffer(bytes, { transportLayerEncodingLabel, defaultEncoding: "utf-8" }));
    if (!feed?.items.length) throw new SourceError("The reply is not a feed with items");
    const source = feed.title ?? new URL(url).hostname;
    return toNewsItems(
      feed.items.map((item) => ({
        source,
        headline: item.title,
        summary: item.description,
        timeMs: item.pubDate?.getTime(),
        url: item.link,
      })),
    );
  },
});

const finnhubNewsSchema = z
  .array(
    z.object({
      headline: z.string(),
      summary: z.string().optional(),
      source: z.string(),
      datetime: z.number(),
      url: z.string().optional(),
    }),
  )
  .min(1);

export const finnhubNewsSource = (url: string, token: string): Source<NewsItem[]> => ({
  key: "finnhubNews",
  freshForMs: FRESH_FOR_MS,
  async load() {
    const stories = await fetchJson(
      `${url}/news?${new URLSearchParams({ category: "general", token })}`,
      finnhubNewsSchema,
    );
    return toNewsItems(stories.map((story) => ({ ...story, timeMs: story.datetime * SECOND_MS })));
  },
});
