import { isOwnMaterial } from "@fieldvisit/shared";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import type { PillProps } from "@/components/ui";
import { useMaterialCopy } from "@/hooks/materials";

const LOOKS = {
  ready: { tone: "success", icon: Check },
  downloading: { tone: "primary", icon: Download },
  offline: { tone: "warning", icon: CloudOff },
  failed: { tone: "danger", icon: CircleAlert },
} as const;

/** Whether a promotion's material can be shown here and now. Nothing if it has none. */
export function useMaterialPill(materialUrl: string | null): PillProps | undefined {
  const { t } = useTranslation("translation", { keyPrefix: "promotions.material" });
  const copy = useMaterialCopy(materialUrl);
  if (materialUrl && !isOwnMaterial(materialUrl)) return { label: t("link"), icon: ExternalLink };
  if (!copy) return undefined;
  const { status, files, pageCount } = copy;
  const counted = status === "downloading" && pageCount > 0;
  return { ...LOOKS[status], label: counted ? t("progress", { done: files.length, total: pageCount }) : t(status) };
}
