import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'

export const ingredientPrices = sqliteTable(
  'ingredient_prices',
  {
    /** Derived: `derivePriceColumns`. */
    key: text().primaryKey(),
    name: text().notNull(),
    /** Derived: `derivePriceColumns`. The folded name. */
    nameKey: text().notNull(),
    packageSize: text(),
    quantity: real().notNull(),
    unit: text().notNull(),
    /** Derived: `derivePriceColumns`. */
    baseQuantity: real().notNull(),
    price: integer().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('ingredient_prices_name').on(table.nameKey, table.key)]
)

/**
 * Prices that `recipes.costSortKey` does not reflect yet. One price can affect
 * most recipes, so `applyChangedPriceBatch` updates them a batch at a time.
 */
export const changedPrices = sqliteTable('changed_prices', {
  key: text().primaryKey(),
  /** The recipes up to this id have been updated. */
  lastRecipeId: text().notNull().default(''),
})
