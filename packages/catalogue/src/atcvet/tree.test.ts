import { expect, test } from 'vitest';

import { catalogueOf, record } from '../../test/fixtures.ts';
import { buildAtcvetTable } from './table.ts';

// INVENTED labels and medicines.
const atcvet = Object.entries({
  QP: 'Parásitos',
  QJ01CA04: 'Ficticina',
  'qj ': 'Infecciones',
  QJ01: 'Bacterias',
  Q: 'Todo',
}).map(([code, label]) => ({ code, label }));
const catalogue = await catalogueOf(
  [['QJ01CA04', 'QJ01CR02'], ['QJ01CA04'], ['QJ01CA'], ['QN05CM'], []].map((atcvetCodes, i) =>
    record({ registrationNumber: `${i + 1} ESP`, atcvetCodes }),
  ),
  { atcvet },
);
const tree = await catalogue.atcvet();
const under = (code) => tree.children(code).flatMap((node) => [node, ...under(node.code)]);

test('counts include descendants and each medicine once, and a missing label shows the code', () => {
  expect(under(null).map(({ code, label, count }) => `${code} ${label} ${count}`)).toEqual([
    'QJ Infecciones 3',
    'QJ01 Bacterias 3',
    'QJ01C QJ01C 3',
    'QJ01CA QJ01CA 3',
    'QJ01CA04 Ficticina 2',
    'QJ01CR QJ01CR 1',
    'QJ01CR02 QJ01CR02 1',
    'QN QN 1',
    'QN05 QN05 1',
    'QN05C QN05C 1',
    'QN05CM QN05CM 1',
    'QP Parásitos 0',
  ]);
});

test('a node knows its parent and whether it has children', () => {
  expect(tree.node('QJ01CA')).toMatchObject({ parentCode: 'QJ01C', hasChildren: true });
  expect(tree.node('QP')).toMatchObject({ parentCode: null, hasChildren: false });
  expect([tree.node('QZ'), tree.children('QZ')]).toEqual([undefined, []]);
});

test('the table does not depend on the order of its input', () => {
  const repeated = [...atcvet, { code: 'QP', label: '' }];
  expect(buildAtcvetTable(repeated.toReversed())).toEqual(buildAtcvetTable(repeated));
});
