import { ApiError } from "@pregao/client";
import { translator } from "../i18n";
import { toast } from "../ui";
import { texts } from "./texts";

const t = translator(texts);

const isKnown = (code: string): code is keyof typeof texts.pt.refusal => code in texts.pt.refusal;

/** Why a call failed, in words for the user. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) return t("noAnswer");
  if (isKnown(error.code)) return t(`refusal.${error.code}`);
  if (error.status >= 500) return t("serverFailed");
  // The server writes in English, which is still better than no reason.
  return error.status === 429 ? t("tooFast") : error.message;
}

/** Tells the user that a call failed and why, and with `retry` offers to make it again. */
export function showFailure(title: string, error: unknown, retry?: () => void): void {
  toast({
    tone: "error",
    title,
    body: describeFailure(error),
    action: retry && { label: t("retry"), onPress: retry },
  });
}
