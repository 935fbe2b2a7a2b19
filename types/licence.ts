export interface LicenceEntry {
  /** Unique in the catalogue. */
  name: string;
  /** An SPDX expression. */
  licenceId: string;
  /** An index into `LicenceCatalogue.texts`. */
  textIndex: number;
}

/** The contents of assets/data/licences.json. */
export interface LicenceCatalogue {
  /** Data, fonts and icons, which About credits one by one. */
  assets: LicenceEntry[];
  libraries: LicenceEntry[];
  /** Each distinct text once, with a line break between paragraphs. */
  texts: string[];
}
