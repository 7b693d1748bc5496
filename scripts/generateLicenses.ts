import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/screens/settings/licenses.json';

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')) as Manifest;
}

/** Returns null for a package that is published without a license file. */
function readLicenseText(directory: string): string | null {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  if (fileName === undefined) return null;
  // Joins hard-wrapped lines, which a phone would wrap a second time.
  const paragraphs = readFileSync(`${directory}/${fileName}`, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

const packageLicenses = Object.keys(readManifest('.').dependencies ?? {}).map((name) => {
  const directory = `node_modules/${name}`;
  const { license } = readManifest(directory);
  if (license === undefined) throw new Error(`${directory}/package.json has no "license" field`);
  return { name, license, text: readLicenseText(directory) };
});

const licenses = [
  ...packageLicenses,
  { name: 'MediaPipe face detector', license: 'Apache-2.0', text: readLicenseText('assets/models/detector') },
  {
    name: 'dlib face recognition model',
    license: 'CC0-1.0',
    text: readLicenseText('assets/models/embedder'),
  },
];

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
