// Expo replaces each of these expressions with its value when it bundles.

/** The address that holds `catalogue/`. Without it, the web build uses its own origin. */
export const CATALOGUE_URL = `${(process.env.EXPO_PUBLIC_CATALOGUE_URL ?? '').replace(/\/+$/, '')}/catalogue`;

export const SIMULATED_BILLING = process.env.EXPO_PUBLIC_BILLING === 'simulated';
