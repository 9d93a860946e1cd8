// The addresses of the overview map's files and fonts, all of which ship with the app.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import imagery from '../../../assets/basemap/imagery.jpg';
import land from '../../../assets/basemap/land.geojson';
import dark from '../../../assets/basemap/relief-dark.jpg';
import light from '../../../assets/basemap/relief-light.jpg';
import towns from '../../../assets/basemap/towns.geojson';
import { fileAddress, glyphTemplate } from '../../../device/mapFiles';
import { fontFiles } from '../../../theme/fonts';
import { FONTS, type MapFiles } from './style/parts';

async function addressesOf<Name extends string>(files: Record<Name, number>): Promise<Record<Name, string>> {
  const entries = Object.entries<number>(files).map(async ([name, file]) => [name, await fileAddress(file)]);
  return Object.fromEntries(await Promise.all(entries));
}

async function findMapFiles(): Promise<MapFiles> {
  const [overview, Regular, Strong, glyphs] = await Promise.all([
    addressesOf({ imagery, light, dark, land, towns }),
    addressesOf({ latin: fontFiles.Figtree_400Regular, thai: fontFiles.NotoSansThai_400Regular }),
    addressesOf({ latin: fontFiles.Figtree_600SemiBold, thai: fontFiles.NotoSansThai_600SemiBold }),
    glyphTemplate(FONTS),
  ]);
  return { overview, fonts: { Regular, Strong }, glyphs };
}

export function useMapFiles(): UseQueryResult<MapFiles> {
  return useQuery({ queryKey: ['mapFiles'], queryFn: findMapFiles, staleTime: Infinity });
}
