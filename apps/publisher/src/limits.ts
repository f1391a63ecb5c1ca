const MIB = 1024 ** 2;

/** Requests a second. */
export const DEFAULT_RATE = 3;
export const MAX_REPLY_BYTES = 16 * MIB;
export const MAX_TABLE_ROWS = 200_000;
export const MAX_ZIP_BYTES = 128 * MIB;
/** What one file of the zip may inflate to. */
export const MAX_XML_BYTES = 1024 * MIB;
export const MAX_PDF_BYTES = 32 * MIB;
export const MAX_PDF_PAGES = 1000;
export const MAX_PDF_CHARACTERS = 4_000_000;
export const MAX_PDF_SECONDS = 120;

export const overLimit = (bytes: number): string => `it is over the limit of ${bytes / MIB} MiB`;
