CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`built_in` integer NOT NULL,
	`sort_index` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`quantity_thousandths` integer NOT NULL,
	`unit_id` text NOT NULL,
	`unit_price_billionths` integer,
	`category_id` text,
	`aisle` text,
	`note` text,
	`sort_index` integer NOT NULL,
	`list_id` text NOT NULL,
	`checked` integer NOT NULL,
	`deleted_at` text,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `items_list` ON `items` (`list_id`);--> statement-breakpoint
CREATE INDEX `items_unit` ON `items` (`unit_id`);--> statement-breakpoint
CREATE INDEX `items_category` ON `items` (`category_id`);--> statement-breakpoint
CREATE INDEX `items_binned` ON `items` (`deleted_at`) WHERE "items"."deleted_at" is not null;--> statement-breakpoint
CREATE TABLE `lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`budget_billionths` integer,
	`currency` text NOT NULL,
	`palette_id` integer NOT NULL,
	`group_by` text NOT NULL,
	`pinned` integer NOT NULL,
	`pinned_at` text,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`deleted_at` text
);
--> statement-breakpoint
CREATE INDEX `lists_status` ON `lists` (`status`);--> statement-breakpoint
CREATE TABLE `template_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`quantity_thousandths` integer NOT NULL,
	`unit_id` text NOT NULL,
	`unit_price_billionths` integer,
	`category_id` text,
	`aisle` text,
	`note` text,
	`sort_index` integer NOT NULL,
	`template_id` text NOT NULL,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`template_id`) REFERENCES `templates`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `template_items_template` ON `template_items` (`template_id`);--> statement-breakpoint
CREATE INDEX `template_items_unit` ON `template_items` (`unit_id`);--> statement-breakpoint
CREATE INDEX `template_items_category` ON `template_items` (`category_id`);--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`palette_id` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`built_in` integer NOT NULL
);
