import * as m from "#messages";
import { Component, type ComponentType, type ReactNode } from "react";
import { Button } from "../controls/Button";
import { EmptyState } from "../controls/States";

interface Props {
  /** A sheet keeps its own frame, so that it can be closed even if its draft is what fails at every start. */
  frame: ComponentType<{ title: string; children: ReactNode }>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  override render() {
    const { frame: Frame, children } = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <Frame title={m.crash_screen_title()}>
        <EmptyState title={m.crash_screen_heading()}>{m.crash_screen_advice()}</EmptyState>
        <Button onClick={() => location.reload()}>{m.crash_screen_reopen()}</Button>
      </Frame>
    );
  }
}
