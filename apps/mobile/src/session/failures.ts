import { ApiError } from "@pregao/client";
import { translator } from "../i18n";
import { toast } from "../ui";
import { texts } from "./texts";

const t = translator(texts);

/** Why a call failed, in words for the user. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) return t("noAnswer");
  return error.code === "licence_required" ? t("licenceRequired") : error.message;
}

/** Tells the user that a change was not saved, and offers to send it again. */
export function showFailedSave(title: string, error: unknown, retry: () => void): void {
  toast({
    tone: "error",
    title,
    body: describeFailure(error),
    action: { label: t("retry"), onPress: retry },
  });
}
