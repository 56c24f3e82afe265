import { isValidCpf } from "@pregao/core";
import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";
import { instantField, modeField } from "./fields";

export const LICENCE_TYPES = ["desktop", "mobile_sub"] as const;
export const MAX_PASSWORD_LENGTH = 256;

export const userSchema = z.object({
  id: z.string(),
  cpf: z.string(),
  displayName: z.string(),
  licenceType: z.enum(LICENCE_TYPES).nullable(),
  licenceExpiresAt: instantField.nullable(),
  /** The server's verdict, since the phone's clock decides nothing. */
  isLicensed: z.boolean(),
  /** Only where the app opens: every order and query names its own mode. */
  mode: modeField,
});
export type User = z.output<typeof userSchema>;

export const signIn = endpoint({
  method: "POST",
  path: "/auth/sign-in",
  summary: "Exchanges a CPF and password for a token",
  access: "public",
  body: z.object({
    cpf: z.string().refine(isValidCpf, "This is not a valid CPF"),
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
    /** From an earlier sign-in on this device, which other people's wrong guesses then cannot lock out. */
    deviceKey: z.string().max(64).optional(),
  }),
  response: z.object({ token: z.string(), user: userSchema, deviceKey: z.string() }),
});

export const signOut = endpoint({
  method: "POST",
  path: "/auth/sign-out",
  summary: "Ends this token and closes its streams",
  access: "user",
  response: doneSchema,
});

export const getMe = endpoint({
  method: "GET",
  path: "/me",
  summary: "The signed-in user and their licence",
  access: "user",
  response: userSchema,
});

export const updateMe = endpoint({
  method: "PATCH",
  path: "/me",
  summary: "Sets the mode that the app opens in",
  access: "user",
  body: z.object({ mode: modeField }),
  response: userSchema,
});
