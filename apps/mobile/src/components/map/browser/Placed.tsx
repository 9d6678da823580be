import type { Point } from "@fieldvisit/shared";
import { divIcon, type Map as LeafletView, marker } from "leaflet";
import { type ReactNode, useEffect, useState } from "react";
import { createPortal } from "react-dom";

interface PlacedProps {
  map: LeafletView;
  point: Point;
  tooltip: string;
  /** Added to the stacking order, which otherwise runs from north to south. */
  lift?: number;
  children: ReactNode;
}

/** Centres React's own elements on a place. Leaflet is handed no text, which it would read as HTML. */
export function Placed({ map, point: { lat, lng }, tooltip, lift = 0, children }: PlacedProps): ReactNode {
  const [{ element, layer }] = useState(() => {
    const element = document.createElement("div");
    const icon = divIcon({ html: element, className: "map-placed", iconSize: [0, 0] });
    return { element, layer: marker([lat, lng], { icon, keyboard: false, riseOnHover: true }) };
  });
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
  useEffect(() => void layer.setLatLng([lat, lng]).setZIndexOffset(lift), [layer, lat, lng, lift]);
  return createPortal(<div title={tooltip}>{children}</div>, element);
}
