import { storedVisit } from "@fieldvisit/device";
import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CorrectionForm } from "@/components/record/CorrectionForm";
import { RecordLoader } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

export function VisitCorrectionScreen({ route }: ScreenProps<"VisitCorrection">): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      query={useDeviceQuery(storedVisit, route.params.visitId)}
      title={t("correction.title")}
      missing={{ icon: PencilLine, title: t("correction.notOnDevice") }}
    >
      {(visit) => <CorrectionForm visit={visit} />}
    </RecordLoader>
  );
}
