import type { VisitNames } from "@fieldvisit/device";
import { deliveriesAtClose, isClosed, type Visit } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Notice, QueryView, Section, Text } from "@/components/ui";
import { DeliveryLine } from "@/components/visit/DeliveryLine";
import { ReceiptCard } from "@/components/visit/ReceiptCard";
import { RecordState } from "@/components/visit/RecordState";
import { VisitFlags } from "@/components/visit/VisitFlags";
import { useMe } from "@/hooks/device";
import { useVisitNames } from "@/hooks/visitRecord";
import { CorrectionCard } from "./CorrectionCard";
import { Passages } from "./Passages";
import { VisitHeading } from "./VisitHeading";

/** The receipt says it all, unless there is none or a correction has since changed the lines. */
function Samples({ visit, names }: { visit: Visit; names: VisitNames }): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "visitDetail" });
  const atClose = deliveriesAtClose(visit);
  const corrected = visit.flags.includes("corrected");
  const receipt = atClose.length > 0 && (
    <ReceiptCard
      physicianName={names.physician?.name ?? t("unknownPhysician")}
      day={visit.localDate}
      deliveries={atClose}
      receipt={visit.receipt}
    />
  );
  if (receipt && !corrected) return <Section title={t("samples")}>{receipt}</Section>;
  return (
    <>
      <Section title={t(corrected ? "samplesNow" : "samples")}>
        <Card divided testID="samples">
          {visit.deliveries.map(({ id, stockLotId, qty }) => (
            <DeliveryLine key={id} lot={names.lots[stockLotId]} qty={qty} />
          ))}
          {visit.deliveries.length === 0 && <Text muted>{t("noSamples")}</Text>}
        </Card>
      </Section>
      {receipt && <Section title={t(visit.receipt ? "signedReceipt" : "originalReceipt")}>{receipt}</Section>}
    </>
  );
}

/** Everything that was recorded about a visit, and each correction since. */
export function VisitRecord({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "visitDetail" });
  const isMine = useMe().id === visit.repId;
  const listed = (names: (string | null)[]): string => names.map((name) => name ?? t("withdrawn")).join("\n");
  return (
    <QueryView query={useVisitNames(visit)}>
      {(names) => (
        <>
          <VisitHeading visit={visit} names={names} />
          {!isClosed(visit) && <Notice message={t("stillOpen")} />}
          {isClosed(visit) && isMine && <RecordState recordId={visit.id} />}
          <VisitFlags flags={visit.flags} />
          <Passages
            title={t("notes")}
            texts={[
              [t("missReason"), visit.missReason],
              [t("fields.note"), visit.note],
              [t("fields.nextStep"), visit.nextStep],
            ]}
          />
          <Passages
            title={t("presented")}
            texts={[
              [t("products"), listed(names.products)],
              [t("promotions"), listed(names.promotions)],
            ]}
          />
          {visit.status === "completed" && <Samples visit={visit} names={names} />}
          {visit.corrections.length > 0 && (
            <Section title={t("corrections")}>
              {visit.corrections.map((correction) => (
                <CorrectionCard key={correction.id} correction={correction} lots={names.lots} />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}
