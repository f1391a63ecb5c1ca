export const CLINICAL_TERMS = 'mastitis, mamitis';
