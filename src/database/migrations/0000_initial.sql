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
CREATE TABLE `properties` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
