import { connect, type Socket, type TcpNetConnectOpts } from "node:net";
import split from "split2";

const READ_BYTES = 256 * 1024;
const LINE_LIMIT = { maxLength: 256 * 1024, skipOverflow: true };
const REST_MS = 8;

/**
 * Connects and reads lines, resting a moment after each read. A busy feed sends a thousand packets a second, and
 * waking up for each costs more than all that is done with them. A line that follows a silence is read at once.
 */
export function connectToLines(options: TcpNetConnectOpts, onLine: (line: string) => void): Socket {
  const lines = split(LINE_LIMIT).on("data", onLine);
  const buffer = Buffer.allocUnsafe(READ_BYTES);
  const rest = setTimeout(() => socket.destroyed || socket.resume(), REST_MS);

  function callback(length: number): boolean {
    lines.write(Buffer.from(buffer.subarray(0, length)));
    // A large read means that more is waiting.
    if (length > READ_BYTES / 16) return true;
    rest.refresh();
    return false;
  }

  const socket: Socket = connect({ ...options, onread: { buffer, callback } }).on("end", () => lines.end());
  return socket;
}
