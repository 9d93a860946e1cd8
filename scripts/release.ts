// Builds the folder that runs in production, on plain Node.
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import manifest from '../package.json';
import { exportWebApp, PROJECT_DIR } from './expo';

/** With these, `npm ci` in the built folder installs the server's libraries at their locked versions. */
const MANIFESTS = ['package-lock.json', '.npmrc', 'core/package.json', 'server/package.json'];
const COMPRESSIBLE = /\.(html|m?js|css|json|geojson|ttf|pbf|ico|webmanifest)$/;

/** Writes server.mjs and admin.mjs. Only the libraries with native code stay outside them. */
export async function bundleServer(outputDir: string): Promise<void> {
  await build({
    absWorkingDir: PROJECT_DIR,
    entryPoints: { server: 'server/main.ts', admin: 'server/admin.ts' },
    outdir: outputDir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['sharp', '@node-rs/argon2'],
    // The bundled CommonJS libraries still require Node's own modules, and ask for their own file's name.
    define: { __filename: 'import.meta.filename', __dirname: 'import.meta.dirname' },
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  });
}

/** Compressed once, as hard as possible, because the web app loads over weak links. */
async function precompress(dir: string): Promise<void> {
  const names = (await readdir(dir, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const path = join(dir, name);
      const content = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
    }),
  );
}

export async function buildWebApp(webDir: string): Promise<void> {
  await exportWebApp(webDir);
  await precompress(webDir);
}

export async function buildRelease(outputDir: string): Promise<void> {
  await rm(outputDir, { recursive: true, force: true });
  await bundleServer(outputDir);
  await buildWebApp(join(outputDir, 'web'));
  for (const name of MANIFESTS) await cp(join(PROJECT_DIR, name), join(outputDir, name));
  const scripts = { start: 'node server.mjs', admin: 'node admin.mjs' };
  await writeFile(join(outputDir, 'package.json'), JSON.stringify({ ...manifest, scripts }, null, 2));
}
