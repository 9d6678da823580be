import { logEntries } from "@fieldvisit/device";
import type { LogEntry } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentPill } from "@/components/sync/recordState";
import { List, QueryView, Row } from "@/components/ui";
import { useDevicePages } from "@/hooks/pages";
import { formatDay } from "@/i18n";
import { LOG_LOOKS } from "./logTypes";

interface LogListProps {
  /** Everyone's, unless given. */
  repId?: string;
  empty: ReactNode;
  /** For the author. Any other reader gets each entry in full, with its author's name. */
  onOpen?: (entryId: string) => void;
}

export function LogList({ repId, empty, onOpen }: LogListProps): ReactNode {
  const { t } = useTranslation();
  const { query, more } = useDevicePages(logEntries, { repId });
  const unsentPill = useUnsentPill();
  const kindAndDay = (type: LogEntry["type"], date: string): string => `${t(`log.types.${type}`)} · ${formatDay(date)}`;
  return (
    <QueryView inset query={query} empty={empty}>
      {(entries) => (
        <List
          tabIndex={onOpen ? undefined : 0}
          data={entries}
          keyExtractor={({ id }) => id}
          onEndReached={more}
          renderItem={({ item: { id, type, date, text, repName } }) => (
            <Row
              {...LOG_LOOKS[type]}
              title={(!onOpen && repName) || kindAndDay(type, date)}
              detail={onOpen ? text : `${kindAndDay(type, date)}\n${text}`}
              detailLines={onOpen && 3}
              pill={unsentPill(id)}
              onPress={onOpen && (() => onOpen(id))}
            />
          )}
        />
      )}
    </QueryView>
  );
}
