import { Component, type ReactNode } from "react";
import { translator } from "../../i18n";
import { EmptyState } from "../../ui";
import { texts } from "./texts";

const t = translator(texts);

/** Keeps a failing tab from taking the trading bar down with it. */
export class TabBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    const action = { label: t("reopen"), onPress: () => this.setState({ hasFailed: false }) };
    return <EmptyState icon="warning" title={t("tabFailed")} hint={t("tabFailedHint")} action={action} />;
  }
}
