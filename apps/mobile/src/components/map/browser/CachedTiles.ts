import { type DoneCallback, TileLayer } from "leaflet";

/** Tiles live in the browser's HTTP cache. An image refuses an expired one when the network fails, so this asks for it. */
export class CachedTiles extends TileLayer {
  protected override _tileOnError(done: DoneCallback, tile: HTMLImageElement, error: Error): void {
    const giveUp = (): void => super._tileOnError(done, tile, error);
    if (tile.src.startsWith("blob:")) return giveUp();
    fetch(tile.src, { cache: "force-cache" })
      .then(async (response) => {
        const address = URL.createObjectURL(await response.blob());
        for (const end of ["load", "error"]) tile.addEventListener(end, () => URL.revokeObjectURL(address));
        tile.src = address;
      })
      .catch(giveUp);
  }
}
