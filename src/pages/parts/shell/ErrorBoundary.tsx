import { Component, type ReactNode } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/States";
import { Screen } from "./Screen";

export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <EmptyState title="This screen could not be shown">
          Nothing that you saved was changed. If it happens again, check that your phone has free space and that the
          browser lets this app store data.
        </EmptyState>
        <Button onClick={() => location.reload()}>Open the app again</Button>
      </Screen>
    );
  }
}
