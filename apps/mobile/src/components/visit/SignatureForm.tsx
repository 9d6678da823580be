import { receiptSchema } from "@fieldvisit/shared";
import { type ReactNode, useDeferredValue, useState } from "react";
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
  // The main action answers the tap, and the page follows it.
  const signed = useDeferredValue(receipt);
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
    visit.edit((draft) => ({ ...draft, receipt: data }));
  };
  const leave = (): void => navigation.popTo("Visit", undefined, { merge: true });
  const signAgain = (): void => {
    setPath("");
    visit.edit((draft) => ({ ...draft, receipt: null }));
  };
  const action = receipt
    ? { label: t("common.done"), onPress: leave }
    : { label: t("visit.signature.confirm"), onPress: confirm };

  return (
    <Screen title={t("visit.signature.title")} onBack={receipt ? null : leave} footer={<Button large {...action} />}>
      {signed && <Notice tone="success" title={t("visit.signature.thanks")} message={t("visit.signature.handBack")} />}
      <ReceiptCard {...{ physicianName, deliveries }} receipt={signed} day={localDate} />
      {signed ? (
        <Button variant="plain" label={t("visit.signature.again")} onPress={signAgain} />
      ) : (
        <>
          <TextField
            label={t("visit.signature.name")}
            value={signerName}
            onChange={setSignerName}
            error={errorOf("signerName")}
          />
          <Section
            title={t("visit.signature.heading")}
            action={{ label: t("common.clear"), onPress: () => setPath("") }}
          >
            {!!errorOf("path") && (
              <Text role="alert" variant="label" tone="danger">
                {errorOf("path")}
              </Text>
            )}
            <SignaturePad path={path} onChange={setPath} />
          </Section>
        </>
      )}
    </Screen>
  );
}
