// Runs the steps of the Android and iOS builds that need neither SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/native';
const MAX_BYTECODE_BYTES = 8_000_000;
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

/** Returns the command's stdout. On failure, throws an error that includes its output. */
function runCommand(command, args) {
  return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

function runAutolinking(command, platform) {
  const args = ['expo-modules-autolinking', command, '--json', '--platform', platform];
  return JSON.parse(runCommand('npx', args));
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function listNativeDependencies() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies).filter((name) =>
    ['build.gradle', 'build.gradle.kts'].some((file) =>
      existsSync(`node_modules/${name}/android/${file}`),
    ),
  );
}

function checkAutolinking(platform) {
  const linkedNames = new Set([
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...runAutolinking('resolve', platform).modules.map((module) => module.packageName),
  ]);
  const unlinkedNames = listNativeDependencies().filter((name) => !linkedNames.has(name));
  if (unlinkedNames.length > 0) {
    throw new Error(`${platform}: autolinking omits ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${linkedNames.size} native packages autolinked`);
}

function checkCodegen(platform) {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}/codegen`;
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const paths = readdirSync(outputDirectory, { recursive: true });
  const headerCount = paths.filter((path) => path.endsWith('.h')).length;
  if (headerCount === 0) {
    throw new Error(`${platform}: codegen wrote no header to ${outputDirectory}`);
  }
  console.log(`${platform}: ${headerCount} codegen headers generated`);
}

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}/index.bundle`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    `--bundle-output=${bundlePath}`,
    ...['--dev', 'false'],
    // Gradle and Xcode also leave minification to Hermes.
    ...['--minify', 'false'],
  ]);
  // With a source map, as in a release build, the bytecode carries no debug information.
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${formatMegabytes(size)} of Hermes bytecode`);
  if (size >= MAX_BYTECODE_BYTES) {
    console.error(`${platform}: bytecode must be under ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
    process.exitCode = 1;
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of ['android', 'ios']) {
  mkdirSync(`${OUTPUT_DIRECTORY}/${platform}`, { recursive: true });
  checkAutolinking(platform);
  checkCodegen(platform);
  checkBundle(platform);
}
