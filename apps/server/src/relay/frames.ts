const FINAL_TEXT_FRAME = 0x81;
const MAX_HEADER_BYTES = 10;
const MAX_UTF8_BYTES_PER_UNIT = 3;

/**
 * Lays messages out as consecutive WebSocket text frames (RFC 6455, 5.2). A server's frames are not masked,
 * so the same bytes suit every socket. `ws` would frame and write each message again for each one.
 */
export function toFrames(messages: readonly object[]): Buffer {
  const texts = messages.map((message) => JSON.stringify(message));
  const room = texts.reduce((sum, text) => sum + MAX_HEADER_BYTES + MAX_UTF8_BYTES_PER_UNIT * text.length, 0);
  const frames = Buffer.allocUnsafe(room);
  let end = 0;
  for (const text of texts) {
    const length = Buffer.byteLength(text);
    end = frames.writeUInt8(FINAL_TEXT_FRAME, end);
    if (length < 126) end = frames.writeUInt8(length, end);
    else if (length < 2 ** 16) end = frames.writeUInt16BE(length, frames.writeUInt8(126, end));
    else end = frames.writeBigUInt64BE(BigInt(length), frames.writeUInt8(127, end));
    end += frames.write(text, end);
  }
  return frames.subarray(0, end);
}
