export const defaultServerUrl: string = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "") ?? "";
export const canChooseServer: boolean = true;
