import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export function resolveProjectPath(relativePath: string) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Throws if the file is not well-formed XML. */
export function readXmlElements(relativePath: string, tagName: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xmlDocument = parser.parseFromString(readProjectFile(relativePath), 'text/xml');
  return Array.from(xmlDocument.getElementsByTagName(tagName));
}
