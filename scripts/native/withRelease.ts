// A release of the phone app carries the official area bundle and a safe server address, or is not generated.
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { isSafeApiAddress } from '@faodoi/core/api/address';
import { withDangerousMod, withPlugins, type ConfigPlugin, type ModPlatform } from 'expo/config-plugins';
import { contentHash } from '../../server/hotspots/headers';
import { DEFAULT_AREAS_FILE } from '../../server/settings';
import { exitWith, StartError } from '../../server/StartError';

const PLATFORMS: ModPlatform[] = ['android', 'ios'];

/** Runs only when native projects are generated, so that exports and dev need none of this. */
const beforeGenerating: ConfigPlugin<() => void> = (config, step) =>
  PLATFORMS.reduce(
    (result, platform) =>
      withDangerousMod(result, [
        platform,
        (project) => {
          step();
          return project;
        },
      ]),
    config,
  );

function stop(reason: string): never {
  exitWith(new StartError(`${reason} For a development build, set APP_VARIANT=development.`));
}

export const withRelease: ConfigPlugin = (config) => {
  const bundle = resolve(process.env.AREAS_FILE?.trim() || DEFAULT_AREAS_FILE);
  if (!existsSync(bundle)) {
    return beforeGenerating(config, () =>
      stop('A release needs the official area bundle. Build it with `npm run areas -- FILE`.'),
    );
  }

  // Named by its hash, so that a bundle rebuilt after this step is never mistaken for the embedded one.
  const hash = contentHash(readFileSync(bundle));
  const file = `areas_${hash}.json`;
  const asset = resolve('var/embedded', file);
  const embedding = withPlugins({ ...config, extra: { ...config.extra, areas: { hash, file } } }, [
    ['expo-asset', { assets: [asset] }],
  ]);
  return beforeGenerating(embedding, () => {
    if (!isSafeApiAddress(process.env.EXPO_PUBLIC_API_URL ?? '')) {
      stop('A release needs EXPO_PUBLIC_API_URL, the https:// address of your server.');
    }
    cpSync(bundle, asset);
  });
};
