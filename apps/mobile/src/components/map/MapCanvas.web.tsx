import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { QueryView } from "@/components/ui";
import type { CanvasProps } from "./pins";

export const canDrawMap = (): boolean => true;

/** Fetches Leaflet when a map is first shown. `React.lazy` would remember a failure offline until the next reload. */
export function MapCanvas(props: CanvasProps): ReactNode {
  const { online, tileUrl, onBlank } = props;
  const leaflet = useQuery({
    queryKey: ["leaflet"],
    queryFn: () => import("./browser/LeafletMap"),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const blank = !online && (!tileUrl || leaflet.isError);
  useEffect(() => {
    if (blank) onBlank();
  }, [blank, onBlank]);
  return <QueryView query={leaflet}>{({ LeafletMap }) => <LeafletMap {...props} />}</QueryView>;
}
