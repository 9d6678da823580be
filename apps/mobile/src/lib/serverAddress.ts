import Constants from "expo-constants";

/** In development the app is served by a computer, which likely runs the demo too. */
const besideDevServer = Constants.expoConfig?.hostUri?.replace(/^(.+):\d+$/, "http://$1:4000");

export const defaultServerUrl: string = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "") ?? besideDevServer ?? "";
export const canChooseServer: boolean = true;
