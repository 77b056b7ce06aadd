import type { MapTiles } from '@sbm/server';
import type { FastifyInstance } from 'fastify';

export const standInTiles: MapTiles = {
  url: '/stand-in-tiles/{z}/{x}/{y}',
  credit: 'These streets are made up. Set MAP_TILE_URL for a real map.',
};

function drawTile(hasPark: boolean): string {
  const streets = 'M0 40H256M0 128H256M0 204H256M52 0V256M140 0V256M212 40V204';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 256 256" fill="none">
    <path d="M0 0H256V256H0Z" fill="#eceae4"/>
    ${hasPark ? '<path d="M52 40H140V128H52Z" fill="#cde6c4"/>' : ''}
    <path d="${streets}" stroke="#d3d0c8" stroke-width="10"/>
    <path d="${streets}" stroke="#fff" stroke-width="7"/>
    <path d="M0 128H256" stroke="#fbe3a4" stroke-width="8"/>
  </svg>`;
}

/** Not under `/dev`, so that a phone on the same network gets them too. */
export function serveStandInTiles(http: FastifyInstance): void {
  http.get<{ Params: { x: string; y: string } }>('/stand-in-tiles/:z/:x/:y', ({ params }, reply) =>
    reply.type('image/svg+xml').send(drawTile((Number(params.x) + 2 * Number(params.y)) % 3 === 0)),
  );
}
