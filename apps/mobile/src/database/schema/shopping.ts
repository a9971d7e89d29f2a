import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'
import { AISLES } from '../../domain/shopping/aisle'

// Planned items are computed from the plan and never stored. Rows are dated by
// day instead of by week, so they survive a change of the first weekday.

export const manualShoppingItems = sqliteTable(
  'manual_shopping_items',
  {
    id: text().primaryKey(),
    /** A day of the week whose list holds the item. */
    date: text().notNull(),
    /** The text as typed, such as "2 l milk". */
    line: text().notNull(),
    isChecked: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('manual_shopping_items_date').on(table.date)]
)

/** The quantity of a planned item that was checked off for one day's meals. */
export const shoppingChecks = sqliteTable(
  'shopping_checks',
  {
    date: text().notNull(),
    /** `getIngredientKey` of the name and package size. */
    ingredientKey: text().notNull(),
    unit: text().notNull(),
    quantity: real(),
  },
  (table) => [
    primaryKey({ columns: [table.date, table.ingredientKey, table.unit] }),
  ]
)

export const aisleCorrections = sqliteTable('aisle_corrections', {
  /** `getIngredientKey` of the name alone. */
  nameKey: text().primaryKey(),
  aisle: text({ enum: AISLES }).notNull(),
})

/** Ingredients that the cook always has, which plans do not add to a list. */
export const staples = sqliteTable('staples', {
  /** `getIngredientKey` of the name alone. */
  nameKey: text().primaryKey(),
  name: text().notNull(),
})
