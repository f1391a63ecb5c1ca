import { counted, dateText } from '@vdr/catalogue';

export const favouriteMessages = {
  add: 'Añadir a favoritos',
  remove: 'Quitar de favoritos',
  added: 'Añadido a favoritos.',
  removed: 'Quitado de favoritos.',
  whatChanged: 'Qué ha cambiado',
  lastChange: (date: string) => `Último cambio, leído el ${dateText(date)}`,
  moreChanges: (count: number) => `y ${counted(count, 'cambio más', 'cambios más')}`,
  withChanges: (count: number) => counted(count, 'favorito con cambios', 'favoritos con cambios'),
  unknownChange: 'Ha cambiado, pero se ha perdido la copia anterior. Revisa la ficha entera.',
  emptyTitle: 'Aún no tienes favoritos',
  emptyReason: 'Toca la estrella de una ficha y te diremos qué cambia en ella.',
};

export const alertMessages = {
  channel: 'Cambios en favoritos',
  title: (count: number) => (count === 1 ? '1 favorito ha cambiado' : `${count} favoritos han cambiado`),
  body: 'Toca para ver qué ha cambiado.',
  askTitle: '¿Te avisamos si cambia?',
  askReason:
    'Si la agencia cambia un tiempo de espera, una contraindicación o el estado de un favorito, recibirás una notificación. Se crea en tu dispositivo, sin enviar ningún dato.',
  allow: 'Activar avisos',
  notNow: 'Ahora no',
};
