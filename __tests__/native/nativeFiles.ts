import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

export const ROOT = resolve(__dirname, '../..');
export const ANDROID_FOLDERS = ['android/app/src', 'modules/steps/android/src', 'modules/widget/android/src'];
export const IOS_FOLDERS = ['ios/Duskstride', 'ios/DuskstrideWidget', 'modules/steps/ios', 'modules/widget/ios'];

export const read = (path) => readFileSync(resolve(ROOT, path), 'utf8');

export const filesIn = (folders, pattern) =>
  [folders]
    .flat()
    .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((file) => `${folder}/${file}`))
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => pattern.test(path))
    .sort();

/** The first group of every match. */
export const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

export const readPlist = (path) => plist.parse(read(path));

const xml = new XMLParser({ preserveOrder: true, ignoreAttributes: false, attributeNamePrefix: '' });

const flatten = (nodes) =>
  nodes.flatMap(({ ':@': attributes, ...node }) => {
    const [[tag, children]] = Object.entries(node);
    if (tag === '#text') {
      return [];
    }
    const inside = flatten(children);
    return [{ ...attributes, tag, text: children[0]?.['#text'], inside }, ...inside];
  });

/** Every element, as its attributes plus `tag`, `text` and the elements `inside` it. Throws on malformed XML. */
export const readElements = (path) => flatten(xml.parse(read(path), true));
