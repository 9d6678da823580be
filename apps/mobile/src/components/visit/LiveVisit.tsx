import { visitBrief, visitShelf } from "@fieldvisit/device";
import { type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { QueryView, Screen, Section } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { useDraft } from "@/hooks/openVisit";
import { EndVisit } from "./EndVisit";
import { OtherEndings } from "./OtherEndings";
import { OutcomeChoice } from "./OutcomeChoice";
import { ProductsSection } from "./ProductsSection";
import { PromotionsSection } from "./PromotionsSection";
import { SignatureRow } from "./SignatureRow";
import { VisitHero } from "./VisitHero";
import { VisitNotes } from "./VisitNotes";

function Closing(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t("visit.outcome")}>
        <OutcomeChoice />
      </Section>
      <VisitNotes />
      <OtherEndings />
    </>
  );
}

/** The open visit. Each part follows its own piece of the draft, so a tap renders only what it changed. */
export function LiveVisit(): ReactNode {
  const { t } = useTranslation();
  const day = useDraft((draft) => draft.localDate);
  const physicianId = useDraft((draft) => draft.physicianId);
  const brief = useDeviceQuery(visitBrief, physicianId, day).data;
  const { data: loadedShelf, error, refetch } = useDeviceQuery(visitShelf, day);
  // What lies below the fold mounts after the first paint.
  const settled = useDeferredValue(true, false);
  const lastMeeting = brief?.lastMeeting;
  return (
    <Screen
      title={t("visit.title")}
      actions={<ConnectionBadge />}
      footer={loadedShelf && <EndVisit shelf={loadedShelf} />}
    >
      <QueryView query={{ error, refetch, data: brief === undefined ? undefined : loadedShelf }}>
        {(shelf) => (
          <>
            <VisitHero physician={brief?.physician} plan={lastMeeting?.nextStep} />
            <ProductsSection shelf={shelf} lastPresented={lastMeeting?.productIdsPresented} />
            <SignatureRow shelf={shelf} />
            {settled && <PromotionsSection running={shelf.promotions} unseen={brief?.newPromotions ?? []} />}
            {settled && <Closing />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
