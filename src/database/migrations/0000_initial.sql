CREATE TABLE `changedClusters` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `clusterPeople` (
	`clusterId` text PRIMARY KEY NOT NULL,
	`personId` text NOT NULL,
	`label` text,
	`isHidden` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `clusterRecords` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `faceScans` (
	`contentHash` text PRIMARY KEY NOT NULL,
	`batchId` text NOT NULL,
	`modelVersion` integer NOT NULL,
	`editCount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `faceScans_batch` ON `faceScans` (`batchId`);--> statement-breakpoint
CREATE INDEX `faceScans_version` ON `faceScans` (`contentHash`,`modelVersion`);--> statement-breakpoint
CREATE TABLE `faceSyncRows` (
	`id` text PRIMARY KEY NOT NULL,
	`syncedVersion` integer DEFAULT 0 NOT NULL,
	`pendingChangeCount` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `faces` (
	`contentHash` text NOT NULL,
	`faceIndex` integer NOT NULL,
	`clusterId` text,
	`area` real NOT NULL,
	`box` text NOT NULL,
	`embedding` text NOT NULL,
	PRIMARY KEY(`contentHash`, `faceIndex`)
);
--> statement-breakpoint
CREATE INDEX `faces_cluster` ON `faces` (`clusterId`,`contentHash`,`area`);--> statement-breakpoint
CREATE TABLE `unreadablePhotos` (
	`contentHash` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `storedContents` (
	`sha256` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`keyBase64` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`isCached` integer NOT NULL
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
CREATE TABLE `faceClusters` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`revision` integer NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`parentId` text,
	`version` integer NOT NULL,
	`revision` integer NOT NULL,
	`modifiedAtMs` integer NOT NULL,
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
	`isDamaged` integer NOT NULL,
	`updatedAtMs` integer NOT NULL,
	`deletedAtMs` integer,
	`deletionId` text,
	`name` text NOT NULL,
	`metadata` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`sourceLocalId` text,
	`pairedItemId` text,
	`searchText` text NOT NULL,
	`wallClockTimeMs` integer NOT NULL,
	`monthIndex` integer NOT NULL,
	`isLivePhotoVideo` integer NOT NULL,
	`isTile` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `items_content` ON `items` (`contentHash`,`kind`,`deletedAtMs`,`isDamaged`,`isTile`,`hasPreview`);--> statement-breakpoint
CREATE INDEX `items_source` ON `items` (`kind`,`deviceId`,`deletedAtMs`,`wallClockTimeMs`,`isLivePhotoVideo`,`sizeBytes`,`pairedItemId`,`updatedAtMs`,`revision`,`contentHash`);--> statement-breakpoint
CREATE INDEX `items_records` ON `items` (`kind`,`deletedAtMs`,`contentHash`,`deviceId`,`id`) WHERE kind in ('contact', 'calendarEvent');--> statement-breakpoint
CREATE INDEX `items_deleted` ON `items` (`kind`,`deletedAtMs`) WHERE deletedAtMs is not null;--> statement-breakpoint
CREATE INDEX `items_parent` ON `items` (`parentFolderId`) WHERE parentFolderId is not null;--> statement-breakpoint
CREATE INDEX `items_file_revision` ON `items` (`kind`,`revision`) WHERE kind = 'file';--> statement-breakpoint
CREATE INDEX `items_tiles` ON `items` (`monthIndex`,`wallClockTimeMs`,`id`,`kind`,`sizeBytes`,`pairedItemId`) WHERE isTile = 1;--> statement-breakpoint
CREATE INDEX `items_device_tiles` ON `items` (`deviceId`,`monthIndex`,`wallClockTimeMs`,`id`) WHERE kind in ('photo', 'video') and deletedAtMs is null and isLivePhotoVideo = 0;--> statement-breakpoint
CREATE TABLE `rejectedRows` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text,
	`errorCode` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL,
	`kind` text,
	`contentHash` text
);
--> statement-breakpoint
CREATE TABLE `categoryBackups` (
	`category` text PRIMARY KEY NOT NULL,
	`succeededAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `crashMarkers` (
	`itemKey` text NOT NULL,
	`stage` text NOT NULL,
	`attemptCount` integer NOT NULL,
	PRIMARY KEY(`itemKey`, `stage`)
);
--> statement-breakpoint
CREATE TABLE `jobItems` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`rank` integer NOT NULL,
	`jobId` text NOT NULL,
	`category` text NOT NULL,
	`itemKey` text NOT NULL,
	`name` text NOT NULL,
	`estimatedBytes` integer NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`errorCode` text,
	`skipReason` text,
	`unsupportedFields` text
);
--> statement-breakpoint
CREATE INDEX `job_items_by_state` ON `jobItems` (`jobId`,`state`,`category`,`rank`);--> statement-breakpoint
CREATE UNIQUE INDEX `job_items_by_key` ON `jobItems` (`jobId`,`itemKey`,`category`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`request` text NOT NULL,
	`state` text NOT NULL,
	`isPlanned` integer DEFAULT false NOT NULL,
	`scannedCategories` text DEFAULT '[]' NOT NULL,
	`scanErrorCode` text,
	`errorCode` text,
	`missingBytes` integer,
	`total` integer DEFAULT 0 NOT NULL,
	`done` integer DEFAULT 0 NOT NULL,
	`skippedCount` integer DEFAULT 0 NOT NULL,
	`failedCount` integer DEFAULT 0 NOT NULL,
	`bytesDone` integer DEFAULT 0 NOT NULL,
	`estimatedBytesTotal` integer DEFAULT 0 NOT NULL,
	`estimatedBytesDone` integer DEFAULT 0 NOT NULL,
	`bytesUploaded` integer DEFAULT 0 NOT NULL,
	`startedAtMs` integer NOT NULL,
	`endedAtMs` integer,
	`isDismissed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobs_id_unique` ON `jobs` (`id`);--> statement-breakpoint
CREATE TABLE `localItems` (
	`category` text NOT NULL,
	`localId` text NOT NULL,
	`fingerprint` text NOT NULL,
	`name` text NOT NULL,
	`detail` text,
	`searchText` text NOT NULL,
	`dateMs` integer,
	`modifiedAtMs` integer,
	`sizeBytes` integer,
	`width` integer,
	`height` integer,
	`durationMs` integer,
	`isPresent` integer DEFAULT true NOT NULL,
	`contentHash` text,
	`pairedContentHash` text,
	`itemId` text,
	`errorCode` text,
	`isSkipped` integer DEFAULT false NOT NULL,
	`isAutoUploadExcluded` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`localId`, `category`)
);
--> statement-breakpoint
CREATE INDEX `local_items_by_category` ON `localItems` (`category`,`isPresent`,`dateMs`);--> statement-breakpoint
CREATE INDEX `local_items_by_content` ON `localItems` (`category`,`contentHash`,`isPresent`,`pairedContentHash`,`errorCode`);--> statement-breakpoint
CREATE INDEX `local_items_by_paired_content` ON `localItems` (`pairedContentHash`);--> statement-breakpoint
CREATE TABLE `verifiedBlobs` (
	`blobId` text PRIMARY KEY NOT NULL,
	`verifiedAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `properties` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`contentHash` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`summary` text NOT NULL,
	`searchText` text NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `restoredRecords` (
	`kind` text NOT NULL,
	`localId` text NOT NULL,
	`readBackHash` text NOT NULL,
	`originalHash` text NOT NULL,
	PRIMARY KEY(`kind`, `localId`)
);
--> statement-breakpoint
CREATE TABLE `cachedRenditions` (
	`fileName` text PRIMARY KEY NOT NULL,
	`sizeBytes` integer NOT NULL,
	`usedAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `cachedRenditions_age` ON `cachedRenditions` (`usedAtMs`,`sizeBytes`);--> statement-breakpoint
CREATE TABLE `pendingUploads` (
	`contentHash` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`blobId` text NOT NULL,
	`wrappedKey` text NOT NULL
);
