CREATE TABLE `storedContents` (
	`sha256` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`keyBase64` text NOT NULL,
	`sizeBytes` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncNodes` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`local` text NOT NULL,
	`base` text,
	`sent` text,
	`parentId` text,
	`nameKey` text NOT NULL,
	`searchKey` text NOT NULL,
	`sortKey` text NOT NULL,
	`sha256` text,
	`sizeBytes` integer NOT NULL,
	`modifiedAtMs` integer NOT NULL,
	`deletedAtMs` integer,
	`deletionId` text,
	`isPending` integer NOT NULL,
	`isConflict` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `syncNodes_names` ON `syncNodes` (`parentId`,`deletedAtMs`,`nameKey`);--> statement-breakpoint
CREATE INDEX `syncNodes_listing` ON `syncNodes` (`parentId`,`deletedAtMs`,"kind" desc,`sortKey`,`id`);--> statement-breakpoint
CREATE INDEX `syncNodes_content` ON `syncNodes` (`sha256`);--> statement-breakpoint
CREATE INDEX `syncNodes_folders` ON `syncNodes` (`id`) WHERE "syncNodes"."kind" = 'folder';--> statement-breakpoint
CREATE INDEX `syncNodes_pending` ON `syncNodes` (`id`) WHERE "syncNodes"."isPending" = 1;--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`parentId` text,
	`version` integer NOT NULL,
	`revision` integer NOT NULL,
	`deletedAtMs` integer,
	`deletionId` text,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`deviceId` text NOT NULL,
	`version` integer NOT NULL,
	`revision` integer NOT NULL,
	`parentFolderId` text,
	`contentHash` text NOT NULL,
	`blobId` text NOT NULL,
	`wrappedKey` text NOT NULL,
	`hasThumbnail` integer NOT NULL,
	`hasPreview` integer NOT NULL,
	`deletedAtMs` integer,
	`deletionId` text,
	`name` text NOT NULL,
	`metadata` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`sourceLocalId` text,
	`wallClockTimeMs` integer NOT NULL,
	`isLivePhotoVideo` integer NOT NULL,
	`isTile` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `items_content` ON `items` (`contentHash`);--> statement-breakpoint
CREATE INDEX `items_source` ON `items` (`kind`,`deviceId`,`sourceLocalId`);--> statement-breakpoint
CREATE INDEX `items_revision` ON `items` (`kind`,`revision`);--> statement-breakpoint
CREATE INDEX `items_tiles` ON `items` (`wallClockTimeMs`,`id`,`kind`) WHERE "items"."isTile" = 1;--> statement-breakpoint
CREATE TABLE `rejectedRows` (
	`id` text PRIMARY KEY NOT NULL,
	`errorCode` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL,
	`contentHash` text
);
--> statement-breakpoint
CREATE TABLE `category_backups` (
	`category` text PRIMARY KEY NOT NULL,
	`succeeded_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `content_checks` (
	`content_hash` text PRIMARY KEY NOT NULL,
	`blob_id` text NOT NULL,
	`is_intact` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `job_items` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`category` text NOT NULL,
	`item_key` text NOT NULL,
	`name` text NOT NULL,
	`size_bytes` integer,
	`state` text DEFAULT 'pending' NOT NULL,
	`error_code` text,
	`skip_reason` text,
	`unsupported_fields` text,
	`crash_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `job_items_by_state` ON `job_items` (`job_id`,`state`,`category`);--> statement-breakpoint
CREATE INDEX `job_items_by_key` ON `job_items` (`job_id`,`item_key`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`request` text NOT NULL,
	`state` text NOT NULL,
	`is_planned` integer DEFAULT false NOT NULL,
	`error_code` text,
	`missing_bytes` integer,
	`total` integer DEFAULT 0 NOT NULL,
	`done` integer DEFAULT 0 NOT NULL,
	`skipped_count` integer DEFAULT 0 NOT NULL,
	`failed_count` integer DEFAULT 0 NOT NULL,
	`bytes_done` integer DEFAULT 0 NOT NULL,
	`bytes_uploaded` integer DEFAULT 0 NOT NULL,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer,
	`is_dismissed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobs_id_unique` ON `jobs` (`id`);--> statement-breakpoint
CREATE TABLE `local_items` (
	`category` text NOT NULL,
	`local_id` text NOT NULL,
	`fingerprint` text NOT NULL,
	`name` text NOT NULL,
	`detail` text,
	`search_text` text NOT NULL,
	`date_ms` integer,
	`modified_at_ms` integer,
	`size_bytes` integer,
	`width` integer,
	`height` integer,
	`duration_ms` integer,
	`is_present` integer DEFAULT true NOT NULL,
	`content_hash` text,
	`paired_content_hash` text,
	`item_id` text,
	`error_code` text,
	`is_skipped` integer DEFAULT false NOT NULL,
	`is_auto_upload_excluded` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`category`, `local_id`)
);
--> statement-breakpoint
CREATE INDEX `local_items_by_date` ON `local_items` (`category`,`date_ms`);--> statement-breakpoint
CREATE INDEX `local_items_by_content` ON `local_items` (`content_hash`);--> statement-breakpoint
CREATE TABLE `properties` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
