import { receiptSchema } from "@fieldvisit/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, Screen, Section, Text, TextField } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useDraft } from "@/hooks/openVisit";
import { translateSentence } from "@/i18n";
import { haptics } from "@/lib/haptics";
import { useAppNavigation } from "@/navigation/routes";
import { ReceiptCard } from "./ReceiptCard";
import { SignaturePad } from "./SignaturePad";

/** Turned toward the physician: the receipt and nothing else, before they sign and after. */
export function SignatureForm({ physicianName }: { physicianName: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { visit } = useDevice();
  const { localDate, deliveries, receipt } = useDraft((draft) => draft);
  const [signerName, setSignerName] = useState(receipt?.signerName ?? physicianName);
  const [path, setPath] = useState("");
  const [tried, setTried] = useState(false);

  const check = (): ReturnType<typeof receiptSchema.safeParse> =>
    receiptSchema.safeParse({ signerName, path, signedAt: new Date().toISOString() });
  const issues = tried ? check().error?.issues : undefined;
  const errorOf = (name: string): string | undefined => {
    const message = issues?.find((issue) => issue.path[0] === name)?.message;
    return message && translateSentence(message);
  };
  const confirm = (): void => {
    const { data } = check();
    setTried(!data);
    if (!data) return;
    haptics.success();
    setPath("");
    visit.edit((draft) => ({ ...draft, receipt: data }));
  };
  const leave = (): void => navigation.popTo("Visit", undefined, { merge: true });
  // The key keeps it mounted when the page around it changes.
  const card = <ReceiptCard key="receipt" {...{ physicianName, deliveries, receipt }} day={localDate} />;
  const title = t("visit.signature.title");

  if (receipt) {
    return (
      <Screen title={title} onBack={null} footer={<Button large label={t("common.done")} onPress={leave} />}>
        <Notice tone="success" title={t("visit.signature.thanks")} message={t("visit.signature.handBack")} />
        {card}
        <Button
          variant="plain"
          label={t("visit.signature.again")}
          onPress={() => visit.edit((draft) => ({ ...draft, receipt: null }))}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onBack={leave}
      footer={<Button large label={t("visit.signature.confirm")} onPress={confirm} />}
    >
      {card}
      <TextField
        label={t("visit.signature.name")}
        value={signerName}
        onChange={setSignerName}
        error={errorOf("signerName")}
      />
      <Section title={t("visit.signature.heading")} action={{ label: t("common.clear"), onPress: () => setPath("") }}>
        {!!errorOf("path") && (
          <Text role="alert" variant="label" tone="danger">
            {errorOf("path")}
          </Text>
        )}
        <SignaturePad path={path} onChange={setPath} />
      </Section>
    </Screen>
  );
}
