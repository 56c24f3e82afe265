import type { Api } from "@pregao/client";
import { registerDevice } from "@pregao/protocol";
import { currentLanguage } from "../../i18n";
import { notifications } from "../../platform/notifications";

export async function registerPhone(api: Api): Promise<void> {
  await api.call(registerDevice, {
    body: { token: await notifications.token(), language: currentLanguage() },
  });
}
