/** On a phone the PDF reader is part of the app. */
export function preparePdfReader(): void {}
