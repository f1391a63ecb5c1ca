export const appName = 'Vademécum Vet';
