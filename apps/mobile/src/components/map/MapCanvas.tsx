import type { Point } from "@fieldvisit/shared";
import Constants from "expo-constants";
import { Directory, Paths } from "expo-file-system";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import MapView, { type LatLng, Marker, Polyline, type Region, UrlTile } from "react-native-maps";
import { useRemembered } from "@/hooks/remembered";
import { useTheme } from "@/theme";
import { pinsToDraw, type Viewport } from "./clusters";
import { PinFace, PositionDot } from "./PinFace";
import { type CanvasProps, framing, isNearAny } from "./pins";

/** Android's map crashes the app if it was built with no key. */
export const canDrawMap = (): boolean =>
  Platform.OS !== "android" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

const TILE_REFRESH_S = 7 * 24 * 3600;
const NARROWEST_DEGREES = 0.008;
const MARGIN = 1.5;
// Android anchors a marker by its foot unless told; iOS centres it.
const CENTRE = { x: 0.5, y: 0.5 };

const latLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function regionAround(points: readonly Point[]): Region {
  const span = (values: number[], widest: number): [number, number] => {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.min(widest, Math.max(NARROWEST_DEGREES, (most - least) * MARGIN))];
  };
  const [latitude, latitudeDelta] = span(
    points.map(({ lat }) => lat),
    170,
  );
  const [longitude, longitudeDelta] = span(
    points.map(({ lng }) => lng),
    350,
  );
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

const viewportOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Viewport => [
  longitude - longitudeDelta / 2,
  latitude - latitudeDelta / 2,
  longitude + longitudeDelta / 2,
  latitude + latitudeDelta / 2,
];

interface PinMarkersProps {
  canvas: CanvasProps;
  region: Region;
  onCloseIn: (places: Point[]) => void;
}

function PinMarkers({ canvas, region, onCloseIn }: PinMarkersProps): ReactNode {
  return pinsToDraw(canvas, viewportOf(region), onCloseIn).map((pin) => (
    <Marker
      // Android draws a marker's view into a bitmap, so a new look needs a new marker.
      key={[pin.id, pin.text, pin.tone, pin.caption].join()}
      coordinate={latLng(pin.point)}
      anchor={CENTRE}
      zIndex={pin.raised ? 2 : 1}
      accessibilityLabel={pin.label}
      onPress={pin.onPress}
    >
      <PinFace {...pin} />
    </Marker>
  ));
}

export function MapCanvas(props: CanvasProps): ReactNode {
  const { label, pins, joined, position, tileUrl, online, onBlank } = props;
  const { t } = useTranslation();
  const { name: scheme, tones } = useTheme();
  const map = useRef<MapView>(null);
  const { points, key } = framing(props);
  const [region, setRegion] = useState(() => regionAround(points));

  // The system does not say what it has cached, so the place last drawn with a connection stands for it.
  const drawnAt = useRemembered("mapDrawnAt", online ? pins[0]?.point : undefined);
  const blank = !online && drawnAt !== undefined && !(drawnAt && isNearAny(pins, drawnAt));
  useEffect(() => {
    if (blank) onBlank();
  }, [blank, onBlank]);

  const show = (places: Point[]): void => map.current?.animateToRegion(regionAround(places));
  const frame = useEffectEvent(() => show(points));
  useEffect(() => frame(), [key]);

  if (!online && (blank || drawnAt === undefined)) return null;
  return (
    <MapView
      // Android reads the colour scheme only when the map is created.
      key={scheme}
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={regionAround(points)}
      onRegionChangeComplete={setRegion}
      userInterfaceStyle={scheme === "dark" ? "dark" : "light"}
      mapType={tileUrl && Platform.OS === "android" ? "none" : "standard"}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      {!!tileUrl && (
        <UrlTile
          urlTemplate={tileUrl}
          tileCachePath={new Directory(Paths.cache, "map-tiles").uri}
          tileCacheMaxAge={TILE_REFRESH_S}
          offlineMode={!online}
          shouldReplaceMapContent
          zIndex={-1}
        />
      )}
      {joined && (
        <Polyline coordinates={pins.map((pin) => latLng(pin.point))} strokeColor={tones.primary.ink} strokeWidth={2} />
      )}
      {position && (
        <Marker coordinate={latLng(position)} anchor={CENTRE} accessibilityLabel={t("map.you")}>
          <PositionDot />
        </Marker>
      )}
      <PinMarkers canvas={props} region={region} onCloseIn={show} />
    </MapView>
  );
}
