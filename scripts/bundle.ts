// Builds the release JavaScript bundle of each platform and compiles it to Hermes bytecode.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { z } from 'zod';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'test'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Those of React Native's Gradle plugin. A source map takes the debug data out of the bytecode. */
const HERMESC_FLAGS = [
  '-w',
  '-emit-binary',
  '-max-diagnostic-width=80',
  '-O',
  '-output-source-map',
];

/** Metro writes an index map with one section for each module. */
const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })).nonempty(),
});

const reactNativeRequire = createRequire(require.resolve('react-native/package.json'));

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  const cliArguments = [
    reactNativeRequire.resolve('./cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    // As in the native builds, which leave minification to the Hermes compiler.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ];
  execFileSync(process.execPath, cliArguments, { stdio: 'inherit' });
}

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const { sections } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const sources = sections.flatMap(({ map }) => map.sources);
  const prefixes = DEVELOPMENT_DIRECTORIES.map((directory) => path.resolve(directory) + path.sep);
  const modulePaths = sources.filter((source) =>
    prefixes.some((prefix) => path.resolve(source).startsWith(prefix)),
  );
  if (modulePaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${modulePaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(`hermes-compiler has no binary for the host platform ${process.platform}`);
  }
  execFileSync(
    reactNativeRequire.resolve(`hermes-compiler/hermesc/${hermescPath}`),
    [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  buildBundle(platform, bundlePath, sourceMapPath);
  assertNoDevelopmentModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
