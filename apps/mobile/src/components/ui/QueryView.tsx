import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeError } from "@/i18n";
import { space } from "@/theme";
import { Notice } from "./Notice";
import { ErrorState, Skeleton } from "./States";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Shown for `null` or an empty array. */
  empty?: ReactNode;
  /** Gives the skeleton and the error margins, in a screen that does not scroll. */
  inset?: boolean;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Renders a query as a skeleton, an error with a retry, its empty state, or its data (under a warning if a refresh failed). */
export function QueryView<Data>({ query, empty, inset, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  const retry = (): void => void query.refetch();
  const margins = inset && styles.inset;
  if (data === undefined)
    return <View style={margins}>{error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton />}</View>;
  const showEmpty = data === null || (empty !== undefined && Array.isArray(data) && data.length === 0);
  return (
    <>
      {!!error && (
        <View style={margins}>
          <Notice
            tone="warning"
            title={t("kit.refreshFailed")}
            message={describeError(error)}
            action={{ label: t("common.retry"), onPress: retry }}
          />
        </View>
      )}
      {showEmpty ? empty : children(data)}
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
