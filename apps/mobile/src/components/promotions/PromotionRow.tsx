import type { Promotion } from "@fieldvisit/shared";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { Row } from "@/components/ui";
import { useAppNavigation } from "@/navigation/routes";
import { useMaterialPill } from "./materialPill";

interface PromotionRowProps {
  promotion: Pick<Promotion, "id" | "title" | "materialUrl">;
  detail: string;
}

/** A promotion with the state of its material. It opens full screen. */
export function PromotionRow({ promotion, detail }: PromotionRowProps): ReactNode {
  const navigation = useAppNavigation();
  const material = useMaterialPill(promotion.materialUrl);
  return (
    <Row
      icon={Megaphone}
      tone="accent"
      title={promotion.title}
      detail={detail}
      pill={material}
      onPress={() => navigation.navigate("Promotion", { promotionId: promotion.id })}
    />
  );
}
