import type { PromotionWithProducts } from "@fieldvisit/device";
import Images from "lucide-react-native/icons/images";
import Info from "lucide-react-native/icons/info";
import X from "lucide-react-native/icons/x";
import { type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton, Inline, Pill, ScreenArrived, Text } from "@/components/ui";
import { useMaterialCopy } from "@/hooks/materials";
import { layout, makeStyles, space } from "@/theme";
import { useMaterialPill } from "./materialPill";
import { PageViewer } from "./PageViewer";
import { TitlePage } from "./TitlePage";

interface PresentationProps {
  promotion: PromotionWithProducts;
  onClose: () => void;
}

/** Fills the window, however wide: the material if it is here, and otherwise the title page. */
export function Presentation({ promotion, onClose }: PresentationProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useMaterialCopy(promotion.materialUrl);
  const pill = useMaterialPill(promotion.materialUrl);
  const [askedForTitle, setAskedForTitle] = useState(false);
  const arrived = use(ScreenArrived);
  const hasPages = !!copy?.files.length;
  const showsPages = hasPages && !askedForTitle;
  return (
    <SafeAreaView role="main" style={styles.stage}>
      <View style={styles.bar}>
        <IconButton icon={X} label={t("common.close")} onPress={onClose} />
        <Inline spread style={styles.heading}>
          {showsPages && (
            <Text variant="subtitle" role="heading" aria-level={1} numberOfLines={1}>
              {promotion.title}
            </Text>
          )}
          {showsPages && copy.status !== "ready" && pill && <Pill {...pill} />}
        </Inline>
        {hasPages && arrived && (
          <IconButton
            icon={showsPages ? Info : Images}
            label={t(showsPages ? "promotions.about" : "promotions.showPages")}
            onPress={() => setAskedForTitle(showsPages)}
          />
        )}
      </View>
      {showsPages ? (
        arrived && <PageViewer title={promotion.title} copy={copy} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.column}>
          {arrived && copy !== undefined && <TitlePage promotion={promotion} copy={copy} />}
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.ground },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  heading: { flex: 1 },
  column: {
    flexGrow: 1,
    width: "100%",
    maxWidth: layout.column + 2 * space.lg,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingBottom: 2 * space.xxxl,
  },
}));
