// Removes what Node has and Hermes lacks, so that a screen test fails where a device would.
const MISSING_INTL_MEMBERS = [
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'supportedValuesOf',
];

for (const name of MISSING_INTL_MEMBERS) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(globalThis, 'crypto');
