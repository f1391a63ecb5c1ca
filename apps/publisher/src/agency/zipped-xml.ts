import { posix } from 'node:path';
import type { Readable } from 'node:stream';

import { squeeze } from '@vdr/catalogue';
import { SaxesParser } from 'saxes';
import yauzl, { type Entry } from 'yauzl';

import { MAX_XML_BYTES, overLimit } from '../limits.ts';

export interface XmlElement {
  name: string;
  text: string;
  children: XmlElement[];
}

/** Streams one file of the zip, and hands over each element of the given name. Only that element is in memory. */
export type ReadElements = (file: string, name: string, use: (element: XmlElement) => void) => Promise<void>;

export function descendants(element: XmlElement, name: string, found: XmlElement[] = []): XmlElement[] {
  for (const child of element.children) {
    if (child.name === name) found.push(child);
    else descendants(child, name, found);
  }
  return found;
}

export const childText = (element: XmlElement, name: string): string | null =>
  squeeze(element.children.find((child) => child.name === name)?.text ?? '') || null;

async function streamElements(stream: Readable, wanted: string, use: (element: XmlElement) => void): Promise<void> {
  const parser = new SaxesParser({ position: false });
  const open: XmlElement[] = [];
  let depth = 0;
  const addText = (text: string) => {
    const current = open.at(-1);
    if (current?.children.length === 0) current.text += text;
  };
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    // A dictionary's root may bear its records' name.
    if (depth++ === 0 || (open.length === 0 && name !== wanted)) return;
    const element = { name, text: '', children: [] };
    open.at(-1)?.children.push(element);
    open.push(element);
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    depth--;
    const element = open.pop();
    if (element && open.length === 0) use(element);
  });

  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of stream) parser.write(decoder.decode(chunk as Buffer, { stream: true }));
  parser.close();
}

export async function openZippedXml(bytes: Buffer): Promise<ReadElements> {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) entries.set(posix.basename(entry.fileName).toLowerCase(), entry);

  return async (file, name, use) => {
    const entry = entries.get(file.toLowerCase());
    if (!entry) throw new Error(`it lacks ${file}`);
    // yauzl fails a file that inflates past the size that it declares.
    if (entry.uncompressedSize > MAX_XML_BYTES) throw new Error(`${file}: ${overLimit(MAX_XML_BYTES)}`);
    await streamElements(await zip.openReadStreamPromise(entry), name, use);
  };
}
