CREATE TABLE `account_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`purged_at` integer,
	`company_name` text,
	`logo_attachment_id` text,
	`inspector_name` text,
	`stamp_date` integer,
	`stamp_time` integer,
	`stamp_gps` integer,
	`cloud_quality` text,
	`export_options` text
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`purged_at` integer,
	`byte_size` integer,
	`width` integer,
	`height` integer,
	`cloud_id` text,
	`original_path` text,
	`sync_state` text DEFAULT 'local' NOT NULL,
	`note_id` text,
	`kind` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_by_note` ON `attachments` (`note_id`);--> statement-breakpoint
CREATE TABLE `description_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`purged_at` integer,
	`name` text NOT NULL,
	`language` text NOT NULL,
	`industry` text,
	`is_default` integer DEFAULT false NOT NULL,
	`entries` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`purged_at` integer,
	`title` text DEFAULT '' NOT NULL,
	`body` text DEFAULT '' NOT NULL,
	`updated_at` integer NOT NULL,
	`search_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_captures` (
	`id` text PRIMARY KEY NOT NULL,
	`source_uri` text NOT NULL,
	`photo_fields` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `export_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`report_id` text NOT NULL,
	`format` text NOT NULL,
	`is_zip` integer DEFAULT false NOT NULL,
	`options` text NOT NULL,
	`state` text NOT NULL,
	`file_name` text NOT NULL,
	`file_path` text,
	`byte_size` integer,
	`share_link` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `defects` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`purged_at` integer,
	`report_id` text NOT NULL,
	`item_id` text,
	`description` text DEFAULT '' NOT NULL,
	`defect_class` text NOT NULL,
	`quantity` integer DEFAULT 1 NOT NULL,
	`counts_toward_aql` integer DEFAULT true NOT NULL,
	`is_tally` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `defects_by_report` ON `defects` (`report_id`,`deleted_at`);--> statement-breakpoint
CREATE INDEX `defects_by_item` ON `defects` (`item_id`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`purged_at` integer,
	`report_id` text NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	`required_descriptions` text DEFAULT '[]' NOT NULL,
	`search_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `items_by_report` ON `items` (`report_id`,`position`);--> statement-breakpoint
CREATE INDEX `items_deleted` ON `items` (`purged_at`,`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`purged_at` integer,
	`report_id` text NOT NULL,
	`item_id` text NOT NULL,
	`series_id` text NOT NULL,
	`position` integer NOT NULL,
	`label` text NOT NULL,
	`unit` text DEFAULT '' NOT NULL,
	`value` real,
	`specified_value` real,
	`lower_tolerance` real,
	`upper_tolerance` real
);
--> statement-breakpoint
CREATE INDEX `measurements_by_report` ON `measurements` (`report_id`);--> statement-breakpoint
CREATE INDEX `measurements_by_item` ON `measurements` (`item_id`,`position`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`purged_at` integer,
	`byte_size` integer,
	`width` integer,
	`height` integer,
	`cloud_id` text,
	`original_path` text,
	`sync_state` text DEFAULT 'local' NOT NULL,
	`report_id` text NOT NULL,
	`item_id` text NOT NULL,
	`author_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`is_name_typed` integer DEFAULT false NOT NULL,
	`description` text NOT NULL,
	`sequence_number` integer NOT NULL,
	`position` integer NOT NULL,
	`taken_at` integer,
	`utc_offset_minutes` integer,
	`latitude` real,
	`longitude` real,
	`duration_ms` integer,
	`defect_id` text,
	`ocr_text` text,
	`barcodes` text,
	`edit_id` text,
	`edited_width` integer,
	`edited_height` integer,
	`edited_cloud_id` text,
	`edited_path` text,
	`name_key` text DEFAULT '' NOT NULL,
	`description_key` text DEFAULT '' NOT NULL,
	`search_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_report` ON `photos` (`report_id`,`deleted_at`,`kind`);--> statement-breakpoint
CREATE INDEX `photos_by_name` ON `photos` (`report_id`,`name_key`);--> statement-breakpoint
CREATE INDEX `photos_by_item` ON `photos` (`item_id`,`deleted_at`,`position`);--> statement-breakpoint
CREATE INDEX `photos_by_sequence` ON `photos` (`item_id`,`description_key`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `photos_deleted` ON `photos` (`purged_at`,`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `photos_by_defect` ON `photos` (`defect_id`);--> statement-breakpoint
CREATE INDEX `photos_pending_transfer` ON `photos` (`report_id`) WHERE ((cloud_id is null) <> (original_path is null) or (edited_cloud_id is null) <> (edited_path is null));--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`purged_at` integer,
	`owner_id` text NOT NULL,
	`title` text NOT NULL,
	`client` text,
	`po` text,
	`factory` text,
	`date` text NOT NULL,
	`language` text NOT NULL,
	`industry` text DEFAULT 'general' NOT NULL,
	`inspection_type` text,
	`product` text,
	`inspector` text,
	`ordered_quantity` integer,
	`packed_quantity` integer,
	`carton_count` integer,
	`opened_cartons` text,
	`sampling` text,
	`confirmation` text,
	`remarks` text,
	`inspector_signature` text,
	`factory_signature` text,
	`search_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reports_by_date` ON `reports` (`deleted_at`,`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `backup_states` (
	`id` text PRIMARY KEY NOT NULL,
	`is_automatic` integer NOT NULL,
	`is_requested` integer NOT NULL,
	`last_completed_at` integer
);
--> statement-breakpoint
CREATE TABLE `change_events` (
	`sequence_number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`scope_id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`operation` text NOT NULL,
	`fields` text NOT NULL,
	`changed_at` integer NOT NULL,
	`base_revision` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `change_events_by_scope` ON `change_events` (`scope_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `change_events_by_entity` ON `change_events` (`entity_id`);--> statement-breakpoint
CREATE TABLE `reduced_downloads` (
	`cloud_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_failures` (
	`entity_id` text NOT NULL,
	`stage` text NOT NULL,
	`entity` text NOT NULL,
	`scope_id` text NOT NULL,
	`code` text NOT NULL,
	`retry_state` text NOT NULL,
	`failed_at` integer NOT NULL,
	PRIMARY KEY(`entity_id`, `stage`)
);
--> statement-breakpoint
CREATE TABLE `sync_scopes` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`role` text NOT NULL,
	`epoch` text,
	`cursor` integer DEFAULT 0 NOT NULL,
	`group` text,
	`last_synced_at` integer
);
