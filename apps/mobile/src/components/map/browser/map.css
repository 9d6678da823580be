.map-ground.leaflet-container {
  position: absolute;
  inset: 0;
  background: transparent;
}
.map-placed > div {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -50%);
}
.map-ground .leaflet-control-scale-line {
  border-color: var(--map-ink);
  background: var(--map-paper);
  color: var(--map-ink);
  font-family: Outfit_500Medium, sans-serif;
  text-shadow: none;
}
.map-ground .leaflet-control-scale {
  margin: 0 0 12px 12px;
}
@media (prefers-color-scheme: dark) {
  .map-ground .leaflet-tile-pane {
    filter: invert(1) hue-rotate(180deg) brightness(0.9);
  }
}
