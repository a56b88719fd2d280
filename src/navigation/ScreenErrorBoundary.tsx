/** Contains a render failure to one screen, which then offers a retry. */
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";

function ScreenFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen title="Inlay">
      <EmptyState
        icon="alert-circle"
        title="This screen didn't load"
        message="Your designs are safe. Try again, or go back."
        action={{ label: "Try again", onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

/** The `screenLayout` of every navigator. */
export function renderInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
