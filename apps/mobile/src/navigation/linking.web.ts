import type { LinkingOptions } from "@react-navigation/native";
import { useSession } from "@/stores/session";
import { PUSHED_SCREENS } from "./pushedScreens";
import type { RootParams } from "./routes";
import { SECTIONS } from "./sections";

const pathsUnder = (folder: string, names: string[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, `${folder}/${name.replace(/\B[A-Z]/g, "-$&").toLowerCase()}`]));

// Whoever signs in next starts at home, not on the last user's screen.
useSession.subscribe(({ phase }) => {
  if (phase === "signedOut") history.replaceState(null, "", "/");
});

/** Gives each screen an address, so that the browser's Back and Reload work. All are under /app, clear of the API's. */
export const linking: LinkingOptions<RootParams> | undefined = {
  prefixes: [],
  config: {
    initialRouteName: "Home",
    screens: {
      ...pathsUnder("app/more", Object.keys(SECTIONS)),
      ...pathsUnder("app", Object.keys(PUSHED_SCREENS)),
      Home: { screens: pathsUnder("app", [...Object.keys(SECTIONS), "More"]) },
    },
  },
};
