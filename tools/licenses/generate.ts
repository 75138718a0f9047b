/** Writes the Licences screen's data and docs/third-party-notices.md. Run `npm run generate:licenses`. */
import { writeFileSync } from 'node:fs';
import { splitParagraphs } from './paragraphs';
import {
  listAndroidLibraries,
  listAssets,
  listPackages,
  type Work,
} from './works';

const DATA_PATH = 'src/screens/settings/generated/licenses.json';
const NOTICES_PATH = 'docs/third-party-notices.md';

/** Most licences repeat the same paragraphs, so each is stored once. */
function formatData(works: Work[]): string {
  const indexesByParagraph = new Map<string, number>();
  function getIndex(paragraph: string): number {
    const index = indexesByParagraph.get(paragraph) ?? indexesByParagraph.size;
    indexesByParagraph.set(paragraph, index);
    return index;
  }
  const entries = works.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(text).map(getIndex),
  }));
  const formatLines = (items: unknown[]) =>
    items.map(item => JSON.stringify(item)).join(',\n');
  const paragraphs = [...indexesByParagraph.keys()];
  return `{"works":[\n${formatLines(entries)}\n],"paragraphs":[\n${formatLines(
    paragraphs,
  )}\n]}\n`;
}

function formatNotices(
  assets: Work[],
  libraries: Work[],
  packages: Work[],
): string {
  const licenses = [...new Set(packages.map(({ license }) => license))].sort();
  const formatNoticeLink = ({ name, license, noticePath }: Work) =>
    `- [${name}](../${noticePath}): ${license}`;
  const formatLicense = (license: string) => {
    const names = packages
      .filter(work => work.license === license)
      .map(({ name }) => `\`${name}\``);
    return `### ${license}\n\n${names.join(', ')}`;
  };
  const blocks = [
    '# Third-party notices',
    'The app includes the works below, and shows their full licence texts in Settings, under Licences. `npm run generate:licenses` writes this file and the data of that screen.',
    '## Fonts and data',
    assets.map(formatNoticeLink).join('\n'),
    '## Android libraries',
    libraries.map(formatNoticeLink).join('\n'),
    '## npm packages',
    'These are the production packages of `package-lock.json`. Some, such as the bundler, only build the app.',
    ...licenses.map(formatLicense),
  ];
  return `${blocks.join('\n\n')}\n`;
}

const assets = listAssets();
const libraries = listAndroidLibraries();
const packages = listPackages();
writeFileSync(DATA_PATH, formatData([...assets, ...libraries, ...packages]));
writeFileSync(NOTICES_PATH, formatNotices(assets, libraries, packages));
