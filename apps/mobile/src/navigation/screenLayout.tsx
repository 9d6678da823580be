import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { ScreenArrived, ScreenInView } from "@/components/ui";
import { useInView } from "./inView";

function Arriving({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenArrived value={useDeferredValue(true, false)}>
      <ScreenInView value={useDeferredValue(useInView())}>{children}</ScreenInView>
    </ScreenArrived>
  );
}

/** A new screen answers the tap with its header. The rest, which costs far more, follows. */
export const frameFirst = ({ children }: { children: ReactNode }): ReactElement => <Arriving>{children}</Arriving>;
