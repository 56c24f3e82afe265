import { isValidCpf } from "@pregao/core";
import { type DestinationStream, destination, type Logger, pino, stdTimeFunctions } from "pino";

const MAX_UNWRITTEN_BYTES = 1024 * 1024;
const MAX_CAUSES = 3;

const JSON_STRING = /"[^"\\]*(?:\\.[^"\\]*)*"/g;
const CPF = /\b\d{3}\.?\d{3}\.?\d{3}-?\d{2}\b/g;
const JWT = /eyJ[\w-]+\.[\w-]+\.[\w-]*/g;
const URL_PASSWORD = /(:\/\/[^\s:/@"\\]*:)[^\s/@"\\]+@/g;

/** No line names a secret on purpose, but a library's message may quote its input. */
const withoutSecrets = (text: string): string =>
  text
    .replace(CPF, (digits) => (isValidCpf(digits) ? "[CPF]" : digits))
    .replace(JWT, "[token]")
    .replace(URL_PASSWORD, "$1[password]@");

/** Libraries hang rows and whole requests on their errors, so only these fields are kept. */
function describeError(error: unknown, depth = 0): unknown {
  if (!(error instanceof Error)) return String(error);
  const { name, message, stack, code, cause }: NodeJS.ErrnoException = error;
  const hasCause = cause !== undefined && depth < MAX_CAUSES;
  return { type: name, code, message, stack, cause: hasCause ? describeError(cause, depth + 1) : undefined };
}

/** A log that cannot be written, as on a full disk, must not stop the server. */
const standardError = (): DestinationStream =>
  destination({ dest: process.stderr.fd, sync: true, maxLength: MAX_UNWRITTEN_BYTES }).on("error", () => {});

/** One JSON text a line, with no CPF, password or token. */
export const createLog = (level: string, output = standardError()): Logger =>
  pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: (error) => describeError(error) },
      hooks: { streamWrite: (line) => line.replace(JSON_STRING, withoutSecrets) },
    },
    output,
  );
