CREATE TABLE `platters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`search_name` text NOT NULL,
	`occasion` text NOT NULL,
	`guest_count` integer NOT NULL,
	`units` text NOT NULL,
	`event_month` integer,
	`portion_pct` integer NOT NULL,
	`is_favorite` integer NOT NULL,
	`template_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`modified_at` text NOT NULL,
	CONSTRAINT "platters_name" CHECK(length("platters"."name") BETWEEN 1 AND 60),
	CONSTRAINT "platters_occasion" CHECK("platters"."occasion" IN ('brunch', 'picnic', 'holiday', 'wedding', 'other')),
	CONSTRAINT "platters_guest_count" CHECK("platters"."guest_count" BETWEEN 1 AND 500),
	CONSTRAINT "platters_units" CHECK("platters"."units" IN ('metric', 'imperial')),
	CONSTRAINT "platters_event_month" CHECK("platters"."event_month" BETWEEN 1 AND 12),
	CONSTRAINT "platters_portion_pct" CHECK("platters"."portion_pct" > 0 AND "platters"."portion_pct" % 10 = 0)
);
--> statement-breakpoint
CREATE INDEX `platters_updated_at` ON `platters` (`updated_at`,`id`);--> statement-breakpoint
CREATE TABLE `zones` (
	`id` text NOT NULL,
	`platter_id` text NOT NULL,
	`position` integer NOT NULL,
	`fruit_id` text,
	`share_pct` integer NOT NULL,
	PRIMARY KEY(`platter_id`, `position`),
	FOREIGN KEY (`platter_id`) REFERENCES `platters`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "zones_position" CHECK("zones"."position" BETWEEN 0 AND 11),
	CONSTRAINT "zones_share_pct" CHECK("zones"."share_pct" BETWEEN 5 AND 100)
);
--> statement-breakpoint
CREATE TABLE `season_overrides` (
	`fruit_id` text NOT NULL,
	`region` text,
	`season_months` text NOT NULL,
	`fetched_at` text NOT NULL,
	CONSTRAINT "season_overrides_region" CHECK("season_overrides"."region" IN ('north-america', 'europe', 'australia-nz'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `season_overrides_fruit_region` ON `season_overrides` (`fruit_id`,`region`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`default_guest_count` integer NOT NULL,
	`units` text NOT NULL,
	`region` text NOT NULL,
	`modified_at` text,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_default_guest_count" CHECK("settings"."default_guest_count" BETWEEN 1 AND 500),
	CONSTRAINT "settings_units" CHECK("settings"."units" IN ('metric', 'imperial')),
	CONSTRAINT "settings_region" CHECK("settings"."region" IN ('north-america', 'europe', 'australia-nz'))
);
--> statement-breakpoint
CREATE TABLE `shop_units` (
	`fruit_id` text PRIMARY KEY NOT NULL,
	`unit_label` text NOT NULL,
	`unit_weight_g` integer NOT NULL,
	`price_minor` integer,
	`currency_code` text,
	`modified_at` text NOT NULL,
	CONSTRAINT "shop_units_unit_label" CHECK("shop_units"."unit_label" IN ('each', 'punnet', 'bunch', 'bag', 'case')),
	CONSTRAINT "shop_units_unit_weight_g" CHECK("shop_units"."unit_weight_g" > 0),
	CONSTRAINT "shop_units_price_minor" CHECK("shop_units"."price_minor" >= 0),
	CONSTRAINT "shop_units_currency_code" CHECK(("shop_units"."price_minor" IS NULL) = ("shop_units"."currency_code" IS NULL))
);
--> statement-breakpoint
CREATE TABLE `item_sources` (
	`list_id` text NOT NULL,
	`item_id` text NOT NULL,
	`platter_id` text NOT NULL,
	`position` integer NOT NULL,
	`edible_weight_mg` integer NOT NULL,
	PRIMARY KEY(`list_id`, `item_id`, `platter_id`),
	FOREIGN KEY (`list_id`,`item_id`) REFERENCES `shopping_items`(`list_id`,`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`list_id`,`platter_id`) REFERENCES `list_sources`(`list_id`,`platter_id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "item_sources_edible_weight_mg" CHECK("item_sources"."edible_weight_mg" >= 0)
);
--> statement-breakpoint
CREATE INDEX `item_sources_list_platter` ON `item_sources` (`list_id`,`platter_id`);--> statement-breakpoint
CREATE TABLE `list_sources` (
	`list_id` text NOT NULL,
	`platter_id` text NOT NULL,
	`platter_name` text NOT NULL,
	`position` integer NOT NULL,
	PRIMARY KEY(`list_id`, `platter_id`),
	FOREIGN KEY (`list_id`) REFERENCES `shopping_lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `list_sources_platter_id` ON `list_sources` (`platter_id`);--> statement-breakpoint
CREATE TABLE `shopping_items` (
	`list_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`quantity_units` integer NOT NULL,
	`checked` integer NOT NULL,
	`name` text,
	`fruit_id` text,
	`unit_label` text,
	`unit_weight_g` integer,
	`computed_units` integer DEFAULT 0 NOT NULL,
	`increase_units` integer DEFAULT 0 NOT NULL,
	`is_manual` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`list_id`, `id`),
	FOREIGN KEY (`list_id`) REFERENCES `shopping_lists`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "shopping_items_kind" CHECK(("shopping_items"."fruit_id" IS NULL) <> ("shopping_items"."name" IS NULL)),
	CONSTRAINT "shopping_items_unit" CHECK("shopping_items"."fruit_id" IS NULL OR ("shopping_items"."unit_label" IS NOT NULL AND "shopping_items"."unit_weight_g" IS NOT NULL)),
	CONSTRAINT "shopping_items_name" CHECK(length("shopping_items"."name") BETWEEN 1 AND 60),
	CONSTRAINT "shopping_items_unit_label" CHECK("shopping_items"."unit_label" IN ('each', 'punnet', 'bunch', 'bag', 'case')),
	CONSTRAINT "shopping_items_unit_weight_g" CHECK("shopping_items"."unit_weight_g" > 0),
	CONSTRAINT "shopping_items_counts" CHECK(min("shopping_items"."quantity_units", "shopping_items"."computed_units", "shopping_items"."increase_units") >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `shopping_items_list_fruit` ON `shopping_items` (`list_id`,`fruit_id`);--> statement-breakpoint
CREATE TABLE `shopping_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`units` text NOT NULL,
	`created_at` text NOT NULL,
	`modified_at` text NOT NULL,
	CONSTRAINT "shopping_lists_name" CHECK(length("shopping_lists"."name") BETWEEN 1 AND 60),
	CONSTRAINT "shopping_lists_units" CHECK("shopping_lists"."units" IN ('metric', 'imperial'))
);
--> statement-breakpoint
CREATE INDEX `shopping_lists_created_at` ON `shopping_lists` (`created_at`,`id`);