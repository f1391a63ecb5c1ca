export const FORMS = 'pipeta, spot on, unción dorsal puntual';
