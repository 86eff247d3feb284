.map {
  /* Keeps Leaflet's high z-indexes from rising above bars and dialogs. */
  isolation: isolate;
  flex: none;
  box-sizing: border-box;
  border: 1px solid var(--map-line);
  border-radius: 4px;
  font-family: system-ui, sans-serif;
}

/* Without tiles, the ground is a quiet check, like a cotton weave. */
.map .leaflet-container {
  height: 100%;
  border-radius: 3px;
  font-family: inherit;
  background:
    linear-gradient(var(--map-line) 1px, transparent 1px) center / 40px 40px,
    linear-gradient(90deg, var(--map-line) 1px, transparent 1px) center / 40px 40px,
    var(--map-sunken);
}

.map .map-words {
  position: absolute;
  top: calc(100% + 2px);
  left: 50%;
  transform: translateX(-50%);
  max-width: 150px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  padding: 0 6px;
  border-radius: 2px;
}

.map .map-place {
  border-radius: 50%;
  background: var(--map-gold);
}
.map .map-place .map-words {
  padding: 0 3px;
  font-size: 0.8125rem;
  line-height: 1.3;
  color: var(--map-muted);
  background: var(--map-sunken);
}
.map .map-crowded {
  visibility: hidden;
}

.map .map-pin svg {
  display: block;
}
.map .map-pin .drop {
  fill: var(--map-primary);
  stroke: var(--map-surface);
  stroke-width: 1.5;
}
.map .map-pin-stylist .drop {
  fill: var(--map-gold);
}
.map .map-pin .glyph {
  fill: none;
  stroke: var(--map-surface);
  stroke-width: 1.5;
  stroke-linejoin: round;
}
.map .map-pin .map-words {
  border: 1px solid var(--map-line);
  font-size: 0.875rem;
  color: var(--map-text);
  background: var(--map-surface);
}
.map .map-pin .map-words:empty {
  display: none;
}

.map .leaflet-container .leaflet-bar {
  border: 1px solid var(--map-line);
  box-shadow: none;
}
.map .leaflet-container .leaflet-bar a {
  width: 48px;
  height: 48px;
  border-color: var(--map-line);
  font:
    300 22px/46px system-ui,
    sans-serif;
  color: var(--map-text);
  background: var(--map-surface);
}
.map .leaflet-container .leaflet-bar a:active,
.map .leaflet-container .leaflet-bar a.leaflet-disabled {
  background: var(--map-sunken);
}

.map .leaflet-container .leaflet-control-scale-line,
.map .leaflet-container .leaflet-control-attribution {
  border-color: var(--map-muted);
  border-width: 1px;
  color: var(--map-muted);
  background: var(--map-surface);
  text-shadow: none;
}
