// One phone, from a fresh install on: each test goes on from where the last one left it.
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { catchUp } from '@/data/launch';
import { runInBackground } from '@/data/platform/background';
import { queryClient } from '@/data/query-client';
import { changeSettings } from '@/data/stored/settings';

import { editionOf, fakeHost, medicine, pdfOf } from '../fake-host';

// Reanimated's mock leaves out the listeners that swipeable rows attach.
const reanimated = require('react-native-reanimated');
const sharedValue = reanimated.useSharedValue;
const LISTENERS = { addListener: () => undefined, removeListener: () => undefined };
reanimated.useSharedValue = (value) =>
  new Proxy(sharedValue(value), { get: (shared, key) => LISTENERS[key] ?? shared[key] });

const PDF = pdfOf('ficha');
const WITH_DOCUMENTS = {
  spcUrl: 'https://agency.example/spc.pdf',
  leafletUrl: 'https://agency.example/leaflet.pdf',
  editions: { spc: editionOf(PDF) },
  atcvetCodes: ['QJ01CA04'],
};
const night = (hours) => [medicine(9001, hours, WITH_DOCUMENTS), medicine(9002, '72')];
const OPTIONS = { docText: { '9001-ESP': { spc: ['Composición', 'Tiempo de espera en leche'] } } };
const host = fakeHost();

const SLOW = { timeout: 10_000 };
const see = (text) => screen.findAllByText(text, {}, SLOW);
const press = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, { name }, SLOW))[0]);
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, SLOW), text);
const launch = (initialUrl = '/') => renderRouter('./app', { initialUrl });

beforeAll(async () => {
  globalThis.fetch = host.fetch;
  host.files.set('spc.pdf', PDF);
  await host.publish(night('60'), OPTIONS);
});
afterEach(() => {
  host.switches = {};
});
afterAll(() => queryClient.clear());

test('acceptance 1: a fresh install accepts, downloads, and starts the trial', async () => {
  host.switches = { offline: true };
  await launch();
  await press('Acepto');
  await see('Se necesita conexión para la primera descarga');
  host.switches = {};
  await press('Reintentar');
  await see('7 días de prueba gratuita');
  await press('Empezar prueba gratuita');
  expect(await screen.findByLabelText('Buscar medicamento', {}, SLOW)).toBeOnTheScreen();
});

test('acceptance 2: offline, "amoxi" opens a record with its composition and withdrawal periods', async () => {
  host.switches = { offline: true };
  await launch();
  await type('Buscar medicamento', 'amoxi');
  await press(/INVENTOL 9001/);
  await see('172,2 mg por 1 ml');
  expect(screen.getByText('60 horas')).toBeOnTheScreen();
});

test('acceptance 3: a national code with spaces finds exactly its medicine', async () => {
  await launch();
  await press('Código nacional', 'tab');
  await type('Buscar medicamento', '999 002');
  await waitFor(() => expect(screen.queryByText(/INVENTOL 9001/)).toBeNull(), SLOW);
  expect(screen.getAllByText(/^INVENTOL/)).toHaveLength(1);
  await press('Filtros avanzados');
  expect(await see('Ver 1 medicamento')).toHaveLength(1);
});

test('acceptance 7: a changed favourite gets a badge and one notification, and its record clears the badge', async () => {
  await launch('/ficha/9001-ESP');
  await press('Añadir a favoritos');
  await press('Activar avisos');
  await waitFor(() => expect(screen.queryByText('Activar avisos')).toBeNull(), SLOW);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);

  await host.publish(night('96'), OPTIONS);
  await act(() => router.navigate('/ajustes'));
  await press('Actualizar ahora');
  await see('El catálogo está al día.');
  expect(notifee.displayNotification.mock.calls).toMatchObject([[{ title: '1 favorito ha cambiado' }]]);

  const [[onEvent]] = notifee.onForegroundEvent.mock.calls;
  await act(() => onEvent({ type: 1 }));
  await screen.findByLabelText('Mis datos, 1 favorito con cambios', {}, SLOW);
  notifee.cancelNotification.mockClear();
  await press(/antes 60 horas, ahora 96 horas/);
  await see('Qué ha cambiado');
  await waitFor(() => expect(screen.queryByLabelText(/favorito con cambios/)).toBeNull(), SLOW);
  expect(notifee.cancelNotification).toHaveBeenCalled();
});

