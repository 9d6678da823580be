import { configReply } from "@fieldvisit/shared";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type Action, Button, Notice, Text } from "@/components/ui";
import { useRemembered } from "@/hooks/remembered";
import { useServerQuery } from "@/hooks/server";
import { useIsOnline } from "@/hooks/sync";
import { layout, makeStyles, radius, space, useIsWide } from "@/theme";
import { canDrawMap, MapCanvas } from "./MapCanvas";
import type { CanvasProps } from "./pins";

interface PinMapProps extends Omit<CanvasProps, "tileUrl" | "online" | "onBlank"> {
  /** A button in the map's corner. */
  action?: Action;
  /** The same things as a list that scrolls itself. It takes the map's room when there is no map. */
  children: ReactNode;
}

/** A map over its list, or beside it in a wide window. It fills a `<Screen scroll={false} spacious>`. */
export function PinMap({ action, children, ...canvas }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const online = useIsOnline();
  // As last heard: null if the server has never answered, and undefined while that is being read.
  const config = useRemembered("config", useServerQuery("/config", configReply).data);
  const tileUrl = config?.mapTileUrl ?? null;
  const [blank, setBlank] = useState(false);
  const onBlank = useCallback(() => setBlank(true), []);
  if (online && blank) setBlank(false);

  const excuse = canDrawMap() ? blank && t("map.offline") : t("map.noKey");
  const hasPins = canvas.pins.length > 0;
  const drawn = hasPins && !excuse;
  const beside = drawn && wide;
  return (
    <View style={[styles.fill, beside && styles.sideBySide]}>
      {drawn && (
        <View testID="map" style={[styles.frame, beside ? styles.frameBeside : styles.frameAbove]}>
          {config !== undefined && <MapCanvas {...canvas} {...{ tileUrl, online, onBlank }} />}
          {action && <Button {...action} style={styles.action} />}
          {!!tileUrl && !!config?.mapTileAttribution && (
            <Text variant="micro" muted style={styles.credit}>
              {config.mapTileAttribution}
            </Text>
          )}
        </View>
      )}
      {hasPins && !!excuse && (
        <View style={styles.excuse}>
          <Notice tone="neutral" icon={MapPinOff} message={excuse} />
        </View>
      )}
      <View style={beside ? styles.listBeside : styles.fill}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  frame: {
    overflow: "hidden",
    marginLeft: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.well,
  },
  action: { position: "absolute", top: space.sm, left: space.sm },
  credit: {
    position: "absolute",
    right: 0,
    bottom: 0,
    maxWidth: "70%",
    paddingVertical: 2,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    borderTopLeftRadius: radius.tile,
    backgroundColor: colors.card,
  },
  frameAbove: { height: "40%", marginRight: space.lg, marginBottom: space.sm },
  frameBeside: { flex: 3, marginTop: space.xs, marginBottom: space.xxl },
  listBeside: { flex: 2, minWidth: layout.column / 2 },
  excuse: { paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
