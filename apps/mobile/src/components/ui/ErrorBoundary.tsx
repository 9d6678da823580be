import { Component, type ReactNode } from "react";
import { i18n } from "@/i18n";
import { Screen } from "./Screen";
import { ErrorState } from "./States";

interface Caught {
  failure: { error: unknown } | null;
}

/** Shows a failure to render, with a retry, in place of a blank screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, Caught> {
  override state: Caught = { failure: null };

  static getDerivedStateFromError(error: unknown): Caught {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title={i18n.t("kit.crashed")}
          error={failure.error}
          onRetry={() => this.setState({ failure: null })}
        />
      </Screen>
    );
  }
}
