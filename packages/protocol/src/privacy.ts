import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";

export const exportMyData = endpoint({
  method: "GET",
  path: "/me/export",
  summary: "Everything stored about the user, by subject",
  access: "user",
  response: z.record(z.string(), z.unknown()),
});

export const deleteMyAccount = endpoint({
  method: "POST",
  path: "/me/deletion",
  summary: "Erases the account for good. The audit trail of real orders is kept, as the operator must",
  access: "user",
  body: z.object({ confirm: z.literal("delete my account") }),
  response: doneSchema.extend({ message: z.string() }),
});
