import type { Place, PlaceQuery } from '../schemas/placeSchemas.ts';
import { readDataFile, type BundledRegion, type BundledTown } from './placeData.ts';
import { getRegions } from './regionIndex.ts';
import { toSearchText } from '../rules/searchText.ts';

interface SearchEntry {
  place: Place;
  searchNames: string[];
  /** The names of the place's region and country, which can narrow a search: "Castro, Chile". */
  contextText: string;
  population: number;
}

/** A whole name outranks a longer name that starts the same, unless that place is this much larger. */
const EXACT_MATCH_WEIGHT = 200;
const NAME_START_WEIGHT = 4;
const INDEX_PREFIX_LENGTH = 2;

const countryNames = ['en', 'es'].map((locale) => new Intl.DisplayNames(locale, { type: 'region' }));
const contextTextByKey = new Map<BundledRegion | string, string>();
let entriesByPrefix: Map<string, SearchEntry[]> | undefined;

function getContextText(countryCode: string, region: BundledRegion | undefined): string {
  const key = region ?? countryCode;
  const contextText =
    contextTextByKey.get(key) ??
    toSearchText([countryCode, ...countryNames.map((names) => names.of(countryCode))].join(' ')) +
      (region?.searchNames.join('') ?? '');
  contextTextByKey.set(key, contextText);
  return contextText;
}

function createRegionEntry(region: BundledRegion, index: number): SearchEntry {
  const { countryCode, adminName, center, searchNames, population } = region;
  return {
    place: { id: `region-${index}`, type: 'region', name: adminName, countryCode, adminName, ...center },
    searchNames,
    contextText: getContextText(countryCode, region),
    population,
  };
}

function createTownEntry(town: BundledTown, index: number): SearchEntry {
  const [name, searchName, countryCode, regionIndex, lat, lng, population] = town;
  const region = regionIndex === null ? undefined : getRegions()[regionIndex];
  return {
    place: {
      id: `town-${index}`,
      type: 'town',
      name,
      countryCode,
      adminName: region?.adminName ?? null,
      lat,
      lng,
    },
    searchNames: [searchName],
    contextText: getContextText(countryCode, region),
    population,
  };
}

function buildIndex(): Map<string, SearchEntry[]> {
  const index = new Map<string, SearchEntry[]>();
  const towns = readDataFile<BundledTown>('towns.json.gz');
  for (const entry of [...getRegions().map(createRegionEntry), ...towns.map(createTownEntry)]) {
    const words = entry.searchNames.join('').split(' ').slice(1);
    for (const prefix of new Set(words.map((word) => word.slice(0, INDEX_PREFIX_LENGTH)))) {
      const entries = index.get(prefix) ?? [];
      entries.push(entry);
      index.set(prefix, entries);
    }
  }
  return index;
}

function getScore({ searchNames, population }: SearchEntry, nameText: string): number {
  const size = population + 500;
  if (searchNames.includes(nameText)) return size * EXACT_MATCH_WEIGHT;
  return searchNames.some((name) => name.startsWith(nameText)) ? size * NAME_START_WEIGHT : size;
}

/** Matches word prefixes, ignoring accents and case. The first word must be in the place's own name. */
export function searchPlaces({ q, type, limit }: PlaceQuery): Place[] {
  const terms = toSearchText(q).match(/ \S+/g);
  if (!terms) return [];
  const nameText = toSearchText(q.split(',')[0]);

  entriesByPrefix ??= buildIndex();
  const candidates = entriesByPrefix.get(terms[0].trim().slice(0, INDEX_PREFIX_LENGTH)) ?? [];
  const isInName = (entry: SearchEntry, term: string): boolean =>
    entry.searchNames.some((name) => name.includes(term));

  return candidates
    .filter((entry) => (!type || entry.place.type === type) && isInName(entry, terms[0]))
    .filter((entry) => terms.every((term) => isInName(entry, term) || entry.contextText.includes(term)))
    .map((entry) => ({ place: entry.place, score: getScore(entry, nameText) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, limit)
    .map(({ place }) => place);
}
