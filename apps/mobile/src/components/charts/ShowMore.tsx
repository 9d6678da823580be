import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";

interface ShowMoreProps<Item> {
  items: Item[];
  /** How many show at first. Each press adds five times as many. */
  first?: number;
  children: (item: Item) => ReactNode;
}

/** The first few of a list inside a scrolling page, so that a company of a thousand draws as fast as a team. */
export function ShowMore<Item>({ items, first = 8, children }: ShowMoreProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  const count = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {count > 0 && (
        <Button variant="plain" label={t("reports.showMore", { count })} onPress={() => setShown(shown + 5 * first)} />
      )}
    </>
  );
}
