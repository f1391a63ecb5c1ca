export const appName = 'Vademécum Vet';

/** iOS shows it when a development build looks for its bundler. */
export const localNetworkReason = 'La versión de desarrollo busca su servidor en la red local.';
