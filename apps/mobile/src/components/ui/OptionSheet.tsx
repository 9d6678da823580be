import { matchesSearch } from "@fieldvisit/shared";
import { startTransition, useDeferredValue, useOptimistic, useState, type ReactNode } from "react";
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

interface OptionSheetProps<Choice extends Option> {
  title: string;
  options: readonly Choice[];
  chosen: readonly Choice["value"][];
  multiple?: boolean;
  /** The owner keeps the sheet open after a pick. */
  staysOpen?: boolean;
  footer?: ReactNode;
  /** Draws an option in place of the usual row. */
  renderOption?: (option: Choice, state: { checked: boolean; onPress: () => void }) => ReactNode;
  onPick: (value: Choice["value"]) => void;
  onClose: () => void;
}

const SHORT_LIST = 8;

type OptionRowProps<Choice extends Option> = { option: Choice; checked: boolean } & Pick<
  OptionSheetProps<Choice>,
  "multiple" | "staysOpen" | "renderOption" | "onPick"
>;

function OptionRow<Choice extends Option>(props: OptionRowProps<Choice>): ReactNode {
  const { option, multiple, staysOpen, renderOption, onPick } = props;
  const { value, label, detail, icon, tone, disabled } = option;
  const [checked, mark] = useOptimistic(props.checked);
  const onPress = (): void => {
    if (staysOpen) return onPick(value);
    // The mark answers the tap. Closing the sheet costs far more, and follows it.
    startTransition(() => {
      mark(!multiple || !props.checked);
      onPick(value);
    });
  };
  if (renderOption) return renderOption(option, { checked, onPress });
  return (
    <Row
      {...{ detail, icon, tone, disabled, checked, onPress }}
      title={label}
      choice={multiple ? "checkbox" : "radio"}
    />
  );
}

/** A sheet of options, open for as long as it is rendered. A long list is recycled, and searched whatever the case or accents. */
export function OptionSheet<Choice extends Option>({
  options,
  chosen,
  multiple,
  staysOpen,
  renderOption,
  onPick,
  ...sheet
}: OptionSheetProps<Choice>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const sought = useDeferredValue(search);
  const matches = sought
    ? options.filter(({ label, detail = "" }) => matchesSearch(`${label} ${detail}`, sought))
    : options;
  const group = { role: multiple ? "group" : "radiogroup", "aria-label": sheet.title } as const;

  const row = (option: Choice): ReactNode => (
    <OptionRow {...{ option, multiple, staysOpen, renderOption, onPick }} checked={chosen.includes(option.value)} />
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
