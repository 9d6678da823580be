import "leaflet/dist/leaflet.css";
import "./map.css";
import type { Point } from "@fieldvisit/shared";
import { control, latLngBounds, type Map as LeafletView, map as createMap, polyline } from "leaflet";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type CSSProperties, type ReactNode, type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, Stack, Touchable } from "@/components/ui";
import { space, useTheme } from "@/theme";
import { pinsToDraw, type Viewport } from "../clusters";
import { PinFace, PositionDot } from "../PinFace";
import { type CanvasProps, framing } from "../pins";
import { CachedTiles } from "./CachedTiles";
import { Placed } from "./Placed";

const CLOSEST_FRAME_ZOOM = 16;
const ON_TOP = 1000;

function useLeaflet(): { ground: RefObject<HTMLDivElement | null>; map: LeafletView | null } {
  const ground = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletView | null>(null);
  useEffect(() => {
    if (!ground.current) return;
    // Leaflet throws if a map is removed while a zoom is animated.
    const created = createMap(ground.current, {
      zoomControl: false,
      attributionControl: false,
      zoomAnimation: false,
      trackResize: false,
      zoomSnap: 0.25,
      maxZoom: 18,
    });
    control.scale({ imperial: false }).addTo(created);
    setMap(created);
    return () => void created.remove();
  }, []);
  return { ground, map };
}

function show(map: LeafletView, points: Point[]): void {
  map.fitBounds(latLngBounds(points), {
    paddingTopLeft: [32, 32],
    paddingBottomRight: [76, 56],
    maxZoom: CLOSEST_FRAME_ZOOM,
    animate: false,
  });
}

/** Null until the map has been framed. */
function useViewport(map: LeafletView | null): Viewport | null {
  const [view, setView] = useState<Viewport | null>(null);
  useEffect(() => {
    if (!map) return;
    const follow = (): void => {
      const bounds = map.getBounds();
      setView([bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()]);
    };
    map.on("moveend", follow);
    return () => void map.off("moveend", follow);
  }, [map]);
  return view;
}

/** Frames the pins when they or the map's size change. A covered screen has no size, and comes back as it was left. */
function useFraming(map: LeafletView | null, props: CanvasProps): void {
  const { points, key } = framing(props);
  const frame = useEffectEvent(() => map && show(map, points));
  useEffect(() => {
    if (!map) return;
    let framedAt = "";
    const observer = new ResizeObserver(() => {
      const { clientWidth, clientHeight } = map.getContainer();
      const size = `${clientWidth} ${clientHeight}`;
      if (clientHeight === 0 || size === framedAt) return;
      framedAt = size;
      map.invalidateSize();
      frame();
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, key]);
}

function useTiles(map: LeafletView | null, { tileUrl, online, onBlank }: CanvasProps): void {
  const everDrawn = useRef(false);
  useEffect(() => {
    if (!map || !tileUrl) return;
    // A new layer for each change of connection, which fills the gaps left while offline.
    const layer = new CachedTiles(tileUrl)
      .on("tileload", () => (everDrawn.current = true))
      .on("load", () => !online && !everDrawn.current && onBlank())
      .addTo(map);
    return () => void layer.off("load").remove();
  }, [map, tileUrl, online, onBlank]);
}

export function LeafletMap(props: CanvasProps): ReactNode {
  const { label, pins, joined, position } = props;
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { ground, map } = useLeaflet();
  const view = useViewport(map);
  useFraming(map, props);
  useTiles(map, props);

  const color = tones.primary.ink;
  useEffect(() => {
    if (!map || !joined) return;
    const path = pins.map((pin) => pin.point);
    const line = polyline(path, { color, weight: 2, dashArray: "2 6", interactive: false }).addTo(map);
    return () => void line.remove();
  }, [map, joined, pins, color]);

  const inks = { "--map-ink": colors.muted, "--map-paper": colors.card, zIndex: 0 } as CSSProperties;
  return (
    <>
      <div ref={ground} role="region" aria-label={label} className="map-ground" style={inks} />
      {map && position && (
        <Placed map={map} point={position} tooltip={t("map.you")} lift={-ON_TOP}>
          <div role="img" aria-label={t("map.you")}>
            <PositionDot />
          </div>
        </Placed>
      )}
      {map &&
        view &&
        pinsToDraw(props, view, (points) => show(map, points)).map((pin) => (
          <Placed key={pin.id} map={map} point={pin.point} tooltip={pin.label} lift={pin.raised ? ON_TOP : 0}>
            <Touchable label={pin.label} onPress={pin.onPress}>
              <PinFace {...pin} />
            </Touchable>
          </Placed>
        ))}
      <Stack gap="xs" style={styles.zoom}>
        <IconButton icon={Plus} label={t("map.zoomIn")} onPress={() => map?.zoomIn()} />
        <IconButton icon={Minus} label={t("map.zoomOut")} onPress={() => map?.zoomOut()} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ zoom: { position: "absolute", top: space.sm, right: space.sm } });
