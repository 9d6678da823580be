import type { LucideIcon } from "lucide-react-native";
import { type ComponentProps, type ReactNode, useState } from "react";
import { QueryView } from "./QueryView";
import { Screen } from "./Screen";
import { EmptyState } from "./States";

interface RecordLoaderProps<Data> {
  query: ComponentProps<typeof QueryView<Data | null>>["query"];
  title: string;
  /** What to say if there is no such record. */
  missing: { icon: LucideIcon; title: string };
  /** A whole screen. */
  children: (record: Data) => ReactNode;
}

/** Stands in for a screen until its record is read. The screen then outlives the record, so a sync never takes it away. */
export function RecordLoader<Data>({ query, title, missing, children }: RecordLoaderProps<Data>): ReactNode {
  const [lastSeen, setLastSeen] = useState(query.data);
  if (query.data && query.data !== lastSeen) setLastSeen(query.data);
  if (lastSeen) return children(lastSeen);
  return (
    <Screen title={title}>
      <QueryView query={query} empty={<EmptyState {...missing} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
