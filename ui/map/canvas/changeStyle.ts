// maplibre-gl's own `setStyle` compares against the data that it has loaded, and not against the address that it
// was given, so it would read every dot and boundary again at each scrub. Here our two styles are compared.
import { diff, type StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';

export function changeStyle(map: MapLibreMap, before: StyleSpecification, after: StyleSpecification): void {
  for (const { command, args } of diff(before, after)) {
    if (command === 'setGeoJSONSourceData') void map.getSource<GeoJSONSource>(args[0])?.setData(args[1]);
    // Every other command is named after the map's method for it.
    else Reflect.apply(Reflect.get(map, command), map, args);
  }
}
