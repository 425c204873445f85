import type { Wording } from '@graat/domain';

export interface CommonSpecies extends Wording {
  /** The lower bound in kg of auction size 1, 2, 3 and so on. */
  sizesFromKg: number[];
}

/** Size classes from Regulation (EC) 2406/96, annex II, and the Dutch decree BWBR0024361. */
export const COMMON_SPECIES: CommonSpecies[] = [
  { nl: 'Schol', en: 'Plaice', sizesFromKg: [0.6, 0.4, 0.3, 0.15] },
  { nl: 'Tong', en: 'Sole', sizesFromKg: [0.5, 0.35, 0.25, 0.2, 0.12] },
  { nl: 'Schar', en: 'Dab', sizesFromKg: [0.25, 0.13] },
  { nl: 'Bot', en: 'Flounder', sizesFromKg: [0.3, 0.2] },
  { nl: 'Tongschar', en: 'Lemon sole', sizesFromKg: [0.6, 0.35, 0.18] },
  { nl: 'Kabeljauw', en: 'Cod', sizesFromKg: [7, 4, 2, 1, 0.3] },
  { nl: 'Schelvis', en: 'Haddock', sizesFromKg: [1, 0.57, 0.37, 0.17] },
  { nl: 'Koolvis', en: 'Saithe', sizesFromKg: [5, 3, 1.5, 0.3] },
  { nl: 'Wijting', en: 'Whiting', sizesFromKg: [0.5, 0.35, 0.25, 0.11] },
  { nl: 'Haring', en: 'Herring', sizesFromKg: [0.25, 0.125, 0.085, 0.05] },
  { nl: 'Makreel', en: 'Mackerel', sizesFromKg: [0.5, 0.2, 0.1] },
  { nl: 'Zalm', en: 'Salmon', sizesFromKg: [] },
];
