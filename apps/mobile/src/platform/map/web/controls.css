/* MapLibre's credit and scale are black on white; the container sets these two colours for each theme. */
.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib,
.maplibregl-map .maplibregl-ctrl-attrib a,
.maplibregl-map .maplibregl-ctrl-scale {
  background-color: var(--map-ground);
  border-color: var(--map-ink);
  color: var(--map-ink);
  font-size: 10px;
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  text-decoration: underline;
}

.maplibregl-map .maplibregl-ctrl-scale {
  border-width: 1px;
  line-height: 14px;
}
