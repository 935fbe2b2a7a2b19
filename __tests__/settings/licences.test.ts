import { findLicenceParagraphs } from '../../components/panels/about/licenceCatalogue';
import { aboutStrings } from '../../constants/strings';
import { dependencies } from '../../package.json';

const lacksLicence = (name: string) => findLicenceParagraphs(name) === undefined;

test('every credit has a licence text', () => {
  const names = [...aboutStrings.dataCredits, ...aboutStrings.artCredits].map(({ name }) => name);

  expect(names.filter(lacksLicence)).toEqual([]);
});

test('every runtime dependency has a licence text', () => {
  expect(Object.keys(dependencies).filter(lacksLicence)).toEqual([]);
});

test('a font licence runs from its copyright notice to its disclaimer', () => {
  expect(findLicenceParagraphs('Klee One')?.join(' ')).toMatch(
    /^Copyright 2020 The Klee Project Authors.*SIL OPEN FONT LICENSE.*IN THE FONT SOFTWARE\.$/,
  );
});
