import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import backup from './en/backup.json'
import common from './en/common.json'
import cook from './en/cook.json'
import currencies from './en/currencies.json'
import history from './en/history.json'
import imports from './en/imports.json'
import insights from './en/insights.json'
import onboarding from './en/onboarding.json'
import planner from './en/planner.json'
import plus from './en/plus.json'
import prices from './en/prices.json'
import recipes from './en/recipes.json'
import savings from './en/savings.json'
import settings from './en/settings.json'
import shopping from './en/shopping.json'

const translation = {
  backup,
  common,
  cook,
  currencies,
  history,
  imports,
  insights,
  onboarding,
  planner,
  plus,
  prices,
  recipes,
  savings,
  settings,
  shopping,
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation }
  }
}

export const i18n = createInstance()

// Without Intl.PluralRules, which Hermes lacks, i18next applies the English
// rule. A language with other plural forms needs a polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
})
