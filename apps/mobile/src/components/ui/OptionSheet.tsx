import { fold, searchWords } from "@fieldvisit/shared";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { List } from "./List";
import type { Option } from "./option";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { SearchField } from "./TextField";

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  multiple?: boolean;
  footer?: ReactNode;
  onPick: (value: Value) => void;
  onClose: () => void;
}

const SHORT_LIST = 8;

function useMatches<Value extends string>(options: readonly Option<Value>[], search: string): readonly Option<Value>[] {
  const searching = search.trim() !== "";
  const texts = useMemo(
    () => (searching ? options.map(({ label, detail = "" }) => fold(`${label} ${detail}`)) : null),
    [options, searching],
  );
  return useMemo(() => {
    const words = searchWords(search);
    return texts ? options.filter((_, index) => words.every((word) => texts[index]?.includes(word))) : options;
  }, [options, texts, search]);
}

/** A sheet of options, open for as long as it is rendered. A long list is recycled, and searched whatever the case or accents. */
export function OptionSheet<Value extends string>({
  options,
  chosen,
  multiple,
  onPick,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const matches = useMatches(options, useDeferredValue(search));
  const group = { role: multiple ? "group" : "radiogroup", "aria-label": sheet.title } as const;

  const row = ({ value, label, ...option }: Option<Value>): ReactNode => (
    <Row
      {...option}
      title={label}
      choice={multiple ? "checkbox" : "radio"}
      checked={chosen.includes(value)}
      onPress={() => onPick(value)}
    />
  );
  const nothing = (
    <Text muted centered style={styles.nothing}>
      {t(options.length > 0 ? "kit.noMatches" : "kit.noOptions")}
    </Text>
  );

  if (options.length <= SHORT_LIST) {
    return (
      <Sheet open {...sheet}>
        <Stack gap="sm" {...group}>
          {options.length > 0 ? options.map((option) => <View key={option.value}>{row(option)}</View>) : nothing}
        </Stack>
      </Sheet>
    );
  }
  return (
    <Sheet
      open
      scroll={false}
      {...sheet}
      toolbar={<SearchField label={t("common.search")} value={search} onChange={setSearch} />}
    >
      <View {...group} style={styles.fill}>
        <List
          data={matches}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => <>{row(item)}</>}
          ListEmptyComponent={nothing}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, nothing: { padding: space.xxl } });
