import type { Physician } from "@fieldvisit/shared";
import UserCheck from "lucide-react-native/icons/user-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ApprovalCard } from "@/components/approvals/ApprovalCard";
import { MergeSheet } from "@/components/approvals/MergeSheet";
import { RejectSheet } from "@/components/approvals/RejectSheet";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { RefusedBanner } from "@/components/sync/RefusedBanner";
import { EmptyState, List, QueryView, Screen } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { usePhysicianPages, useReview } from "@/hooks/physicians";
import { useUsers } from "@/hooks/users";

const DOUBLE_TAP_MS = 500;

export function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation();
  const users = useUsers();
  const { query, more } = usePhysicianPages({ statuses: ["pending"] });
  const review = useReview();
  const approve = useCommand(async (physician: Physician) => {
    await review(physician, { decision: "approve" });
    // The next card slides under the finger, and a double tap must not approve it too.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  });
  const [deciding, setDeciding] = useState<{ reject?: Physician; merge?: Physician }>({});
  const close = (): void => setDeciding({});
  return (
    <Screen scroll={false} title={t("sections.Approvals")} actions={<ConnectionBadge />}>
      <RefusedBanner entity="physicianReview" />
      <QueryView
        inset
        query={query}
        empty={
          <EmptyState
            icon={UserCheck}
            tone="success"
            title={t("physicians.approvals.none")}
            message={t("physicians.approvals.noneHint")}
          />
        }
      >
        {(physicians) => (
          <List
            data={physicians}
            keyExtractor={({ id }) => id}
            onEndReached={more}
            renderItem={({ item }) => (
              <ApprovalCard
                physician={item}
                addedBy={users.get(item.createdBy)?.name}
                busy={approve.busy}
                onApprove={() => approve.run(item)}
                onReject={() => setDeciding({ reject: item })}
                onMerge={() => setDeciding({ merge: item })}
              />
            )}
          />
        )}
      </QueryView>
      {deciding.reject && <RejectSheet physician={deciding.reject} onClose={close} />}
      {deciding.merge && <MergeSheet duplicate={deciding.merge} onClose={close} />}
    </Screen>
  );
}
