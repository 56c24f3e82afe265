import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";

/** Expo's push service: it takes messages, answers tickets and gives the receipts that a test sets. */
export async function startExpoStandIn() {
  const state = {
    accepted: [],
    /** What the coming send requests get: a status, a ticket's error, or "hang". */
    failures: [],
    receipts: {},
    receiptRequests: 0,
  };

  const server = createServer(async (request, response) => {
    const bytes = await buffer(request);
    const body = JSON.parse(
      String(request.headers["content-encoding"] === "gzip" ? gunzipSync(bytes) : bytes),
    );
    const answer = (json, status = 200) => response.writeHead(status).end(JSON.stringify(json));
    if (request.url === "/--/api/v2/push/getReceipts") {
      state.receiptRequests++;
      return answer({ data: state.receipts });
    }
    const tokens = body.map(({ to }) => to);
    const foreign = tokens.filter((token) => token.includes("foreign"));
    if (foreign.length > 0 && foreign.length < tokens.length) {
      const details = { "@other/app": foreign, "@us/pregao": tokens.filter((to) => !foreign.includes(to)) };
      return answer({ errors: [{ code: "PUSH_TOO_MANY_EXPERIENCE_IDS", message: "Mixed", details }] }, 400);
    }
    const failure = state.failures.shift();
    if (failure === "hang") return;
    if (typeof failure === "number") return answer({ errors: [{ code: "DOWN", message: "Down" }] }, failure);
    const tickets = body.map((message) => {
      if (failure) return { status: "error", message: failure, details: { error: failure } };
      const id = `ticket-${state.accepted.length}`;
      state.accepted.push({ ...message, id });
      return { status: "ok", id };
    });
    answer({ data: tickets });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return Object.assign(state, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  });
}
