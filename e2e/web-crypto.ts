// What expo-crypto is on the web, without the React Native packages that only Metro can bundle.
export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const digest = (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes);
