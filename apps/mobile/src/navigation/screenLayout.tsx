import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { ScreenArrived, ScreenPaused } from "@/components/ui";

function Arriving({ children }: { children: ReactNode }): ReactNode {
  return <ScreenArrived value={useDeferredValue(true, false)}>{children}</ScreenArrived>;
}

/** A new screen answers the tap with its header. The rest, which costs far more, follows. */
export const frameFirst = ({ children }: { children: ReactNode }): ReactElement => <Arriving>{children}</Arriving>;

function Pausing({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused();
  const visiting = useNavigationState(({ routes }) => routes.some(({ name }) => name === "Visit"));
  return <ScreenPaused value={useDeferredValue(covered && visiting)}>{children}</ScreenPaused>;
}

/** For a screen of the stack that the visit can cover. */
export const pausable = ({ children }: { children: ReactNode }): ReactElement => <Pausing>{children}</Pausing>;
