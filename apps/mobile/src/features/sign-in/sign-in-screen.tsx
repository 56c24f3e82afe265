import { ApiError } from "@pregao/client";
import { CPF_LENGTH, cpfDigits, isValidCpf, maskCpf } from "@pregao/core";
import { MAX_PASSWORD_LENGTH } from "@pregao/protocol";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { setLanguage, useLanguage, useTexts } from "../../i18n";
import { signIn } from "../../session";
import { Button, Chip, Field, IconButton, type InputHandle, Screen, Text } from "../../ui";
import { Logo } from "./logo";
import { texts } from "./texts";

type Failure = "refused" | "tooManyAttempts" | "unreachable" | "sessionEnded";

function failureOf(error: unknown): Failure {
  const status = error instanceof ApiError ? error.status : undefined;
  return status === 401 ? "refused" : status === 429 ? "tooManyAttempts" : "unreachable";
}

export function SignInScreen({ wasEnded }: { wasEnded: boolean }) {
  const t = useTexts(texts);
  const language = useLanguage();
  const passwordInput = useRef<InputHandle>(null);
  const [cpf, setCpf] = useState("");
  const [password, setPassword] = useState("");
  const [passwordShown, setPasswordShown] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const [hasChosenLanguage, setChosenLanguage] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | undefined>(wasEnded ? "sessionEnded" : undefined);
  const cpfIsWrong = !isValidCpf(cpf) && (submitted || cpfDigits(cpf).length === CPF_LENGTH);

  function switchLanguage() {
    setLanguage(language === "pt" ? "en" : "pt");
    setChosenLanguage(true);
  }

  async function submit() {
    setSubmitted(true);
    if (busy || !isValidCpf(cpf) || password === "") return;
    setFailure(undefined);
    setBusy(true);
    try {
      const session = await signIn(cpf, password);
      if (hasChosenLanguage) void session.changeSettings({ language });
    } catch (error) {
      setFailure(failureOf(error));
      setBusy(false);
    }
  }

  return (
    <Screen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <Chip label={t("otherLanguage")} onPress={switchLanguage} style={styles.language} />
        <View style={styles.form}>
          <View style={styles.brand}>
            <Logo />
            <Text role="heading" weight="bold" style={styles.name}>
              Pregão
            </Text>
            <Text colour="muted">{t("tagline")}</Text>
          </View>
          <Field
            label={t("cpf")}
            placeholder="000.000.000-00"
            inputMode="numeric"
            autoComplete="username"
            returnKeyType="next"
            submitBehavior="submit"
            value={cpf}
            error={cpfIsWrong ? t("invalidCpf") : undefined}
            onChangeText={(text) => setCpf(maskCpf(text))}
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <Field
            ref={passwordInput}
            label={t("password")}
            secureTextEntry={!passwordShown}
            autoCapitalize="none"
            autoComplete="current-password"
            returnKeyType="go"
            maxLength={MAX_PASSWORD_LENGTH}
            value={password}
            error={submitted && password === "" ? t("missingPassword") : undefined}
            onChangeText={setPassword}
            onSubmitEditing={submit}
            trailing={
              <IconButton
                icon={passwordShown ? "eyeOff" : "eye"}
                label={t(passwordShown ? "hidePassword" : "showPassword")}
                onPress={() => setPasswordShown(!passwordShown)}
              />
            }
          />
          {failure && (
            <Text prose role="alert" colour="sell">
              {t(failure)}
            </Text>
          )}
          <Button label={t("submit")} tone="primary" busy={busy} onPress={submit} style={styles.submit} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: 24, paddingVertical: 8 },
  language: { alignSelf: "flex-end" },
  form: { flexGrow: 1, justifyContent: "center", gap: 16, paddingBottom: 64 },
  brand: { gap: 4, marginBottom: 16 },
  name: { fontSize: 34, letterSpacing: -0.5, marginTop: 8 },
  submit: { minHeight: 50, marginTop: 8 },
});
