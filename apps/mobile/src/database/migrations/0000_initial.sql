CREATE TABLE `plan_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`slot` text NOT NULL,
	`recipe_id` text,
	`free_text` text,
	`servings` integer NOT NULL,
	`is_skipped` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `plan_entries_date` ON `plan_entries` (`date`);--> statement-breakpoint
CREATE INDEX `plan_entries_recipe` ON `plan_entries` (`recipe_id`);--> statement-breakpoint
CREATE TABLE `changed_prices` (
	`key` text PRIMARY KEY NOT NULL,
	`last_recipe_id` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ingredient_prices` (
	`key` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`package_size` text,
	`quantity` real NOT NULL,
	`unit` text NOT NULL,
	`base_quantity` real NOT NULL,
	`price` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ingredient_prices_name` ON `ingredient_prices` (`name_key`,`key`);--> statement-breakpoint
CREATE TABLE `ingredients` (
	`id` text PRIMARY KEY NOT NULL,
	`recipe_id` text NOT NULL,
	`position` integer NOT NULL,
	`original_line` text NOT NULL,
	`group` text,
	`quantity` real,
	`quantity_max` real,
	`unit` text NOT NULL,
	`name` text NOT NULL,
	`package_size` text,
	`preparation` text,
	`cost` integer,
	`price_key` text,
	`base_quantity` real NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `ingredients_recipe` ON `ingredients` (`recipe_id`,`position`,`price_key`,`base_quantity`,`cost`);--> statement-breakpoint
CREATE INDEX `ingredients_price` ON `ingredients` (`price_key`,`recipe_id`);--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`title_key` text NOT NULL,
	`search_text` text NOT NULL,
	`tag_tokens` text NOT NULL,
	`servings` integer NOT NULL,
	`source` text NOT NULL,
	`source_url` text,
	`source_url_key` text,
	`image_url` text,
	`language` text,
	`total_minutes` integer,
	`cost_estimate` integer,
	`cost_sort_key` real DEFAULT 0 NOT NULL,
	`cook_count` integer DEFAULT 0 NOT NULL,
	`dietary_tags` text NOT NULL,
	`skill` text,
	`is_favorite` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `recipes_recent` ON `recipes` (`created_at`,`id`,`is_favorite`,`tag_tokens`,`title_key`,`search_text`);--> statement-breakpoint
CREATE INDEX `recipes_most_cooked` ON `recipes` (`cook_count`,`created_at`,`id`,`is_favorite`,`tag_tokens`,`title_key`,`search_text`);--> statement-breakpoint
CREATE INDEX `recipes_cheapest` ON `recipes` (`cost_sort_key`,`id`,`is_favorite`,`tag_tokens`,`title_key`,`search_text`);--> statement-breakpoint
CREATE INDEX `recipes_title` ON `recipes` (`title_key`);--> statement-breakpoint
CREATE INDEX `recipes_source_url` ON `recipes` (`source_url_key`);--> statement-breakpoint
CREATE INDEX `recipes_tags` ON `recipes` (`dietary_tags`);--> statement-breakpoint
CREATE TABLE `steps` (
	`id` text PRIMARY KEY NOT NULL,
	`recipe_id` text NOT NULL,
	`position` integer NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `steps_recipe` ON `steps` (`recipe_id`,`position`);--> statement-breakpoint
CREATE TABLE `restored_preferences` (
	`preferences` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`recipe_id` text,
	`plan_entry_id` text,
	`cooked_at` text NOT NULL,
	`day` text NOT NULL,
	`servings` integer NOT NULL,
	`home_cost` integer NOT NULL,
	`outside_price` integer NOT NULL,
	`comparison` text NOT NULL,
	`savings` integer NOT NULL,
	`note` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`plan_entry_id`) REFERENCES `plan_entries`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `meals_day` ON `meals` (`day`,`cooked_at`,`id`,`savings`,`name_key`);--> statement-breakpoint
CREATE INDEX `meals_name` ON `meals` (`name_key`,`cooked_at`,`savings`);--> statement-breakpoint
CREATE INDEX `meals_recipe` ON `meals` (`recipe_id`,`cooked_at`,`savings`);--> statement-breakpoint
CREATE INDEX `meals_plan_entry` ON `meals` (`plan_entry_id`);--> statement-breakpoint
CREATE TABLE `stamp_books` (
	`id` text PRIMARY KEY NOT NULL,
	`size` integer NOT NULL,
	`treat_name` text NOT NULL,
	`state` text NOT NULL,
	`started_at` text NOT NULL,
	`redeemed_at` text,
	`savings` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stamp_books_one_unredeemed` ON `stamp_books` ((redeemed_at IS NULL)) WHERE redeemed_at IS NULL;--> statement-breakpoint
CREATE INDEX `stamp_books_redeemed` ON `stamp_books` (`redeemed_at`,`id`);--> statement-breakpoint
CREATE TABLE `stamps` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text,
	`meal_id` text NOT NULL,
	`day` text NOT NULL,
	`glyph` text NOT NULL,
	`awarded_at` text NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `stamp_books`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stamps_mealId_unique` ON `stamps` (`meal_id`);--> statement-breakpoint
CREATE INDEX `stamps_book` ON `stamps` (`book_id`,`awarded_at`);--> statement-breakpoint
CREATE INDEX `stamps_day` ON `stamps` (`day`);--> statement-breakpoint
CREATE TABLE `aisle_corrections` (
	`name_key` text PRIMARY KEY NOT NULL,
	`aisle` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `manual_shopping_items` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`line` text NOT NULL,
	`is_checked` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `manual_shopping_items_date` ON `manual_shopping_items` (`date`);--> statement-breakpoint
CREATE TABLE `shopping_checks` (
	`date` text NOT NULL,
	`ingredient_key` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` real,
	PRIMARY KEY(`date`, `ingredient_key`, `unit`)
);
--> statement-breakpoint
CREATE TABLE `staples` (
	`name_key` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
