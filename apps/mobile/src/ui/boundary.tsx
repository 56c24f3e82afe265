import { Component, type ReactNode } from "react";

interface BoundaryProps {
  children: ReactNode;
  fallback(retry: () => void): ReactNode;
}

/** Keeps a part that fails to render from taking the rest of the screen with it. */
export class Boundary extends Component<BoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    const { children, fallback } = this.props;
    return this.state.hasFailed ? fallback(() => this.setState({ hasFailed: false })) : children;
  }
}
