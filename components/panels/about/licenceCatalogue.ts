import type { LicenceCatalogue } from '../../../types/licence';

const catalogue: LicenceCatalogue = require('../../../assets/data/licences.json');

export const LIBRARIES = catalogue.libraries;

/** Looks up an untrusted name, such as a route parameter. */
export function findLicenceParagraphs(name: string): string[] | undefined {
  const entry = [...catalogue.assets, ...LIBRARIES].find((candidate) => candidate.name === name);
  return entry && catalogue.texts[entry.textIndex].split('\n');
}
