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
      <Frame title="Something went wrong">
        <EmptyState title="This screen could not be shown">
          Nothing that you saved was changed. If it happens again, check that your phone has free space and that the
          browser lets this app store data.
        </EmptyState>
        <Button onClick={() => location.reload()}>Open the app again</Button>
      </Frame>
    );
  }
}
