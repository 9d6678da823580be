import type { Reader } from "@fieldvisit/device";
import type { Collection, Records } from "@fieldvisit/shared";
import FileX from "lucide-react-native/icons/file-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryView, Screen } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";

const recordById = async (db: Reader, collection: Collection, id?: string): Promise<Records[Collection] | undefined> =>
  id ? db.get(collection, id) : undefined;

interface WithRecordProps<C extends Collection> {
  collection: C;
  /** With none, the form is for a new record. */
  id: string | undefined;
  children: (record: Records[C] | undefined) => ReactNode;
}

/** Loads the record that a form edits. The form outlives it, so that a deletion elsewhere does not take what is typed. */
export function WithRecord<C extends Collection>({ collection, id, children }: WithRecordProps<C>): ReactNode {
  const { t } = useTranslation();
  const query = useDeviceQuery(recordById, collection, id);
  const [opened, setOpened] = useState(query.data);
  if (query.data && query.data !== opened) setOpened(query.data);
  if (!id) return children(undefined);
  if (opened) return children(opened as Records[C]);
  return (
    <Screen title={t("common.edit")}>
      <QueryView query={query} empty={<EmptyState icon={FileX} title={t("common.gone")} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
