// Hermes has no Intl.PluralRules. Import this module before `createI18n`, which then installs the polyfill.
Reflect.deleteProperty(Intl, 'PluralRules');
