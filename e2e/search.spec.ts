import { button, cards, expect, search, settled, shown, openTab, test, touch } from './fixtures.ts';

test('results follow each letter, and the field keeps its focus', async ({ app }) => {
  await app.getByRole('searchbox').pressSequentially('masti');
  await expect(cards(app).first()).toContainText('MASTIDEMO');
  await expect(app.getByRole('searchbox')).toBeFocused();
});

test('a finger scrolls the list without opening a card, and the keyboard opens one', async ({ app }) => {
  await touch(app, cards(app).nth(2), { dy: -400 });
  await expect(shown(app, 'Catálogo')).not.toBeInViewport();
  await search(app, '99002 ESP');
  await expect(cards(app)).toHaveCount(1);
  await cards(app).press('Enter');
  await expect(button(app, 'Calcular dosis')).toBeVisible();
});

test('a covered list draws no more rows, and is where it was on return', async ({ app }) => {
  const drawn = () => app.getByRole('button', { name: /DEMO.*(ESP|IP)$/, includeHidden: true }).count();
  await cards(app).nth(1).hover();
  await app.mouse.wheel(0, 1500);
  await expect(shown(app, 'Catálogo')).not.toBeInViewport();
  await button(app, 'Ajustes').click();
  await expect(button(app, 'Actualizar ahora')).toBeVisible();
  await settled(app);
  expect(await drawn()).toBeLessThan(20);
  await button(app, 'Cerrar').click();
  await expect(app.getByRole('searchbox')).toBeVisible();
  await expect(shown(app, 'Catálogo')).not.toBeInViewport();
});

test("a name keeps the agency's characters, so that it can be copied and found in the page", async ({ app }) => {
  await search(app, '99001 ESP');
  expect(await cards(app).textContent()).toContain('AMOXIDEMO 150 mg/ml SUSPENSION');
});

test('a typo is offered, never swapped in', async ({ app }) => {
  await search(app, 'meloxican');
  await expect(shown(app, 'Sin resultados')).toBeVisible();
  await button(app, 'meloxicam').click();
  await expect(cards(app).first()).toContainText('MELOXIDEMO');
});

test("with Gatos chosen, a dog's pipette is one tap away and opens with its warnings", async ({ app }) => {
  await button(app, 'Gatos').click();
  await search(app, 'permetrina');
  await expect(shown(app, 'Los filtros ocultan 1 medicamento.')).toBeVisible();
  await button(app, 'Mostrarlo').click();
  await expect(cards(app)).toContainText('(> 10 kg ≤ 25 kg)Fuera de los filtros');
  await cards(app).click();
  await expect(shown(app, 'No usar en Gatos')).toBeInViewport();
  await expect(shown(app, 'Gatos: no es especie de destino')).toBeInViewport();
});

test("a record starts from the search's species", async ({ app }) => {
  await button(app, 'Ovino').click();
  await search(app, '99001 ESP');
  await app.getByRole('button', { name: '99001 ESP' }).click();
  await expect(app.getByRole('heading', { level: 3 })).toHaveText(['Ovino']);
  await button(app, 'Todas').click();
  await expect(app.getByRole('heading', { level: 3 })).toHaveText(['Bovino', 'Ovino', 'Porcino']);
});

test('the sheet filters, and each filter stays in view until it is removed', async ({ app }) => {
  await button(app, 'Filtros avanzados').click();
  await app.getByLabel('Código ATCvet').fill('qj 51');
  await button(app, 'Con receta').click();
  await app.getByLabel('Forma farmacéutica').fill('pomada');
  await button(app, 'Pomada intramamaria').click();
  await button(app, 'Ver 1 medicamento').click();
  await expect(cards(app)).toHaveText([/^SECADEMO/]);
  await button(app, 'Quitar el filtro Pomada intramamaria').click();
  await expect(cards(app)).toHaveCount(2);
});

test("Escape closes the sheet from a field, and Comparar's picker closes without leaving Comparar", async ({
  app,
  demo,
}) => {
  await button(app, 'Filtros avanzados').click();
  await settled(app);
  await app.getByLabel('Código ATCvet').press('Escape');
  await expect(app.getByRole('dialog')).toHaveCount(0);

  await app.goto(`${demo.url}/comparar`);
  for (const close of [() => app.getByRole('searchbox').press('Escape'), () => button(app, 'Volver').click()]) {
    await button(app, /^Elegir/)
      .first()
      .click();
    await app.getByRole('searchbox').waitFor();
    await close();
    await expect(app.getByRole('heading', { name: 'Comparar' })).toBeVisible();
  }
});

test("clearing the sheet keeps the species, and a record's alternatives say which are not for it", async ({ app }) => {
  await button(app, 'Bovino').click();
  await search(app, 'meloxicam');
  await button(app, 'Filtros avanzados').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Quitar filtros' }).click();
  await button(app, 'Ver 1 medicamento').click();
  await cards(app).click();
  await expect(app.getByRole('button', { name: /PARA PERROS.*Bovino: no es especie de destino/ })).toBeVisible();
});

test('a submitted search is in Historial, and runs again from there', async ({ app }) => {
  await search(app, 'secademo');
  await app.getByRole('searchbox').press('Enter');
  await button(app, 'Borrar el texto').click();
  await openTab(app, 'Mis datos');
  await openTab(app, 'Historial');
  await app.getByRole('button', { name: /^«secademo»/ }).click();
  await expect(cards(app)).toHaveText([/^SECADEMO/]);
});

test('a query past the limit is refused with the reason', async ({ app }) => {
  await search(app, 'a'.repeat(100_000));
  await expect(shown(app, 'más de 200 caracteres')).toBeVisible();
});
