import type { LinkingOptions } from "@react-navigation/native";
import type { RootParams } from "./routes";

/** Phones take no links: nothing outside the app has a reason to open a record. */
export const linking: LinkingOptions<RootParams> | undefined = undefined;
