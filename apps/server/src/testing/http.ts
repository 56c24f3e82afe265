import { once } from "node:events";
import WebSocket from "ws";

/** Calls the API as a script would: raw JSON in and out. */
export function httpClient(url: () => string, token?: string, headers = {}) {
  async function call(method: string, path: string, body?: unknown) {
    const response = await fetch(`${url()}/api${path}`, {
      method,
      headers: {
        ...headers,
        "content-type": "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  /** Opens a stream that keeps every message it gets. */
  async function stream(auth: object = {}) {
    const ws = new WebSocket(`${url().replace("http", "ws")}/api/stream`);
    const messages = [];
    ws.on("message", (data) => messages.push(JSON.parse(String(data)))).on("error", () => {});
    const closed = new Promise<number>((resolve) => ws.on("close", resolve));
    await once(ws, "open");
    const send = (message: object) => ws.send(JSON.stringify(message));
    send({ t: "auth", token, ...auth });
    return {
      ws,
      messages,
      closed,
      send,
      ofType: (t: string) => messages.filter((message) => message.t === t),
    };
  }

  return {
    call,
    stream,
    get: (path: string) => call("GET", path),
    post: (path: string, body?: unknown) => call("POST", path, body),
    put: (path: string, body?: unknown) => call("PUT", path, body),
    patch: (path: string, body?: unknown) => call("PATCH", path, body),
    delete: (path: string) => call("DELETE", path),
  };
}
