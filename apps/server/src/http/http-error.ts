/** A refusal that the caller can act on. It is sent as `{code, message}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const notFound = (what: string) => new HttpError(404, "not_found", `There is no such ${what}.`);

export const licenceRequired = () => new HttpError(403, "licence_required", "This needs an active licence.");
