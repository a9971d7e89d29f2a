// Removes the APIs that Node has and Hermes lacks, so that a call to one fails
// in a test instead of on a phone.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, name)
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts')
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange')
