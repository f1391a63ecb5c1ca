import bee from '@lucide/lab/dist/esm/icons/bee';
import cowHead from '@lucide/lab/dist/esm/icons/cow-head';
import horseHead from '@lucide/lab/dist/esm/icons/horse-head';
import pig from '@lucide/lab/dist/esm/icons/pig';
import { animalOf, type BroadGroup, type Species } from '@vdr/catalogue';
import type { IconNode, LucideIcon, LucideProps } from 'lucide-react-native';
import { createElement, forwardRef } from 'react';

import { Bird, Cat, Dog, Fish, PawPrint, Rabbit } from '../kit/icons';

// Any icon draws the nodes that it is given, and the helper that makes one is only exported from the package's root.
const fromLab = (node: IconNode): LucideIcon =>
  forwardRef(function LabIcon(props: LucideProps, _ref) {
    const drawing = { icon: { node, size: 24 } };
    return createElement(PawPrint, { ...props, ...drawing });
  });

const BY_GROUP: Record<BroadGroup, LucideIcon> = {
  companion: Bird,
  ruminants: fromLab(cowHead),
  porcine: fromLab(pig),
  equine: fromLab(horseHead),
  poultry: Bird,
  other: PawPrint,
};

const BY_ANIMAL = new Map([
  ['perros', Dog],
  ['gatos', Cat],
  ['conejos', Rabbit],
  ['liebre', Rabbit],
  ['peces', Fish],
  ['abejas', fromLab(bee)],
]);

const icons = new WeakMap<Species, LucideIcon>();

export function speciesIcon(species: Species): LucideIcon {
  const icon = icons.get(species) ?? BY_ANIMAL.get(animalOf(species)) ?? BY_GROUP[species.groupCode];
  icons.set(species, icon);
  return icon;
}
