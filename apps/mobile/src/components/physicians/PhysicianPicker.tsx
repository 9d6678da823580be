import type { Physician } from "@fieldvisit/shared";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, List, QueryView, SearchField, Sheet } from "@/components/ui";
import { usePhysicianPages } from "@/hooks/physicians";
import { PhysicianRow } from "./PhysicianRow";

interface PhysicianPickerProps {
  title: string;
  /** Approved and pending unless given. */
  statuses?: Physician["status"][];
  /** Those who fail it are shown, but cannot be picked. */
  canPick?: (physician: Physician) => boolean;
  /** Turns the rows into checkboxes, for picking several. */
  chosenIds?: readonly string[];
  /** Above the list while nothing is typed: suggestions. */
  header?: ReactElement;
  footer?: ReactNode;
  onPick: (physician: Physician) => void;
  onClose: () => void;
}

/** A sheet that searches the physicians on the device, open for as long as it is rendered. */
export function PhysicianPicker({
  statuses,
  canPick,
  chosenIds,
  header,
  onPick,
  ...sheet
}: PhysicianPickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { query, more } = usePhysicianPages({ text, statuses });
  const empty = text ? (
    <EmptyState icon={Stethoscope} title={t("physicians.noMatches")} message={t("physicians.noMatchesHint")} />
  ) : (
    <EmptyState icon={Stethoscope} title={t("physicians.none")} />
  );
  return (
    <Sheet
      open
      scroll={false}
      {...sheet}
      toolbar={<SearchField label={t("physicians.search")} value={text} onChange={setText} />}
    >
      <QueryView inset query={query} empty={empty}>
        {(physicians) => (
          <List
            data={physicians}
            keyExtractor={({ id }) => id}
            onEndReached={more}
            ListHeaderComponent={text ? undefined : header}
            renderItem={({ item }) => (
              <PhysicianRow
                physician={item}
                choice={chosenIds && "checkbox"}
                checked={chosenIds?.includes(item.id)}
                disabled={canPick?.(item) === false}
                onPress={() => onPick(item)}
              />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
