import type { VisitShelf } from "@fieldvisit/device";
import { lacksSignature, unitsIn } from "@fieldvisit/shared";
import Signature from "lucide-react-native/icons/signature";
import { type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui";
import { useDraft } from "@/hooks/openVisit";
import { useAppNavigation } from "@/navigation/routes";

export function useLacksSignature({ products }: VisitShelf): boolean {
  const lotIds = new Set(
    products.flatMap((product) => (product.signatureRequired ? product.lots.map(({ id }) => id) : [])),
  );
  return useDraft((draft) => lacksSignature(draft, (id) => lotIds.has(id)));
}

const TONES = { signed: "success", required: "warning", optional: "neutral" } as const;

/** Leads to the receipt, once there are samples to sign for. */
export function SignatureRow({ shelf }: { shelf: VisitShelf }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signed = useDraft((draft) => draft.receipt !== null);
  const required = useLacksSignature(shelf);
  // It follows taps made elsewhere, which are answered first.
  const count = useDeferredValue(useDraft((draft) => unitsIn(draft.deliveries)));
  const state = useDeferredValue(signed ? "signed" : required ? "required" : "optional");
  if (count === 0) return null;
  return (
    <Row
      icon={Signature}
      tone={state === "optional" ? "primary" : TONES[state]}
      title={t("visit.signature.row")}
      detail={t("visitRecord.samples", { count })}
      pill={{ label: t(`visit.signature.${state}`), tone: TONES[state] }}
      onPress={() => navigation.navigate("Signature")}
    />
  );
}
