import type { Reader } from "@fieldvisit/device";
import type { Collection, Records } from "@fieldvisit/shared";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordLoader } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";

const recordById = async (db: Reader, collection: Collection, id?: string): Promise<Records[Collection] | undefined> =>
  id ? db.get(collection, id) : undefined;

interface WithRecordProps<C extends Collection> {
  collection: C;
  /** With none, the form is for a new record. */
  id: string | undefined;
  children: (record: Records[C] | undefined) => ReactNode;
}

/** Loads the record that a form edits. */
export function WithRecord<C extends Collection>({ collection, id, children }: WithRecordProps<C>): ReactNode {
  const { t } = useTranslation();
  const query = useDeviceQuery(recordById, collection, id);
  if (!id) return children(undefined);
  return (
    <RecordLoader query={query} title={t("common.edit")} missing={{ icon: FileX, title: t("common.gone") }}>
      {(record) => children(record as Records[C])}
    </RecordLoader>
  );
}
