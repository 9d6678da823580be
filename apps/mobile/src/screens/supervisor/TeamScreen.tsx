import { STALE_POSITION_MS } from "@fieldvisit/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { NoMatches } from "@/components/admin/NoMatches";
import { PinMap } from "@/components/map/PinMap";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { memberPin, MemberRow } from "@/components/team/MemberRow";
import { NoReps } from "@/components/team/NoReps";
import { useRepSearch } from "@/components/team/RepSearch";
import { List, Notice, QueryView, Screen } from "@/components/ui";
import { useTeamPositions } from "@/hooks/teamPositions";
import { describeError } from "@/i18n";

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { team, members, positions, now } = useTeamPositions();
  const [focus, setFocus] = useState<string>();
  const search = useRepSearch(members.length);
  const found = members.filter(({ rep }) => search.matches(rep));
  const summary = t("map.team.summary", {
    recent: members.filter((member) => member.recent).length,
    count: members.length,
    minutes: STALE_POSITION_MS / 60_000,
  });
  const failure = positions.error && (
    <Notice
      tone="warning"
      title={t("map.team.failed")}
      message={describeError(positions.error)}
      action={{ label: t("common.retry"), onPress: () => void positions.refetch() }}
    />
  );
  const showAll = focus ? { label: t("map.team.showAll"), onPress: () => setFocus(undefined) } : undefined;

  return (
    <Screen
      spacious
      scroll={false}
      title={t("sections.Team")}
      subtitle={positions.data && members.length > 0 ? summary : undefined}
      actions={<ConnectionBadge />}
      toolbar={search.field}
    >
      <QueryView inset query={team} empty={<NoReps />}>
        {() => (
          <PinMap
            label={t("map.team.label")}
            focus={focus}
            action={showAll}
            pins={found.flatMap((member) =>
              memberPin(member, now, member.rep.id === focus, () => setFocus(member.rep.id)),
            )}
          >
            <List
              data={found}
              ListEmptyComponent={NoMatches}
              keyExtractor={({ rep }) => rep.id}
              ListHeaderComponent={failure}
              renderItem={({ item }) => (
                <MemberRow
                  member={item}
                  now={now}
                  focused={item.rep.id === focus}
                  onPress={() => setFocus(item.rep.id)}
                />
              )}
            />
          </PinMap>
        )}
      </QueryView>
    </Screen>
  );
}
