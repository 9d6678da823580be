import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { ScreenArrived, ScreenPaused } from "@/components/ui";
import { useOpenVisit } from "@/hooks/openVisit";

function Arriving({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused();
  const paused = useOpenVisit(({ draft }) => covered && draft !== null);
  return (
    <ScreenArrived value={useDeferredValue(true, false)}>
      <ScreenPaused value={useDeferredValue(paused)}>{children}</ScreenPaused>
    </ScreenArrived>
  );
}

/** A new screen answers the tap with its header. The rest, which costs far more, follows. */
export const frameFirst = ({ children }: { children: ReactNode }): ReactElement => <Arriving>{children}</Arriving>;
