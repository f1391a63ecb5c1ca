import { worstSeverity, type Change, type Severity, type Tone } from '@vdr/catalogue';

const TONES: Record<Severity, Tone> = { critical: 'danger', notable: 'caution', document: 'missing' };

export function toneOfChanges(changes: readonly Change[]): Tone | null {
  const severity = worstSeverity(changes);
  return severity ? TONES[severity] : null;
}
