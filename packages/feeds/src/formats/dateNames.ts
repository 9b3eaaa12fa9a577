/** Month-name prefixes in English and the European languages that localized feed templates emit. */
const MONTH_PATTERNS = [
  /^(?:jan|jän|ene|gen|янв|sty|oca)/,
  /^(?:feb|f[eé]v|фев|lut|şub)/,
  /^(?:m[aä]r|mrz|mrt|maa|мар)/,
  /^(?:a[pbv]r|апр|kwi|nis)/,
  /^(?:ma[yijg]|mei|ма[йя])/,
  /^(?:jun|juin|giu|июн|cze|haz)/,
  /^(?:jul|juil|lug|июл|lip|tem)/,
  /^(?:aug|ao[uû]|ago|авг|sie|ağu)/,
  /^(?:se[pt]|сен|wrz|eyl)/,
  /^(?:o[cktu]t|окт|paź|eki)/,
  /^(?:nov|ноя|lis|kas)/,
  /^(?:d[eé]c|dez|des|dic|дек|gru|ara)/,
];

/** An ambiguous abbreviation has its RFC 822 meaning, or else the one most common in feeds. */
const ZONES_BY_OFFSET_HOURS: [number, string][] = [
  [-10, 'hst'],
  [-9, 'akst'],
  [-8, 'pst pt akdt'],
  [-7, 'mst mt pdt'],
  [-6, 'cst ct mdt'],
  [-5, 'est et cdt'],
  [-4, 'edt ast'],
  [-3.5, 'nst'],
  [-3, 'adt brt art'],
  [-2.5, 'ndt'],
  [-2, 'brst'],
  [1, 'cet met mez bst west wat'],
  [2, 'cest mest mesz eet sast cat'],
  [3, 'eest msk eat idt trt'],
  [4, 'msd'],
  [5, 'pkt'],
  [5.5, 'ist'],
  [7, 'ict wib'],
  [8, 'awst hkt sgt pht myt'],
  [9, 'jst kst'],
  [9.5, 'acst'],
  [10, 'aest'],
  [10.5, 'acdt'],
  [11, 'aedt'],
  [12, 'nzst'],
  [13, 'nzdt'],
];

export const ZONE_OFFSET_MINUTES = new Map(
  ZONES_BY_OFFSET_HOURS.flatMap(([hours, names]) =>
    names.split(' ').map((name) => [name, hours * 60] as const),
  ),
);

/** Returns the month number (1 to 12) of a lower-case `word`, or 0 when it names no month. */
export function getMonthNumber(word: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1;
}
