.map {
  position: relative;
  overflow: hidden;
  background:
    linear-gradient(var(--rule) 1px, transparent 0) center / 32px 32px,
    linear-gradient(90deg, var(--rule) 1px, transparent 0) center / 32px 32px,
    var(--sunken);
}

.streets {
  position: absolute;
  inset: 0;
}

@media (prefers-color-scheme: dark) {
  .streets canvas {
    filter: invert(0.92) hue-rotate(180deg) saturate(0.5);
  }
}

.map figcaption,
.maplibregl-ctrl-bottom-right {
  position: absolute;
  background: var(--surface);
}

.map figcaption {
  top: 0;
  left: 0;
  padding: 4px 16px;
  font-size: 0.875rem;
  font-weight: 600;
}

.maplibregl-ctrl-bottom-right {
  right: 0;
  bottom: 0;
  padding: 0 4px;
  font-size: 0.625rem;
}

.maplibregl-ctrl-bottom-right a {
  color: inherit;
}

.maplibregl-ctrl-bottom-right summary {
  display: none;
}

.marker,
.line,
.way {
  position: absolute;
  top: 50%;
  left: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .marker,
  .line {
    transition: 1s ease-in-out;
  }
}

.line {
  margin-top: -1px;
  border-top: 2px dashed var(--muted);
  transform-origin: 0 50%;
}

.way {
  overflow: visible;
  fill: none;
  stroke: var(--muted);
  stroke-width: 4;
  stroke-linejoin: round;
}

.marker::before {
  content: '';
  position: absolute;
  width: 10px;
  height: 10px;
  border: 4px solid;
  background: var(--surface);
  transform: translate(-50%, -50%);
}

.marker.destination::before {
  background: currentColor;
}

.marker span {
  position: absolute;
  padding: 2px 6px;
  background: var(--surface);
  font: 800 0.75rem var(--heavy);
  white-space: nowrap;
  transform: translate(-50%, 14px);
}

/* The taxi is its roof sign, standing on the spot. */
.marker.taxi::before {
  border: 2px solid var(--frame);
  background: var(--accent);
  transform: translate(-50%, -50%) rotate(45deg);
}

.marker.taxi span {
  padding: 5px 10px;
  border: 2px solid var(--frame);
  border-radius: 2px;
  background: var(--accent);
  color: var(--frame);
  font-size: 0.875rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  transform: translate(-50%, -100%) translateY(-6px);
}
