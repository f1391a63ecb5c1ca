import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';
import { expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../../../..');
const SOURCES = ['apps/mobile/{app,src}/**/*.{ts,tsx}', 'packages/catalogue/src/{view,changes}/*.ts'];
const SHOWN = /^(label|title|placeholder|detail|reason|text|body|hint|message|aria-label|accessib\w*(Label|Hint))$/;
const SPANISH = /[áéíóúñ¿¡«]|\b(el|la|los|las|del?|en|con|sin|para|que|una?)\b /i;
const SENTENCE = /^[A-Z][a-z]+\b/;

function isShown(node) {
  const { parent } = node;
  if (ts.isJsxText(node)) return true;
  if (ts.isJsxAttribute(parent) || ts.isPropertyAssignment(parent)) return SHOWN.test(parent.name.getText());
  if (ts.isCallExpression(parent)) return /^(showToast|withUndo)$/.test(parent.expression.getText());
  if (ts.isJsxExpression(parent) && !ts.isJsxAttribute(parent.parent)) return true;
  return (
    !ts.isStatement(parent) &&
    !ts.isBinaryExpression(parent) &&
    ts.isExpression(parent) &&
    !ts.isJsxElement(parent) &&
    !ts.isJsxFragment(parent) &&
    isShown(parent)
  );
}

/** The words for users that a source file holds. */
function strayText(name, source) {
  const found = [];
  (function visit(node) {
    const isText = ts.isJsxText(node) || ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node);
    const text = isText ? node.text.trim() : '';
    const isWords = ts.isJsxText(node)
      ? /\p{L}/u.test(text)
      : SPANISH.test(text) || (SENTENCE.test(text) && isShown(node));
    if (isWords) found.push(`${name}: ${text}`);
    ts.forEachChild(node, visit);
  })(ts.createSourceFile(name, source, ts.ScriptTarget.Latest, true));
  return found;
}

test.each([
  '<Text>Hola</Text>',
  '<Text>{done ? "Listo" : other}</Text>',
  '<Button label="Save" />',
  'showToast(`Guardado ${name}`)',
  'const title = "sin conexión"',
])('the check finds the words in %s', (source) => expect(strayText('sample.tsx', source)).toHaveLength(1));

test('all that the user reads is in a messages module', () => {
  const files = globSync(SOURCES, { cwd: ROOT }).filter((file) => !/\.test\.|\bmessages\b/.test(file));
  expect(files.length).toBeGreaterThan(100);
  expect(files.flatMap((file) => strayText(file, readFileSync(join(ROOT, file), 'utf8')))).toEqual([]);
});
