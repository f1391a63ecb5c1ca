import { fileURLToPath } from 'node:url';

const isBundled = !import.meta.url.endsWith('.ts');

/** The app's web build: beside the bundle in an installed package, and in the app's folder in a checkout. */
export const WEB_FOLDER = fileURLToPath(new URL(isBundled ? '../web' : '../../../mobile/dist/web', import.meta.url));
