CREATE TABLE `category` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`group_name` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `issue` (
	`id` text PRIMARY KEY NOT NULL,
	`provider_id` text,
	`media_id` text,
	`type` text NOT NULL,
	`text` text NOT NULL,
	`state` text NOT NULL,
	`created_at` text NOT NULL,
	`acknowledged_at` text,
	`resolved_at` text,
	`resolution_note` text
);
--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`package_id` text,
	`provider_id` text,
	`kind` text NOT NULL,
	`caption` text,
	`sort_order` integer NOT NULL,
	`source` text NOT NULL,
	`quality_defect` text,
	`sha256` text NOT NULL,
	`bytes` integer NOT NULL,
	`upload_state` text NOT NULL,
	`remote_key` text,
	`received_bytes` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `media_package_id` ON `media` (`package_id`);--> statement-breakpoint
CREATE INDEX `media_provider_id` ON `media` (`provider_id`);--> statement-breakpoint
CREATE TABLE `media_blob` (
	`media_id` text PRIMARY KEY NOT NULL,
	`thumbnail` blob NOT NULL,
	`content` blob NOT NULL,
	FOREIGN KEY (`media_id`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `message` (
	`id` text PRIMARY KEY NOT NULL,
	`sender_id` text NOT NULL,
	`sender_name` text NOT NULL,
	`body` text NOT NULL,
	`sequence` integer,
	`sent_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `message_sequence` ON `message` (`sequence`);--> statement-breakpoint
CREATE TABLE `package` (
	`id` text PRIMARY KEY NOT NULL,
	`provider_id` text NOT NULL,
	`state` text DEFAULT 'draft' NOT NULL,
	`bvn` text DEFAULT '' NOT NULL,
	`nin` text DEFAULT '' NOT NULL,
	`full_name` text DEFAULT '' NOT NULL,
	`dob` text DEFAULT '' NOT NULL,
	`cac_number` text,
	`category_ids` text NOT NULL,
	`notice_read_at` text,
	`consent_at` text,
	`consent_notice_version` text,
	`base_version` integer DEFAULT 0 NOT NULL,
	`has_unsent_edits` integer DEFAULT true NOT NULL,
	`has_conflict` integer DEFAULT false NOT NULL,
	`seen_version` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`server_copy` text
);
--> statement-breakpoint
CREATE INDEX `package_provider_id` ON `package` (`provider_id`);--> statement-breakpoint
CREATE TABLE `provider` (
	`id` text PRIMARY KEY NOT NULL,
	`territory_id` text NOT NULL,
	`business_name` text NOT NULL,
	`contact_name` text NOT NULL,
	`phone` text,
	`address` text NOT NULL,
	`search_text` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`pin_source` text NOT NULL,
	`pin_moved_at` text,
	`external_place_id` text,
	`category_ids` text NOT NULL,
	`status` text NOT NULL,
	`active_agent_id` text,
	`deletion_requested` integer NOT NULL,
	`created_by` text NOT NULL,
	`updated_at` text NOT NULL,
	`is_on_server` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `queue_item` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`payload` text,
	`version` integer,
	`provider_id` text,
	`dependency_ids` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`hash_mismatch_count` integer DEFAULT 0 NOT NULL,
	`is_refused` integer DEFAULT false NOT NULL,
	`last_error` text,
	`next_try_at` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `queue_item_id_unique` ON `queue_item` (`id`);--> statement-breakpoint
CREATE INDEX `queue_item_entity_id` ON `queue_item` (`entity_id`);--> statement-breakpoint
CREATE TABLE `unconfirmed_row` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `calendar_event` (
	`revisit_id` text PRIMARY KEY NOT NULL,
	`calendar_event_id` text NOT NULL,
	`title` text NOT NULL,
	`start_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `revisit` (
	`id` text PRIMARY KEY NOT NULL,
	`provider_id` text NOT NULL,
	`due_at` text NOT NULL,
	`reason` text NOT NULL,
	`done` integer NOT NULL,
	`is_in_calendar` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `revisit_provider_id` ON `revisit` (`provider_id`);--> statement-breakpoint
CREATE TABLE `stored_value` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `visit` (
	`id` text PRIMARY KEY NOT NULL,
	`provider_id` text NOT NULL,
	`agent_id` text NOT NULL,
	`territory_id` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`pin_lat` real NOT NULL,
	`pin_lng` real NOT NULL,
	`accuracy_m` real NOT NULL,
	`distance_m` real NOT NULL,
	`inside_territory` integer NOT NULL,
	`is_mocked` integer,
	`flagged` integer NOT NULL,
	`flag_reason` text,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `visit_provider_id_at` ON `visit` (`provider_id`,`at`);