import { dateText } from '@vdr/catalogue';

export const paywallMessages = {
  title: 'Suscripción',
  heading: 'Todo el catálogo, también sin cobertura',
  endedHeading: 'Tu suscripción ha terminado',
  dataKept: 'Tus favoritos, notas e historial siguen en Mis datos.',
  unverified: 'Conéctate para verificar tu suscripción',
  unverifiedReason: 'Llevamos más de 7 días sin poder comprobarla con la tienda.',
  benefits: [
    'Fichas completas, con tiempos de espera',
    'Fichas técnicas y prospectos sin conexión',
    'Avisos cuando cambia un favorito',
    '18 calculadoras clínicas',
  ],
  plansLabel: 'Planes',
  plans: { monthly: 'Mensual', yearly: 'Anual' },
  periods: { monthly: 'al mes', yearly: 'al año' },
  simulatedPrices: { monthly: '4,99 €', yearly: '39,99 €' },
  trialOffer: '7 días de prueba gratuita',
  startTrial: 'Empezar prueba gratuita',
  subscribe: 'Suscribirme',
  renewal: (price: string, period: string, trial: boolean) =>
    `${trial ? 'Tras los 7 días de prueba, se' : 'Se'} cobran ${price} ${period}. La suscripción se renueva automáticamente hasta que la canceles en la tienda, al menos 24 horas antes de la renovación.`,
  restore: 'Restaurar compras',
  restored: 'Suscripción restaurada.',
  nothingToRestore: 'No hay ninguna suscripción activa que restaurar.',
  notPurchased: 'No se ha completado la compra.',
  storeUnavailable: 'La tienda no está disponible',
  storeUnavailableReason: 'Comprueba tu conexión y vuelve a intentarlo.',
  simulated: 'Compra simulada: no se cobra nada y los precios son de ejemplo.',
  terms: 'Términos',
  privacy: 'Privacidad',
};

export const subscriptionMessages = {
  none: 'No tienes una suscripción activa.',
  trial: (until: string) => `Prueba gratuita hasta el ${dateText(until)}.`,
  active: (plan: string, until: string) => `Plan ${plan.toLowerCase()}, pagado hasta el ${dateText(until)}.`,
  activeUndated: 'Suscripción activa.',
  seePlans: 'Ver planes',
  manage: 'Gestionar suscripción',
  simulator: 'Tienda simulada',
  states: { none: 'Sin suscripción', trial: 'En prueba', active: 'Activa', expired: 'Caducada' },
  switches: { cancelled: 'Compra cancelada', unreachable: 'Tienda inaccesible', slow: 'Tienda lenta' },
};
