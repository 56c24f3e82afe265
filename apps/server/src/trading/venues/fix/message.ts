import type { EpochMs } from "@pregao/core";
import { Tag } from "./tags";

export const SOH = "\x01";
export const MESSAGE_START = `8=FIX.4.4${SOH}9=`;

/** A field whose value is undefined is left out. */
export type Field = readonly [tag: number, value: string | number | undefined];

/** One byte to a character, which Latin-1 makes true, and none that could end the field. */
export const FIELD_TEXT = /^[\x20-\x7e\xa0-\xff]+$/;

const MAX_NAME_LENGTH = 128;

/** Fields that may hold any byte, each with the field before it that gives its length. */
const LENGTH_TAGS: Record<number, number> = {
  [Tag.RawData]: Tag.RawDataLength,
  [Tag.EncodedText]: Tag.EncodedTextLen,
};
const SECRET_TAGS: readonly number[] = [Tag.RawDataLength, Tag.RawData, Tag.Password, Tag.NewPassword];

export const fixTime = (timeMs: EpochMs): string =>
  new Date(timeMs).toISOString().replaceAll("-", "").replace("T", "-").slice(0, -1);

export function checksumOf(text: string): string {
  let sum = 0;
  for (let at = 0; at < text.length; at++) sum += text.charCodeAt(at);
  return `10=${String(sum % 256).padStart(3, "0")}${SOH}`;
}

/** The fields between BodyLength and CheckSum, in order. */
export class FixMessage {
  constructor(readonly fields: readonly Field[]) {}

  /** Undefined unless the body is a run of tags and values that starts with the message's type. */
  static parse(body: string): FixMessage | undefined {
    const fields: Field[] = [];
    const tagAt = /([1-9]\d{0,8})=/y;
    while (tagAt.lastIndex < body.length) {
      const tag = Number(tagAt.exec(body)?.[1]);
      const from = tagAt.lastIndex;
      const [previousTag, previousValue] = fields.at(-1) ?? [];
      const isCounted = tag in LENGTH_TAGS && LENGTH_TAGS[tag] === previousTag;
      const to = isCounted ? from + Number(previousValue) : body.indexOf(SOH, from);
      if (!tag || to < from || body[to] !== SOH) return undefined;
      fields.push([tag, body.slice(from, to)]);
      tagAt.lastIndex = to + 1;
    }
    return fields[0]?.[0] === Tag.MsgType ? new FixMessage(fields) : undefined;
  }

  get type(): string | undefined {
    return this.text(Tag.MsgType);
  }

  text(tag: number): string | undefined {
    return this.fields.find((field) => field[0] === tag)?.[1]?.toString() || undefined;
  }

  /** An id or a token that is fit to store and to send back. */
  name(tag: number): string | undefined {
    const text = this.text(tag) ?? "";
    return text.length <= MAX_NAME_LENGTH && FIELD_TEXT.test(text) ? text : undefined;
  }

  /** Undefined unless the field is a plain decimal with no sign. */
  decimal(tag: number): number | undefined {
    const text = this.text(tag) ?? "";
    return /^\d{1,12}(\.\d*)?$/.test(text) ? Number(text) : undefined;
  }

  /** A whole number that fits a 32-bit column, with room to count on from it. */
  count(tag: number): number | undefined {
    const value = this.decimal(tag);
    return value !== undefined && Number.isInteger(value) && value <= 2e9 ? value : undefined;
  }

  isSet(tag: number): boolean {
    return this.text(tag) === "Y";
  }

  /** Throws rather than let a value break out of its field. */
  encode(): Buffer {
    let body = "";
    for (const [tag, value] of this.fields) {
      if (value === undefined) continue;
      if (!FIELD_TEXT.test(String(value))) throw new Error(`FIX field ${tag} cannot hold this text.`);
      body += `${tag}=${value}${SOH}`;
    }
    const text = `${MESSAGE_START}${body.length}${SOH}${body}`;
    return Buffer.from(text + checksumOf(text), "latin1");
  }

  /** For logs and the audit trail, so with no password. */
  toString(): string {
    return this.fields
      .filter(([, value]) => value !== undefined)
      .map(([tag, value]) => `${tag}=${SECRET_TAGS.includes(tag) ? "***" : value}`)
      .join("|");
  }
}
