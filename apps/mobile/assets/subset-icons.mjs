// Cuts Ionicons down to the icons that the source names: `npm run icons`
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const require = createRequire(import.meta.url);
const beside = (name) => new URL(name, import.meta.url);

const quotedWords = new Set(
  readdirSync(beside('../src'), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !name.includes('.test.'))
    .flatMap((name) =>
      readFileSync(beside(`../src/${name}`), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g),
    ),
);
const glyphs = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`)).filter(([name]) =>
  quotedWords.has(name),
);

const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
const letters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
writeFileSync(beside('ionicons.ttf'), await subsetFont(font, letters, { targetFormat: 'sfnt' }));
writeFileSync(beside('ionicons.json'), `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
