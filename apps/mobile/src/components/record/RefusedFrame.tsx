import type { PendingOp } from "@fieldvisit/device";
import type { Entity } from "@fieldvisit/shared";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { translateSentence } from "@/i18n";
import { SaveFrame } from "@/components/forms/SaveFrame";

export type RefusedOp<E extends Entity> = Extract<PendingOp, { op: "upsert"; entity: E }>;

type RefusedFrameProps = Pick<ComponentProps<typeof SaveFrame>, "dirty" | "onSave" | "children"> & {
  op: PendingOp;
};

/** The screen around the fields of a refused record, headed by the server's reason. */
export function RefusedFrame({ op, children, ...form }: RefusedFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SaveFrame
      {...form}
      title={t("correction.refused.title")}
      subtitle={t(`sync.entities.${op.entity}`)}
      saveLabel={t("correction.refused.send")}
      savedMessage={t("correction.refused.queued")}
    >
      <Notice tone="danger" title={t("sync.failedTitle")} message={translateSentence(op.error ?? "")} />
      {children}
    </SaveFrame>
  );
}
