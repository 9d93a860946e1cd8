// maplibre-gl takes GeoJSON as an object or an address. Given a blob's address, its worker does the parsing,
// and an unchanged source costs one comparison of addresses when the style changes.
import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

export interface TextAddresses {
  /** The style, with an address in place of each GeoJSON text. */
  swapIn(style: StyleSpecification): StyleSpecification;
  release(): void;
}

/** The worker may not yet have opened a blob that has just been replaced. */
const REPLACED_BLOB_LIFE_MS = 60_000;

export function createTextAddresses(): TextAddresses {
  const blobs = new Map<string, { text: string; address: string }>();

  function withAddress(id: string, source: SourceSpecification): SourceSpecification {
    if (source.type !== 'geojson' || typeof source.data !== 'string' || !source.data.startsWith('{'))
      return source;
    const before = blobs.get(id);
    if (before?.text === source.data) return { ...source, data: before.address };
    if (before) setTimeout(() => URL.revokeObjectURL(before.address), REPLACED_BLOB_LIFE_MS);
    const address = URL.createObjectURL(new Blob([source.data]));
    blobs.set(id, { text: source.data, address });
    return { ...source, data: address };
  }

  return {
    swapIn(style) {
      const sources = Object.entries(style.sources).map(([id, source]) => [id, withAddress(id, source)]);
      return { ...style, sources: Object.fromEntries(sources) };
    },
    release: () => blobs.forEach(({ address }) => URL.revokeObjectURL(address)),
  };
}
