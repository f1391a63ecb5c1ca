import type { Species } from '../species/model.ts';

export type Status = 'authorised' | 'suspended' | 'revoked';
export type DocType = 'spc' | 'leaflet';
export type Tissue = 'meat' | 'milk' | 'eggs' | 'honey' | 'other';

/** A calendar day in Madrid, as `2027-01-05`. */
export type IsoDate = string;
export type IsoDateTime = string;

/** A row that the agency ties to one species. A `null` code means every target species. */
export interface ForSpecies {
  speciesCode: string | null;
}

export interface Composition {
  substance: string;
  /** As the agency gives it: a number with a decimal point, or free text such as `10E5,5`. */
  amount: string | null;
  unit: string | null;
  /** The "per 1 ml" basis, from the nomenclátor. Both are set or both are `null`. */
  perAmount: string | null;
  perUnit: string | null;
}

export interface Term extends ForSpecies {
  term: string;
}

export interface Contraindication extends Term {
  /** Set where the term is just a species' name, which means "do not use in". */
  excludedSpecies: Species | null;
}

export interface AdverseReaction extends Term {
  /** The agency's wording, and its order: 1 is the commonest. */
  frequency: { label: string; rank: number } | null;
}

export interface WithdrawalPeriod extends ForSpecies {
  /** The agency's word: `Carne`, `Hígado`. */
  tissue: string | null;
  /** As the agency gives it. `null` is a gap, never zero. */
  amount: string | null;
  /** The agency's word: `Días`, `Horas`, `Grados-día`. */
  unit: string | null;
  route: string | null;
  form: string | null;
}

export interface Dose extends ForSpecies {
  category: string | null;
  route: string | null;
  indication: string | null;
  dose: string;
}

export interface ShelfLife {
  afterOpening: string[];
  afterReconstitution: string[];
}

export interface Pack {
  nationalCode: string;
  /** The pack's description, without the medicine's name in front. */
  label: string;
  status: Status;
  marketed: boolean;
}

export interface SupplyProblem {
  /** `null` where the agency flags the medicine but lists no pack. */
  nationalCode: string | null;
  since: IsoDate | null;
  until: IsoDate | null;
  note: string | null;
}

/** What is known of the file behind `spcUrl` or `leafletUrl`. */
export interface DocumentEdition {
  /** The agency's date for the file. */
  publishedAt: IsoDateTime | null;
  /** SHA-256, in hex, of the last file that could be read, which is the one that `DocText` comes from. */
  fileHash: string | null;
  /** Set while the agency has a newer file than that one, which could not be read. */
  superseded?: true;
  /** Moves only when both the file and its words change. `null` until the document first has text. */
  revision: string | null;
}

/** Where a section of the SPC is, and its words where they can be quoted safely. */
export interface SpcSection {
  /** `null` where the document has the section more than once. */
  page: number | null;
  text: string | null;
}

export interface MedicineRecord {
  /** The registration number, made safe for routes and file names by `medicineId`. */
  id: string;
  registrationNumber: string;
  /** The first marketed pack's, else the first pack's. */
  nationalCode: string | null;
  name: string;
  otherNames: string[];
  holder: string | null;
  marketer: string | null;
  /** Several in a kit. */
  forms: string[];
  routes: string[];
  /** The agency's wording: `FARMACOLOGICO`, `INMUNOLOGICO`. */
  kind: string | null;
  status: Status;
  /** When it was suspended or revoked. */
  statusSince: IsoDate | null;
  authorisedOn: IsoDate | null;
  marketed: boolean;
  /** `null` where the agency does not say. */
  prescription: boolean | null;
  antibiotic: boolean;
  narcotic: boolean;
  psychotropic: boolean;
  /** Who may give it, in the agency's wording. */
  administration: { label: string; vetOnly: boolean } | null;
  /** The medicine's own codes. */
  atcvetCodes: string[];
  /** Labels of those codes and of their ancestors, as far as the agency gives them. */
  atcvetLabels: Record<string, string>;
  /** The target species. */
  speciesCodes: string[];
  /** The targets and every other species that a row's `speciesCode` cites, so that a record reads on its own. */
  species: Species[];
  composition: Composition[];
  excipients: Composition[];
  indications: Term[];
  contraindications: Contraindication[];
  interactions: Term[];
  adverseReactions: AdverseReaction[];
  withdrawalPeriods: WithdrawalPeriod[];
  /** `null`, here and in `shelfLife`, where the nomenclátor was never read for this medicine. */
  doses: Dose[] | null;
  shelfLife: ShelfLife | null;
  packs: Pack[];
  supplyProblems: SupplyProblem[];
  officialUrl: string;
  spcUrl: string | null;
  leafletUrl: string | null;
  assessmentUrl: string | null;
  editions: Partial<Record<DocType, DocumentEdition>>;
  /** Empty unless the current SPC was read. */
  spcSections: { dosing?: SpcSection; withdrawal?: SpcSection };
  contentHash: string;
  /** The night on which `contentHash` last moved. */
  updatedAt: IsoDate;
  /** Set only while the agency fails to serve this medicine: when this copy was read. */
  copiedAt: IsoDateTime | null;
}

/** A record before the publisher has hashed and dated it. */
export type RecordContent = Omit<MedicineRecord, 'contentHash' | 'updatedAt'>;

/** The text of a medicine's documents: one string for each page, in order. */
export type DocText = Partial<Record<DocType, string[]>>;
