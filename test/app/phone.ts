// Hermes has none of these, so code that leans on one must fail here too.
for (const missing of ["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat"]) {
  Reflect.deleteProperty(Intl, missing)
}
