import { type Reader, unsentRecords } from "@fieldvisit/device";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { useIsOnline } from "@/hooks/sync";
import { translateSentence } from "@/i18n";

// A query for each record: the list that other screens have cached may predate it, and would call it sent.
const unsentRecord = async (db: Reader, recordId: string): Promise<{ error: string | null } | undefined> =>
  (await unsentRecords(db))[recordId];

/** Where a record that was made on this device is now: only here, sent, or refused and why. */
export function RecordState({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "visitRecord.state" });
  const online = useIsOnline();
  const record = useDeviceQuery(unsentRecord, recordId).data;
  if (record === undefined) return null;
  if (!record) return <Notice tone="success" icon={CloudCheck} title={t("sent")} message={t("sentMeaning")} />;
  if (!record.error) {
    return <Notice icon={Smartphone} title={t("onDevice")} message={t(online ? "sending" : "waiting")} />;
  }
  const reason = translateSentence(record.error);
  return <Notice tone="danger" icon={CloudAlert} title={t("refused")} message={t("refusedMeaning", { reason })} />;
}
