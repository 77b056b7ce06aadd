#freshness {
  margin-top: 0.25rem;
}
#freshness.stale {
  color: #6f4e00;
  font-weight: 600;
}
figure {
  margin: 0 -1.5rem -1.5rem;
}
figcaption {
  padding: 0.5rem 1.5rem;
  font-size: 0.8125rem;
}
#map {
  height: max(16rem, 60vh);
  border-block: 1px solid var(--line);
  background: var(--ground);
}
#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--line);
  background: var(--card);
  color: var(--text);
  line-height: 44px;
}
.van {
  border: 4px solid #fff;
  border-radius: 50%;
  background: var(--accent);
  box-shadow:
    0 1px 4px #0006,
    0 0 0 12px #ff7a1f40;
}
@media (prefers-color-scheme: dark) {
  #freshness.stale {
    color: #f2cc60;
  }
  .leaflet-tile-pane {
    filter: invert(0.92) hue-rotate(180deg);
  }
}
