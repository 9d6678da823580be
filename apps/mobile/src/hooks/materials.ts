import type { MaterialCopy } from "@fieldvisit/device";
import { useEffect, useState } from "react";
import { Image } from "react-native";
import { useStore } from "zustand";
import { materialFiles } from "@/lib/materialFiles";
import { materialsOf } from "@/stores/materials";
import { useDevice } from "./device";

/** Downloads material from now until sign-out. */
export function useMaterialDownloads(wanted = true): void {
  const device = useDevice();
  useEffect(() => {
    if (wanted) materialsOf(device).start();
  }, [device, wanted]);
}

/** Undefined while the files are being looked at, and null for what is not kept: a link, or an ended promotion's. */
export function useMaterialCopy(materialUrl: string | null): MaterialCopy | null | undefined {
  const { copies } = materialsOf(useDevice());
  return useStore(copies, (all) => (all ? (all[materialUrl ?? ""] ?? null) : undefined));
}

export interface PageImage {
  uri: string;
  aspectRatio: number;
}

/** Opens a stored page for as long as the component that shows it is mounted. */
export function usePageImage(file: string): { image?: PageImage; failed?: boolean } {
  const { userId } = useDevice();
  const [state, setState] = useState<{ image?: PageImage; failed?: boolean }>({});
  useEffect(() => {
    const fail = (): void => setState({ failed: true });
    const opened = materialFiles(userId).open(file);
    opened.then(({ uri }) => {
      Image.getSize(uri, (width, height) => setState({ image: { uri, aspectRatio: width / height } }), fail);
    }, fail);
    return () =>
      void opened.then(
        ({ release }) => release(),
        () => undefined,
      );
  }, [userId, file]);
  return state;
}
