import { StyleSheet, View } from "react-native";
import { useTexts } from "../i18n";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { texts } from "./texts";

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <View style={styles.centre}>
      {icon && <Icon name={icon} size={32} />}
      <Text prose size="price" weight="semibold" align="center">
        {title}
      </Text>
      {hint ? (
        <Text prose colour="muted" align="center">
          {hint}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry(): void }) {
  const t = useTexts(texts);
  return (
    <EmptyState
      icon="warning"
      title={message ?? t("failed")}
      action={{ label: t("retry"), onPress: onRetry }}
    />
  );
}

export function Loading() {
  return (
    <View style={styles.centre}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 32,
    paddingVertical: 12,
  },
  action: { marginTop: 8, paddingHorizontal: 20 },
});
