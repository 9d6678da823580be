import type { MaterialCopy, PromotionWithProducts } from "@fieldvisit/device";
import { isOwnMaterial } from "@fieldvisit/shared";
import ExternalLink from "lucide-react-native/icons/external-link";
import PillIcon from "lucide-react-native/icons/pill";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import { Button, Card, Hero, Notice, Row, Stack, Text, toastError } from "@/components/ui";
import { useIsOnline } from "@/hooks/sync";
import { formatPeriod } from "@/i18n";
import { typeScale } from "@/theme";

/** The system's browser opens it, so none of the app's headers go with it. */
function OutsideLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const online = useIsOnline();
  return (
    <>
      <Button
        large
        icon={ExternalLink}
        label={t("promotions.openLink", { host: new URL(url).hostname })}
        onPress={() => void Linking.openURL(url).catch(toastError)}
      />
      {!online && <Notice tone="warning" message={t("promotions.linkOffline")} />}
    </>
  );
}

interface TitlePageProps {
  promotion: PromotionWithProducts;
  copy: MaterialCopy | null;
}

/** A promotion in its own words, fit to be shown to a physician. */
export function TitlePage({ promotion, copy }: TitlePageProps): ReactNode {
  const { t } = useTranslation();
  const { title, description, products, materialUrl, startDate, endDate } = promotion;
  return (
    <Stack gap="lg" style={styles.page}>
      <Hero overline={t("promotions.overline")} title={title} subtitle={formatPeriod(startDate, endDate)}>
        {!!description.trim() && <Text style={styles.description}>{description}</Text>}
        {products.length > 0 && (
          <Card divided>
            {products.map(({ id, name, presentation }) => (
              <Row key={id} bare icon={PillIcon} title={name} detail={presentation} />
            ))}
          </Card>
        )}
      </Hero>
      {!!materialUrl && !isOwnMaterial(materialUrl) && <OutsideLink url={materialUrl} />}
      {copy && copy.status !== "ready" && (
        <Notice
          tone={copy.status === "downloading" ? "primary" : "warning"}
          title={t(`promotions.material.${copy.status}`)}
          message={t(`promotions.waiting.${copy.status}`)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center" },
  // Read from across a desk.
  description: { fontSize: typeScale.title.fontSize, lineHeight: typeScale.heading.lineHeight },
});
