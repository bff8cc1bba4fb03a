// The app formats in the default locale, and the tests expect US English. Node reads LANG only at
// startup, so the constructors supply the default instead.
for (const name of ['Collator', 'DateTimeFormat', 'NumberFormat']) {
  Intl[name] = new Proxy(Intl[name], {
    construct: (Constructor, [locales = 'en-US', options]) => new Constructor(locales, options),
  });
}
