import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";

const FIRST = 8;
const STEP = 40;

/** The first few of a list inside a scrolling page, so that a company of a thousand draws as fast as a team. */
export function ShowMore<Item>({ items, children }: { items: Item[]; children: (item: Item) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST);
  const count = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {count > 0 && (
        <Button variant="plain" label={t("reports.showMore", { count })} onPress={() => setShown(shown + STEP)} />
      )}
    </>
  );
}
