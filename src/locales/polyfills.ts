// Browsers and Node implement every Intl API that i18next uses.
export {};
