PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_platters` (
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
	CONSTRAINT "platters_name" CHECK(length("__new_platters"."name") BETWEEN 1 AND 60),
	CONSTRAINT "platters_occasion" CHECK("__new_platters"."occasion" IN ('brunch', 'picnic', 'holiday', 'wedding', 'other')),
	CONSTRAINT "platters_guest_count" CHECK("__new_platters"."guest_count" BETWEEN 1 AND 1000),
	CONSTRAINT "platters_units" CHECK("__new_platters"."units" IN ('metric', 'imperial')),
	CONSTRAINT "platters_event_month" CHECK("__new_platters"."event_month" BETWEEN 1 AND 12),
	CONSTRAINT "platters_portion_pct" CHECK("__new_platters"."portion_pct" > 0 AND "__new_platters"."portion_pct" % 10 = 0)
);
--> statement-breakpoint
INSERT INTO `__new_platters`("id", "name", "search_name", "occasion", "guest_count", "units", "event_month", "portion_pct", "is_favorite", "template_id", "created_at", "updated_at", "modified_at") SELECT "id", "name", "search_name", "occasion", "guest_count", "units", "event_month", "portion_pct", "is_favorite", "template_id", "created_at", "updated_at", "modified_at" FROM `platters`;--> statement-breakpoint
DROP TABLE `platters`;--> statement-breakpoint
ALTER TABLE `__new_platters` RENAME TO `platters`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `platters_updated_at` ON `platters` (`updated_at`,`id`);