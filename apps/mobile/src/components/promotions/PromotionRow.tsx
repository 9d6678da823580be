import type { Promotion } from "@fieldvisit/shared";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { type PillProps, Row } from "@/components/ui";
import { useAppNavigation } from "@/navigation/routes";
import { useMaterialPill } from "./materialPill";

interface PromotionRowProps {
  promotion: Pick<Promotion, "id" | "title" | "materialUrl">;
  detail?: string;
  /** In place of the material's state. */
  pill?: PillProps;
  action?: ReactNode;
  bare?: boolean;
}

/** A promotion with the state of its material. It opens full screen, which from the Visit screen marks it as presented. */
export function PromotionRow({ promotion, pill, ...row }: PromotionRowProps): ReactNode {
  const navigation = useAppNavigation();
  const material = useMaterialPill(promotion.materialUrl);
  return (
    <Row
      {...row}
      icon={Megaphone}
      tone="accent"
      title={promotion.title}
      pill={pill ?? material}
      onPress={() => navigation.navigate("Promotion", { promotionId: promotion.id })}
    />
  );
}
