import { InvalidArgumentError } from 'commander';

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('Give a port from 0 to 65535.');
  return Number(text);
}

export function parseRate(text: string): number {
  if (!/^\d+([.,]\d+)?$/.test(text))
    throw new InvalidArgumentError('Give a number of requests a second, or 0 for no limit.');
  return Number(text.replace(',', '.'));
}

export function parseFolder(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('Give the name of a folder.');
  return text;
}
