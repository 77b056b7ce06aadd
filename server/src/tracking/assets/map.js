/* global L */
import { followPoint } from './track.js';

const STREET_ZOOM = 15;
const box = document.getElementById('map');
const [noTiles, credit] = ['no-tiles', 'credit'].map((id) => document.getElementById(id));
let map, marker;

function showTiles(haveLoaded) {
  noTiles.hidden = haveLoaded;
  credit.hidden = !haveLoaded;
}

function drawMap(point) {
  box.parentElement.hidden = false;
  map = L.map(box, { attributionControl: false }).setView(point, STREET_ZOOM);
  L.tileLayer(box.dataset.tiles)
    .on({ tileload: () => showTiles(true), tileerror: () => showTiles(false) })
    .addTo(map);
  const icon = L.divIcon({ className: 'van', iconSize: [24, 24] });
  marker = L.marker(point, { icon, interactive: false, keyboard: false }).addTo(map);
  marker.getElement().setAttribute('role', 'img');
  marker.getElement().setAttribute('aria-label', 'Latest location');
}

followPoint(({ lat, lng }) => {
  const point = L.latLng(lat, lng);
  if (!map) return drawMap(point);
  // Someone who has dragged the map to their own street keeps it there until the van moves.
  if (point.equals(marker.getLatLng())) return;
  marker.setLatLng(point);
  map.panInside(point, { padding: [64, 64] });
});
