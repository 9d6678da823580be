export const defaultServerUrl: string = location.origin;
export const canChooseServer: boolean = false;
