CREATE TABLE `facts` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`note_id` text PRIMARY KEY NOT NULL,
	`document` text,
	`refusal` text,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`friend_id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`friend_id` text NOT NULL,
	`version` integer NOT NULL,
	`message` text NOT NULL,
	FOREIGN KEY (`friend_id`) REFERENCES `conversations`(`friend_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `messages_friend_index` ON `messages` (`friend_id`);--> statement-breakpoint
CREATE TABLE `deleted_notes` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`base` text NOT NULL,
	`is_on_server` integer NOT NULL,
	`changes` text DEFAULT '{}' NOT NULL,
	`mark_edits` text DEFAULT '[]' NOT NULL,
	`pending_clear` text,
	`held` text DEFAULT '{}' NOT NULL,
	`own_state` text,
	`saved_ms` integer DEFAULT 0 NOT NULL,
	`uploaded_ms` integer DEFAULT 0 NOT NULL,
	`early_end` text
);
--> statement-breakpoint
CREATE TABLE `segments` (
	`note_id` text NOT NULL,
	`index` integer NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`text` text NOT NULL,
	`translated` text,
	`gap` text,
	PRIMARY KEY(`note_id`, `index`),
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `note_translations` (
	`note_id` text PRIMARY KEY NOT NULL,
	`lang` text NOT NULL,
	`status` text NOT NULL,
	`quality` text,
	`failed` text NOT NULL,
	`document` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `chunks` (
	`note_id` text NOT NULL,
	`file` text NOT NULL,
	`byte_offset` integer NOT NULL,
	`sample_offset` integer NOT NULL,
	`gap` text,
	`number` integer NOT NULL,
	`bytes` integer NOT NULL,
	`samples` integer NOT NULL,
	`sample_rate` integer NOT NULL,
	PRIMARY KEY(`note_id`, `number`),
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `open_runs` (
	`note_id` text PRIMARY KEY NOT NULL,
	`file` text NOT NULL,
	`byte_offset` integer NOT NULL,
	`sample_offset` integer NOT NULL,
	`gap` text,
	`is_skipping` integer NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cached_audio` (
	`note_id` text PRIMARY KEY NOT NULL,
	`bytes` integer NOT NULL,
	`stored_at` integer NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `search_rows` (
	`id` integer PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_rows_noteId_unique` ON `search_rows` (`note_id`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`lane` text NOT NULL,
	`kind` text NOT NULL,
	`payload` text NOT NULL,
	`refusal` text
);
--> statement-breakpoint
CREATE TABLE `translation_history` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`item` text NOT NULL
);
