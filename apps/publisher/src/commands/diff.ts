import { diffRecords, SEVERITIES, worstSeverity, type Catalogue, type Severity } from '@vdr/catalogue';
import type { Command } from 'commander';

import { rowsOf, withPublished } from '../published.ts';

interface Alert {
  registrationNumber: string;
  name: string;
  severity: Severity;
  lines: string[];
}

/** What the owner of each favourite would be told, worst first. As in the app, only a moved hash can raise an alert. */
async function alertsBetween(older: Catalogue, newer: Catalogue): Promise<Alert[]> {
  const alerts: Alert[] = [];
  for (const { id, registrationNumber, name } of rowsOf(older)) {
    const [before, after] = await Promise.all([older.record(id), newer.record(id)]);
    const changes = before && before.contentHash !== after?.contentHash ? diffRecords(before, after) : [];
    const severity = worstSeverity(changes);
    if (severity) alerts.push({ registrationNumber, name, severity, lines: changes.map(({ text }) => text) });
  }
  return alerts.sort((a, b) => SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity));
}

async function diff(oldDir: string, newDir: string, { json }: { json?: boolean }): Promise<void> {
  const alerts = await withPublished(oldDir, (older) =>
    withPublished(newDir, (newer) => alertsBetween(older.catalogue, newer.catalogue)),
  );
  if (json) return console.log(JSON.stringify(alerts, ['registrationNumber', 'severity', 'lines']));
  if (alerts.length === 0) console.error('No favourite would raise an alert.');
  for (const { registrationNumber, name, severity, lines } of alerts) {
    console.log([`${registrationNumber} ${name} (${severity})`, ...lines].join('\n  '));
  }
}

export function addDiffCommand(program: Command): void {
  program
    .command('diff')
    .description("print what a favourite's owner would be told between two catalogues")
    .argument('<old-dir>')
    .argument('<new-dir>')
    .option('--json', 'print JSON')
    .action(diff);
}
