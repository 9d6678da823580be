import type { ReactNode } from "react";
import { WithRecord } from "@/components/forms/WithRecord";
import { PhysicianEditor } from "@/components/physicians/PhysicianEditor";
import type { ScreenProps } from "@/navigation/routes";

export function PhysicianFormScreen({ route }: ScreenProps<"PhysicianForm">): ReactNode {
  return (
    <WithRecord collection="physicians" id={route.params?.physicianId}>
      {(physician) => <PhysicianEditor key={physician?.id} stored={physician} />}
    </WithRecord>
  );
}
