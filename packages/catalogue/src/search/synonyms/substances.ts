export const SUBSTANCES = 'tiamazol, metimazol';
export const SALTS = 'clavulanato, ácido clavulánico';
export const VITAMINS = 'fitomenadiona, vitamina K1';
export const ANTIGENS = 'moquillo, distemper';
