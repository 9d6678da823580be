import { unitsByProduct, visitsToPhysician } from "@fieldvisit/device";
import { HISTORY_DAYS, type Visit, visitListReply } from "@fieldvisit/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentPill } from "@/components/sync/recordState";
import { Button, Card, KeyValue, QueryView, Section, Text } from "@/components/ui";
import { VisitRow } from "@/components/visit/VisitRow";
import { useDeviceQuery, useDeviceSearch, useMe } from "@/hooks/device";
import { useServerQuery } from "@/hooks/server";
import { useUsers } from "@/hooks/users";
import { formatNumber } from "@/i18n";

const PAGE = 10;

/** The samples that a physician has received, and the visits that brought them. */
export function PhysicianHistory({ physicianId }: { physicianId: string }): ReactNode {
  // An administrator's device holds no visits.
  const Source = useMe().role === "admin" ? FromServer : FromDevice;
  return <Source key={physicianId} physicianId={physicianId} />;
}

function FromDevice({ physicianId }: { physicianId: string }): ReactNode {
  const { t } = useTranslation();
  const span = t("physicians.history.days", { count: HISTORY_DAYS[useMe().role] });
  const query = useDeviceQuery(visitsToPhysician, physicianId);
  return <QueryView query={query}>{(visits) => <History visits={visits} span={span} />}</QueryView>;
}

function FromServer({ physicianId }: { physicianId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery("/visits", visitListReply, { physicianId });
  return (
    <QueryView query={query}>
      {({ visits, next }) => (
        <History visits={visits} span={next ? t("physicians.history.latest", { count: visits.length }) : undefined} />
      )}
    </QueryView>
  );
}

function History({ visits, span }: { visits: Visit[]; span: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const users = useUsers();
  const unsentPill = useUnsentPill();
  const [shown, setShown] = useState(PAGE);
  const samples = useDeviceSearch(
    unitsByProduct,
    visits.flatMap((visit) => visit.deliveries),
  );
  const nothing = (message: string): ReactNode => (
    <Card>
      <Text muted>{message}</Text>
    </Card>
  );
  return (
    <>
      <Section title={t("physicians.history.samples")} note={span}>
        <QueryView query={samples} empty={nothing(t("physicians.history.noSamples"))}>
          {(lines) => (
            <Card divided>
              {lines.map(({ productId, name, units }) => (
                <KeyValue
                  key={productId ?? ""}
                  label={name ?? t("physicians.history.otherProducts")}
                  value={formatNumber(units)}
                />
              ))}
            </Card>
          )}
        </QueryView>
      </Section>
      <Section title={t("physicians.history.visits")} note={span}>
        {visits.length === 0 && nothing(t("physicians.history.noVisits"))}
        {visits.slice(0, shown).map((visit) => (
          <VisitRow
            key={visit.id}
            visit={visit}
            repName={visit.repId === me.id ? undefined : users.get(visit.repId)?.name}
            unsent={unsentPill(visit.id)}
          />
        ))}
        {visits.length > shown && (
          <Button variant="soft" label={t("physicians.history.more")} onPress={() => setShown(shown + PAGE)} />
        )}
      </Section>
    </>
  );
}
