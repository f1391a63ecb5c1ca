import { create } from 'zustand';

import { EMPTY_COMPARISON, withMedicine, type Comparison, type Slot } from '@/domain/comparison-rules';

export const useComparison = create<Comparison>(() => EMPTY_COMPARISON);

export const compare = (medicineId: string, slot?: Slot): void =>
  useComparison.setState((comparison) => withMedicine(comparison, medicineId, slot));
