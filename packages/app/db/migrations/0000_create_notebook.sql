CREATE TABLE `editor_drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`blend_id` text,
	`target` text NOT NULL,
	`form_values` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`blend_id`) REFERENCES `blends`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`install_id` text NOT NULL,
	`is_pro` integer DEFAULT false NOT NULL,
	`purchase_id` text,
	`restore_code` text,
	`last_checked_at` integer
);
--> statement-breakpoint
CREATE TABLE `feedback_items` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`text` text NOT NULL,
	`app_version` text,
	`status` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cook_progress` (
	`log_id` text PRIMARY KEY NOT NULL,
	`checked_line_keys` text DEFAULT '[]' NOT NULL,
	`step_index` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`log_id`) REFERENCES `cook_logs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `log_adjustments` (
	`log_id` text NOT NULL,
	`sort` integer NOT NULL,
	`adjustment` text NOT NULL,
	PRIMARY KEY(`log_id`, `sort`),
	FOREIGN KEY (`log_id`) REFERENCES `cook_logs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `log_photos` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`log_id` text NOT NULL,
	`path` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`log_id`) REFERENCES `cook_logs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `log_photos_id_unique` ON `log_photos` (`id`);--> statement-breakpoint
CREATE INDEX `log_photos_log` ON `log_photos` (`log_id`);--> statement-breakpoint
CREATE TABLE `ratings` (
	`log_id` text NOT NULL,
	`axis` text NOT NULL,
	`value` integer NOT NULL,
	PRIMARY KEY(`log_id`, `axis`),
	FOREIGN KEY (`log_id`) REFERENCES `cook_logs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `step_timers` (
	`log_id` text NOT NULL,
	`step_index` integer NOT NULL,
	`duration_ms` integer NOT NULL,
	`ends_at` integer,
	`paused_remaining_ms` integer,
	PRIMARY KEY(`log_id`, `step_index`),
	FOREIGN KEY (`log_id`) REFERENCES `cook_logs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `blend_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`blend_id` text NOT NULL,
	`number` integer NOT NULL,
	`base_servings` integer NOT NULL,
	`salt_percent` text NOT NULL,
	`parent_log_id` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`blend_id`) REFERENCES `blends`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`parent_log_id`) REFERENCES `cook_logs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `blend_versions_number` ON `blend_versions` (`blend_id`,`number`);--> statement-breakpoint
CREATE INDEX `blend_versions_parent_log` ON `blend_versions` (`parent_log_id`);--> statement-breakpoint
CREATE TABLE `blends` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`best_log_id` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`best_log_id`) REFERENCES `cook_logs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `blends_best_log` ON `blends` (`best_log_id`);--> statement-breakpoint
CREATE TABLE `cook_logs` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`blend_id` text NOT NULL,
	`version_id` text NOT NULL,
	`cooked_at` integer NOT NULL,
	`status` text NOT NULL,
	`servings` integer NOT NULL,
	`salt_grams` text NOT NULL,
	`comparison_result` text,
	`compared_log_id` text,
	`note` text NOT NULL,
	`note_search_key` text NOT NULL,
	`spice_search_key` text NOT NULL,
	`snapshot` text NOT NULL,
	FOREIGN KEY (`blend_id`) REFERENCES `blends`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`version_id`) REFERENCES `blend_versions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`compared_log_id`) REFERENCES `cook_logs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cook_logs_id_unique` ON `cook_logs` (`id`);--> statement-breakpoint
CREATE INDEX `cook_logs_list` ON `cook_logs` (`cooked_at`,`sequence`,`blend_id`,`note_search_key`,`spice_search_key`);--> statement-breakpoint
CREATE INDEX `cook_logs_blend` ON `cook_logs` (`blend_id`,`cooked_at`);--> statement-breakpoint
CREATE INDEX `cook_logs_status` ON `cook_logs` (`status`,`cooked_at`);--> statement-breakpoint
CREATE INDEX `cook_logs_version` ON `cook_logs` (`version_id`);--> statement-breakpoint
CREATE INDEX `cook_logs_compared_log` ON `cook_logs` (`compared_log_id`);--> statement-breakpoint
CREATE TABLE `ingredient_lines` (
	`id` integer PRIMARY KEY NOT NULL,
	`version_id` text NOT NULL,
	`sort` integer NOT NULL,
	`name` text NOT NULL,
	`grams` text NOT NULL,
	`counts_for_salt` integer NOT NULL,
	FOREIGN KEY (`version_id`) REFERENCES `blend_versions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `ingredient_lines_version` ON `ingredient_lines` (`version_id`,`sort`);--> statement-breakpoint
CREATE TABLE `spice_lines` (
	`id` integer PRIMARY KEY NOT NULL,
	`version_id` text NOT NULL,
	`sort` integer NOT NULL,
	`name` text NOT NULL,
	`amount` text NOT NULL,
	`unit` text NOT NULL,
	`phase` text NOT NULL,
	`stock_id` text,
	FOREIGN KEY (`version_id`) REFERENCES `blend_versions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `spice_lines_version` ON `spice_lines` (`version_id`,`sort`);--> statement-breakpoint
CREATE TABLE `steps` (
	`id` integer PRIMARY KEY NOT NULL,
	`version_id` text NOT NULL,
	`sort` integer NOT NULL,
	`text` text NOT NULL,
	`minutes` integer,
	FOREIGN KEY (`version_id`) REFERENCES `blend_versions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `steps_version` ON `steps` (`version_id`,`sort`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`guide_done` integer NOT NULL,
	`pending_hint_ids` text NOT NULL,
	`aged_days` integer NOT NULL,
	`appearance` text NOT NULL,
	`last_backup_at` integer
);
--> statement-breakpoint
CREATE TABLE `spice_stock` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`in_stock` integer DEFAULT true NOT NULL,
	`opened_on` text,
	`note` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `spice_stock_name_key` ON `spice_stock` (`name_key`);