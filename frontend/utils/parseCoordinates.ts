import type { Coordinates } from '../geometry/sunPosition';

const DECIMAL = String.raw`-?\d{1,3}(?:\.\d+)?`;
export const MAX_COORDINATE_TEXT_LENGTH = 2000;

/** In order of preference: a Google Maps URL holds both its pin (`!3d…!4d…`) and its viewport centre (`@…`). */
const URL_PATTERNS = [
  `!3d(${DECIMAL})!4d(${DECIMAL})`,
  `[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?(${DECIMAL}),[ +]?(${DECIMAL})`,
  `(?:@|geo:|/(?:search|place)/)(${DECIMAL}),[ +]?(${DECIMAL})`,
  `#map=[\\d.]+/(${DECIMAL})/(${DECIMAL})`,
].map((source) => new RegExp(source));

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, then optional minutes and seconds; unit marks have been replaced by spaces. */
const ANGLE = `(-?${NUMBER}(?: ${NUMBER}){0,2})`;
/** `O` is Spanish for west (oeste). */
const HEMISPHERE = '([NSEWO])';
const SUFFIX_PATTERN = new RegExp(`^${ANGLE} ?${HEMISPHERE}[ ,]*${ANGLE} ?${HEMISPHERE}$`);
const PREFIX_PATTERN = new RegExp(`^${HEMISPHERE} ?${ANGLE}[ ,]*${HEMISPHERE} ?${ANGLE}$`);
const SIGNED_PATTERNS = [
  new RegExp(`^${ANGLE} ?, ?${ANGLE}$`),
  new RegExp(`^(-?${NUMBER}) (-?${NUMBER})$`),
  new RegExp(`^(-?\\d+ \\d+ ${NUMBER}) (-?\\d+ \\d+ ${NUMBER})$`),
];

/**
 * Reads a coordinate pair from pasted text: decimal degrees with a decimal point or comma, degrees, minutes
 * and seconds, hemisphere letters, or a map URL. Returns null for other text and for out-of-range values.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) return null;
  const coordinates = parseMapUrl(text) ?? parseAnglePair(normalizeText(text));
  return coordinates && Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180
    ? coordinates
    : null;
}

/** Five decimals resolve about a metre. The output is valid input for `parseCoordinates` in every language. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function parseMapUrl(text: string): Coordinates | null {
  const url = text.replace(/%2C/gi, ',').replace(/%20|%2B/gi, ' ');
  const match = URL_PATTERNS.map((pattern) => pattern.exec(url)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function normalizeText(text: string): string {
  const upperCaseText = text.toUpperCase().replace(/\b(?:LAT|LON|LNG)[A-Z]*[.:= ]*/g, '');
  const hasDecimalCommas = !upperCaseText.includes('.');
  return (hasDecimalCommas ? upperCaseText.replace(/(\d),(\d)/g, '$1.$2') : upperCaseText)
    .replace(/[\u2212\u2013\u2014]/g, '-')
    .replace(/[;/]/g, ',')
    .replace(/[°º˚'′’´"″”()[\]+\s\u200e\u200f]+/g, ' ')
    .trim();
}

function parseAnglePair(text: string): Coordinates | null {
  const suffixed = SUFFIX_PATTERN.exec(text);
  if (suffixed) return combineHemispheres([suffixed[1], suffixed[2]], [suffixed[3], suffixed[4]]);
  const prefixed = PREFIX_PATTERN.exec(text);
  if (prefixed) return combineHemispheres([prefixed[2], prefixed[1]], [prefixed[4], prefixed[3]]);
  const signed = SIGNED_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return signed ? { lat: parseAngle(signed[1]), lng: parseAngle(signed[2]) } : null;
}

function combineHemispheres(...parts: [angleText: string, hemisphere: string][]): Coordinates | null {
  const findAngle = (hemispheres: string): number | null => {
    const part = parts.find(([, hemisphere]) => hemispheres.includes(hemisphere));
    if (!part) return null;
    const angleDeg = parseAngle(part[0]);
    return 'SWO'.includes(part[1]) ? -Math.abs(angleDeg) : angleDeg;
  };
  const lat = findAngle('NS');
  const lng = findAngle('EWO');
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns NaN if the minutes or seconds are 60 or more. */
function parseAngle(angleText: string): number {
  const [degrees, minutes = 0, seconds = 0] = angleText.split(' ').map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (angleText.startsWith('-') ? -1 : 1) * (Math.abs(degrees) + minutes / 60 + seconds / 3600);
}
