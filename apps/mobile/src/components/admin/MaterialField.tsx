import { jsonAs } from "@fieldvisit/device";
import { isOwnMaterial, MATERIAL_TYPES, materialReply, materialUploadReply } from "@fieldvisit/shared";
import FileImage from "lucide-react-native/icons/file-image";
import Upload from "lucide-react-native/icons/upload";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton, Notice, Row, TextField } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import { useServerQuery } from "@/hooks/server";
import { pickFile } from "@/lib/pickFile";

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

interface MaterialFieldProps {
  url: string;
  error: string | undefined;
  onChange: (url: string) => void;
  onBusy: (busy: boolean) => void;
}

/** A file that the server turns into pages, or an outside link. */
export function MaterialField({ url, error, onChange, onBusy }: MaterialFieldProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const isFile = isOwnMaterial(url);
  const count = useServerQuery(url, materialReply, {}, { enabled: isFile }).data?.pages.length;
  const upload = useCommand(
    async () => {
      const file = await pickFile(MATERIAL_TYPES);
      if (!file) return;
      onBusy(true);
      const options = {
        body: file.bytes,
        headers: { "Content-Type": "application/octet-stream" },
        timeoutMs: UPLOAD_TIMEOUT_MS,
      };
      const reply = await api.request("/materials", jsonAs(materialUploadReply), options).finally(() => onBusy(false));
      onChange(reply.materialUrl);
    },
    { toastErrors: false },
  );
  return (
    <>
      {isFile && (
        <Row
          bare
          icon={FileImage}
          title={t("admin.material.uploaded")}
          detail={count === undefined ? undefined : t("admin.material.pages", { count })}
          action={<IconButton icon={X} label={t("admin.material.remove")} onPress={() => onChange("")} />}
        />
      )}
      <Button
        variant="soft"
        icon={Upload}
        label={t(isFile ? "admin.material.replace" : "admin.material.upload")}
        busy={upload.busy}
        onPress={upload.run}
      />
      {!!upload.error && <Notice tone="danger" message={upload.error} />}
      {!isFile && (
        <TextField
          label={t("admin.material.link")}
          hint={t("admin.material.linkHint")}
          keyboardType="url"
          autoCapitalize="none"
          value={url}
          {...{ error, onChange }}
        />
      )}
    </>
  );
}