test('acceptance 10: a note outlives a restart once saved, stays in the editor if that fails, and can be deleted', async () => {
  const notesOnDisk = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('vdr/note/'));
  await launch('/ficha/9001-ESP');
  await type('Nota', 'Revisar el lunes');
  await waitFor(async () => expect(await AsyncStorage.getItem('vdr/draft/9001-ESP')).toContain('lunes'), SLOW);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await press('Guardar nota');
  await see(/No se ha podido guardar/);
  expect(screen.getByDisplayValue('Revisar el lunes')).toBeOnTheScreen();
  await press('Guardar nota');
  await see('Nota guardada.');
  expect(await notesOnDisk()).toHaveLength(1);

  await screen.unmount();
  await jest.isolateModulesAsync(async () => {
    // A killed app remembers nothing but its disk.
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    const restarted = require('@/data/stored/store');
    expect(restarted.stored().note.size).toBe(0);
    await restarted.loadStored();
    expect([...restarted.stored().note.values()]).toMatchObject([{ text: 'Revisar el lunes' }]);
  });
  await launch('/mis-datos?ver=notas');
  await see('Revisar el lunes');
  await press(/^Eliminar: INVENTOL/);
  await see('Aún no tienes notas');
  expect(await notesOnDisk()).toEqual([]);
});

test('a document opens from a local file with certificates checked, saves and searches offline', async () => {
  await launch('/ficha/9001-ESP');
  await press('Ficha técnica');
  expect((await screen.findByTestId('pdf', {}, SLOW)).props).toMatchObject({
    trustAllCerts: false,
    source: { uri: expect.stringMatching(/^file:.*\.pdf$/) },
  });
  await press('Guardar sin conexión', 'switch');
  await screen.findByRole('switch', { checked: true }, SLOW);

  host.switches = { offline: true };
  await press('Mis datos', 'tab');
  await press(/^Documentos guardados/, 'tab');
  await press(/Ficha técnica/);
  await type('Buscar en el documento', 'LECHE');
  await see('Página 2 · 1 coincidencia');
  await act(() => router.push('/documento/9001-ESP?tipo=prospecto'));
  expect(await see('Documento no disponible sin conexión')).toHaveLength(1);
});

test('Indicaciones, ATCvet, Comparar, Historial and a calculator work', async () => {
  await launch('/indicaciones');
  await type('Buscar indicación', 'mamitis');
  await see('Bovino: Mastitis');
  for (const name of [/INVENTOL 9001/, /INVENTOL 9002/])
    await fireEvent(screen.getByRole('button', { name }), 'longPress');
  await press('Ver comparación');
  expect(await see('Difiere')).toHaveLength(1);
  const backKeys = jest.spyOn(BackHandler, 'addEventListener');
  await press(/Cambiar$/);
  await screen.findByLabelText('Buscar medicamento', {}, SLOW);
  await act(() => expect(backKeys.mock.lastCall[1]()).toBe(true));
  await see('Difiere');

  await press('ATCvet', 'tab');
  await press(/^QJ/);
  await press('Ver 1 medicamento de QJ');
  await press(/INVENTOL 9001/);
  await press('Calcular dosis');
  await type('Peso', '20');
  await type('Dosis', '7,5');
  await see('1 ml');
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }));
  await see('Dosis total: 150 mg · Volumen: 1 ml');

  await press('Calculadoras', 'tab');
  await see('Ritmo de goteo');
  await press('Mis datos', 'tab');
  await press(/^Historial/, 'tab');
  await press('Borrar todo');
  expect(await see('El historial está vacío')).toHaveLength(1);
});

test('once the subscription expires, a link meets the paywall and Mis datos stays', async () => {
  await launch('/ajustes');
  await press('Caducada');
  await see('No tienes una suscripción activa.');
  await press('Cerrar');
  await act(() => router.navigate('/ficha/9001-ESP'));
  await see('Tu suscripción ha terminado');
  expect(screen.queryByText('96 horas')).toBeNull();
  await press('Mis datos', 'tab');
  expect(await see(/INVENTOL 9001/)).toHaveLength(1);
});

test('a screen that fails says so in Spanish, and leaves the other tabs working', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Broken = () => {
    throw new Error('Broken on purpose');
  };
  await renderRouter(
    { appDir: './app', overrides: { '(main)/(tabs)/mis-datos': Broken } },
    { initialUrl: '/mis-datos' },
  );
  await see('Algo ha fallado');
  await press('Buscar', 'tab');
  expect(await see('Tu suscripción ha terminado')).toHaveLength(1);
  logged.mockRestore();
});

test('the background task checks the catalogue once it is due', async () => {
  runInBackground(catchUp);
  const [[, task]] = defineTask.mock.calls;
  await changeSettings({ lastSyncAt: '2020-01-01T00:00:00.000Z' });
  await host.publish(night('120'), OPTIONS);
  expect(await task()).toBe(BackgroundTaskResult.Success);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
});
