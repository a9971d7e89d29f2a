import { sql } from 'drizzle-orm'
import {
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import type { DishGlyph } from '../../domain/dishGlyph'
import { COMPARISONS } from '../../domain/savings/meal'
import { planEntries } from './planner'
import { recipes } from './recipes'

export const meals = sqliteTable(
  'meals',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** Derived: `deriveMealColumns`. For search and for grouping by dish. */
    nameKey: text().notNull(),
    recipeId: text().references(() => recipes.id, { onDelete: 'set null' }),
    planEntryId: text().references(() => planEntries.id, {
      onDelete: 'set null',
    }),
    cookedAt: text().notNull(),
    /** The local calendar day of `cookedAt`, where the meal was logged. */
    day: text().notNull(),
    servings: integer().notNull(),
    homeCost: integer().notNull(),
    outsidePrice: integer().notNull(),
    comparison: text({ enum: COMPARISONS }).notNull(),
    /** Derived: `deriveMealColumns`. */
    savings: integer().notNull(),
    note: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    // Covers the order, the search and the sums of the history.
    index('meals_day').on(
      table.day,
      table.cookedAt,
      table.id,
      table.savings,
      table.nameKey
    ),
    index('meals_name').on(table.nameKey, table.cookedAt, table.savings),
    index('meals_recipe').on(table.recipeId, table.cookedAt, table.savings),
    index('meals_plan_entry').on(table.planEntryId),
  ]
)

export const stampBooks = sqliteTable(
  'stamp_books',
  {
    id: text().primaryKey(),
    size: integer().notNull(),
    treatName: text().notNull(),
    state: text({ enum: ['filling', 'full', 'redeemed'] }).notNull(),
    startedAt: text().notNull(),
    redeemedAt: text(),
    /** The savings of the book's meals, stored when it is redeemed. */
    savings: integer(),
  },
  (table) => [
    uniqueIndex('stamp_books_one_unredeemed')
      .on(sql`(redeemed_at IS NULL)`)
      .where(sql`redeemed_at IS NULL`),
    index('stamp_books_redeemed').on(table.redeemedAt, table.id),
  ]
)

export const stamps = sqliteTable(
  'stamps',
  {
    id: text().primaryKey(),
    /** Null while the stamp is pending. */
    bookId: text().references(() => stampBooks.id),
    /** No foreign key: a stamp in a redeemed book outlives its meal. */
    mealId: text().notNull().unique(),
    day: text().notNull(),
    glyph: text().$type<DishGlyph>().notNull(),
    awardedAt: text().notNull(),
  },
  (table) => [
    index('stamps_book').on(table.bookId, table.awardedAt),
    index('stamps_day').on(table.day),
  ]
)
