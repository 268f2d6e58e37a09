CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`panel_id` text NOT NULL,
	`name` text NOT NULL,
	`mime_type` text NOT NULL,
	`bytes` text NOT NULL,
	FOREIGN KEY (`panel_id`) REFERENCES `blood_panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_by_panel` ON `attachments` (`panel_id`);--> statement-breakpoint
CREATE TABLE `blood_markers` (
	`panel_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	`ref_low` real,
	`ref_high` real,
	PRIMARY KEY(`panel_id`, `position`),
	FOREIGN KEY (`panel_id`) REFERENCES `blood_panels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `blood_panels` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`lab` text,
	`attachment_key` text
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`used_metrics` text DEFAULT '[]' NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chat_by_time` ON `chat_messages` (`created_at`);--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`date` text NOT NULL,
	`factor` text NOT NULL,
	`value` integer NOT NULL,
	PRIMARY KEY(`date`, `factor`)
);
--> statement-breakpoint
CREATE TABLE `own_factors` (
	`name` text PRIMARY KEY NOT NULL,
	`counted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`time` integer NOT NULL,
	`name` text NOT NULL,
	`kcal` integer,
	`protein` real,
	`carbs` real,
	`fat` real,
	`grams` real,
	`method` text NOT NULL,
	`barcode` text,
	`lookup` text
);
--> statement-breakpoint
CREATE INDEX `meals_by_date` ON `meals` (`date`);--> statement-breakpoint
CREATE INDEX `meals_by_lookup` ON `meals` (`lookup`);--> statement-breakpoint
CREATE TABLE `remembered_barcodes` (
	`gtin` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kcal` integer NOT NULL,
	`protein` real,
	`carbs` real,
	`fat` real,
	`grams` real
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`birth_year` integer NOT NULL,
	`max_heart_rate` integer,
	`units` text DEFAULT 'metric' NOT NULL,
	`ai_consent` integer DEFAULT false NOT NULL,
	`ai_consent_at` integer,
	`health_connected` integer DEFAULT false NOT NULL,
	`sample_zone` text
);
--> statement-breakpoint
CREATE TABLE `imports` (
	`id` integer PRIMARY KEY NOT NULL,
	`exported_at` integer NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`sources` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `packs` (
	`utc_day` integer NOT NULL,
	`origin` text NOT NULL,
	`part` text NOT NULL,
	`reach` integer NOT NULL,
	`header` text NOT NULL,
	`readings` text NOT NULL,
	PRIMARY KEY(`utc_day`, `origin`, `part`)
);
--> statement-breakpoint
CREATE TABLE `record_ids` (
	`type` text NOT NULL,
	`utc_day` integer NOT NULL,
	`hashes` text NOT NULL,
	PRIMARY KEY(`type`, `utc_day`)
);
--> statement-breakpoint
CREATE TABLE `sync_positions` (
	`type` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`goal_day` integer NOT NULL,
	`oldest_day` integer NOT NULL,
	`newest_day` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `zone_sightings` (
	`at` integer PRIMARY KEY NOT NULL,
	`zone` text NOT NULL,
	`seen_by` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `corrections` (
	`date` text PRIMARY KEY NOT NULL,
	`correction` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `digests` (
	`day` integer PRIMARY KEY NOT NULL,
	`digest` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `score_changes` (
	`id` integer PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`figure` text NOT NULL,
	`from` integer,
	`to` integer,
	`time` integer NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `score_changes_by_date` ON `score_changes` (`date`);--> statement-breakpoint
CREATE TABLE `scores` (
	`day` integer PRIMARY KEY NOT NULL,
	`has_records` integer DEFAULT false NOT NULL,
	`recovery` integer,
	`score` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scoring` (
	`id` integer PRIMARY KEY NOT NULL,
	`built_with` text,
	`changed_from` integer,
	`offsets` text DEFAULT '[]' NOT NULL,
	`offsets_key` text,
	`labelled_until` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `seen_scores` (
	`day` integer PRIMARY KEY NOT NULL,
	`recovery` integer DEFAULT false NOT NULL,
	`sleep` integer DEFAULT false NOT NULL
);
