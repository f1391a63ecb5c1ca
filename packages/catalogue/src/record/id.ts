const SEPARATORS: Record<string, string> = { ' ': '-', '/': '_' };

/** `4188 ESP` → `4188-ESP`. Different registration numbers never share an id. */
export const medicineId = (registrationNumber: string): string =>
  registrationNumber.replace(/[^A-Za-z0-9]/g, (char) => SEPARATORS[char] ?? `~${char.charCodeAt(0).toString(16)}~`);
