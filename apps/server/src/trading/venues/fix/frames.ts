import { checksumOf, FixMessage, MESSAGE_START, SOH } from "./message";

/** A report from B3 is about 500 bytes. */
export const MAX_BODY_BYTES = 64 * 1024;
const MAX_LENGTH_DIGITS = 9;
const CHECKSUM_BYTES = checksumOf("").length;
const CHECKSUM_FIELD = `${SOH}10=`;

/** Cuts a stream of bytes into messages. What is garbled is dropped, and the gap in the numbering recovers it. */
export class FrameReader {
  private unread = "";

  read(chunk: Buffer): FixMessage[] {
    const text = this.unread + chunk.toString("latin1");
    const messages: FixMessage[] = [];
    let from = 0;
    for (let start = text.indexOf(MESSAGE_START); start !== -1; start = text.indexOf(MESSAGE_START, from)) {
      const frame = frameAt(text, start);
      if (frame === "incomplete") {
        this.unread = text.slice(start);
        return messages;
      }
      if (frame) messages.push(frame.message);
      from = frame?.end ?? start + 1;
    }
    this.unread = text.slice(Math.max(from, text.length - MESSAGE_START.length));
    return messages;
  }
}

function frameAt(
  text: string,
  start: number,
): { message: FixMessage; end: number } | "incomplete" | undefined {
  const lengthAt = start + MESSAGE_START.length;
  const digits = /^\d*/.exec(text.slice(lengthAt, lengthAt + MAX_LENGTH_DIGITS))?.[0] ?? "";
  const bodyAt = lengthAt + digits.length + 1;
  if (bodyAt > text.length) return "incomplete";
  if (text[bodyAt - 1] !== SOH || Number(digits) > MAX_BODY_BYTES) return undefined;

  const checksumAt = bodyAt + Number(digits);
  const end = checksumAt + CHECKSUM_BYTES;
  // A length that runs into the next message is wrong. Waiting for it would hold up all that follows.
  const next = text.indexOf(MESSAGE_START, bodyAt);
  if (next !== -1 && next < end && text.startsWith(CHECKSUM_FIELD, next - CHECKSUM_BYTES - 1))
    return undefined;
  if (end > text.length) return "incomplete";
  const isIntact =
    text.startsWith(CHECKSUM_FIELD, checksumAt - 1) &&
    text.startsWith(checksumOf(text.slice(start, checksumAt)), checksumAt);
  const message = isIntact ? FixMessage.parse(text.slice(bodyAt, checksumAt)) : undefined;
  return message && { message, end };
}
