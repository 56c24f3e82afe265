import { DONE, getMe, signIn, signOut, updateMe } from "@pregao/protocol";
import type { NodeServices } from "../services";

export function addIdentityRoutes({ route, db, identity, userEvents }: NodeServices): void {
  route(signIn, ({ body, request }) => identity.signIn(body, request.ip));

  route(signOut, async ({ user, sessionId }) => {
    await identity.sessions.end(sessionId);
    userEvents.emit("access", user.id);
    return DONE;
  });

  route(getMe, ({ user }) => user);

  route(updateMe, async ({ user, body: { mode } }) => {
    await db.updateTable("users").set({ mode }).where("id", "=", user.id).execute();
    return { ...user, mode };
  });
}
