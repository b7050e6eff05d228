CREATE SEQUENCE "public"."note_changes" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "chunks" (
	"note_id" uuid NOT NULL,
	"n" integer NOT NULL,
	"sha256" text NOT NULL,
	"format" jsonb NOT NULL,
	"data_offset" integer NOT NULL,
	"data_bytes" integer NOT NULL,
	"samples" integer NOT NULL,
	"start" integer,
	"gap" jsonb,
	CONSTRAINT "chunks_note_id_n_pk" PRIMARY KEY("note_id","n")
);
--> statement-breakpoint
CREATE TABLE "live_pieces" (
	"note_id" uuid NOT NULL,
	"start" integer NOT NULL,
	"samples" integer NOT NULL,
	"format" jsonb NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "live_pieces_note_id_start_pk" PRIMARY KEY("note_id","start")
);
--> statement-breakpoint
CREATE TABLE "playback_files" (
	"note_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"samples" integer NOT NULL,
	"size" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"digest" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reset_codes_digest_unique" UNIQUE("digest")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "sign_in_grants" (
	"code" text PRIMARY KEY NOT NULL,
	"profile" jsonb NOT NULL,
	"challenge" text NOT NULL,
	"is_proof" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_visits" (
	"state" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"verifier" text NOT NULL,
	"provider" text NOT NULL,
	"challenge" text NOT NULL,
	"is_proof" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"speech_ms" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_turns" (
	"session_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"side" text NOT NULL,
	"lang" text NOT NULL,
	"target_lang" text NOT NULL,
	"original" text NOT NULL,
	"translated" text,
	"quality" text,
	"problem" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "chat_turns_session_id_id_pk" PRIMARY KEY("session_id","id")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"period_end" timestamp with time zone NOT NULL,
	"subscription" jsonb,
	"used" jsonb NOT NULL,
	"packs" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"note_id" uuid PRIMARY KEY NOT NULL,
	"doc_type" text NOT NULL,
	"lang" text NOT NULL,
	"body" json,
	"status" text NOT NULL,
	"progress" jsonb NOT NULL,
	"failure" text,
	"worded" boolean NOT NULL,
	"edited" boolean NOT NULL,
	"edition" integer NOT NULL,
	"version" integer NOT NULL,
	"run" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watchers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"note_id" uuid NOT NULL,
	"share_id" uuid,
	"seen_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"first_id" uuid NOT NULL,
	"second_id" uuid NOT NULL,
	"message_count" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "conversations_pair_unique" UNIQUE("first_id","second_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"user_id" uuid NOT NULL,
	"friend_id" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "friendships_user_id_friend_id_pk" PRIMARY KEY("user_id","friend_id")
);
--> statement-breakpoint
CREATE TABLE "message_translations" (
	"message_id" uuid NOT NULL,
	"lang" text NOT NULL,
	"translated" text,
	"quality" text,
	"problem" text,
	CONSTRAINT "message_translations_message_id_lang_pk" PRIMARY KEY("message_id","lang")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"version" integer NOT NULL,
	"lang" text NOT NULL,
	"text" text NOT NULL,
	"target_lang" text NOT NULL,
	"is_due" boolean NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_notes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change" bigint DEFAULT nextval('note_changes') NOT NULL,
	CONSTRAINT "deleted_notes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"doc_type" text NOT NULL,
	"source_lang" text NOT NULL,
	"target_lang" text NOT NULL,
	"state" text DEFAULT 'recording' NOT NULL,
	"translate" boolean DEFAULT false NOT NULL,
	"marks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"consent" jsonb,
	"time_zone" text,
	"chunk_count" integer,
	"chunks_seen" integer DEFAULT 0 NOT NULL,
	"samples_seen" integer DEFAULT 0 NOT NULL,
	"bytes_seen" bigint DEFAULT 0 NOT NULL,
	"chunks_placed" integer DEFAULT 0 NOT NULL,
	"samples_placed" integer DEFAULT 0 NOT NULL,
	"samples_heard" integer DEFAULT 0 NOT NULL,
	"audio_due_at" timestamp with time zone,
	"transcribed_ms" integer DEFAULT 0 NOT NULL,
	"charged_ms" integer DEFAULT 0 NOT NULL,
	"held_by" text,
	"raw_cleared" boolean DEFAULT false NOT NULL,
	"chunks_cleared" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"last_index" integer DEFAULT -1 NOT NULL,
	"next_index" integer DEFAULT 0 NOT NULL,
	"request_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"document_version" integer DEFAULT 0 NOT NULL,
	"translation_version" integer DEFAULT 0 NOT NULL,
	"translation_quality" text,
	"change" bigint DEFAULT nextval('note_changes') NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"stopped_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"units" integer NOT NULL,
	"paid_at" timestamp with time zone NOT NULL,
	"reported_at" timestamp with time zone NOT NULL,
	"subscription_id" text,
	"replaced_id" text,
	"ends_at" timestamp with time zone,
	"renewal" text,
	CONSTRAINT "purchases_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "room_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"user_id" uuid,
	"guest_id" uuid,
	"display_name" text NOT NULL,
	"listen_lang" text NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "room_utterances" (
	"room_id" uuid NOT NULL,
	"user_id" uuid,
	"index" integer NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"speaker_name" text NOT NULL,
	"lang" text NOT NULL,
	"text" text NOT NULL,
	"taken_ms" integer NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "room_utterances_room_id_index_pk" PRIMARY KEY("room_id","index"),
	CONSTRAINT "room_utterances_id_unique" UNIQUE("room_id","id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"host_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"source_lang" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"utterance_count" integer DEFAULT 0 NOT NULL,
	"speech_ms" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ended_at" timestamp with time zone,
	CONSTRAINT "rooms_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "utterance_translations" (
	"room_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"lang" text NOT NULL,
	"translated" text,
	"quality" text,
	"problem" text,
	CONSTRAINT "utterance_translations_room_id_index_lang_pk" PRIMARY KEY("room_id","index","lang")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"note_id" uuid NOT NULL,
	"token" text NOT NULL,
	"code" text NOT NULL,
	"pass" uuid DEFAULT gen_random_uuid() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "shares_note_id_unique" UNIQUE("note_id"),
	CONSTRAINT "shares_token_unique" UNIQUE("token"),
	CONSTRAINT "shares_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "gaps" (
	"note_id" uuid NOT NULL,
	"at_ms" integer NOT NULL,
	"cause" text NOT NULL,
	"length_ms" integer NOT NULL,
	"is_passed" boolean NOT NULL,
	CONSTRAINT "gaps_note_id_at_ms_pk" PRIMARY KEY("note_id","at_ms")
);
--> statement-breakpoint
CREATE TABLE "segments" (
	"note_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"kind" text NOT NULL,
	"start_ms" integer NOT NULL,
	"end_ms" integer NOT NULL,
	"text" text NOT NULL,
	"gap" jsonb,
	"translated" text,
	"translation_version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "segments_note_id_index_pk" PRIMARY KEY("note_id","index")
);
--> statement-breakpoint
CREATE TABLE "translation_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"source_lang" text NOT NULL,
	"target_lang" text NOT NULL,
	"input" text NOT NULL,
	"translated" text,
	"quality" text,
	"problem" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "translation_items_fingerprint_unique" UNIQUE("user_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "note_translations" (
	"note_id" uuid PRIMARY KEY NOT NULL,
	"source_lang" text NOT NULL,
	"target_lang" text NOT NULL,
	"status" text NOT NULL,
	"quality" text,
	"round" integer NOT NULL,
	"settled_index" integer NOT NULL,
	"tally" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "translated_texts" (
	"note_id" uuid NOT NULL,
	"lang" text NOT NULL,
	"key" text NOT NULL,
	"text" text,
	"quality" text NOT NULL,
	CONSTRAINT "translated_texts_note_id_lang_key_pk" PRIMARY KEY("note_id","lang","key")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"username" text NOT NULL,
	"password_hash" text,
	"native_lang" text NOT NULL,
	"ui_lang" text NOT NULL,
	"voice_pref" text DEFAULT 'standard' NOT NULL,
	"text_scale" double precision DEFAULT 1 NOT NULL,
	"high_contrast" boolean DEFAULT false NOT NULL,
	"auto_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "my_voices" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"consent" jsonb NOT NULL,
	"reading" "bytea" NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voice_prompts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"check_words" text[] NOT NULL,
	"consent" jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workers" (
	"id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "chunks" ADD CONSTRAINT "chunks_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_pieces" ADD CONSTRAINT "live_pieces_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playback_files" ADD CONSTRAINT "playback_files_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_sessions" ADD CONSTRAINT "chat_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_turns" ADD CONSTRAINT "chat_turns_session_id_chat_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."chat_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watchers" ADD CONSTRAINT "watchers_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watchers" ADD CONSTRAINT "watchers_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_first_id_users_id_fk" FOREIGN KEY ("first_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_second_id_users_id_fk" FOREIGN KEY ("second_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_friend_id_users_id_fk" FOREIGN KEY ("friend_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_translations" ADD CONSTRAINT "message_translations_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_notes" ADD CONSTRAINT "deleted_notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_utterances" ADD CONSTRAINT "room_utterances_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_utterances" ADD CONSTRAINT "room_utterances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "utterance_translations" ADD CONSTRAINT "utterance_translations_utterance_fk" FOREIGN KEY ("room_id","index") REFERENCES "public"."room_utterances"("room_id","index") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gaps" ADD CONSTRAINT "gaps_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "segments" ADD CONSTRAINT "segments_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "translation_items" ADD CONSTRAINT "translation_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_translations" ADD CONSTRAINT "note_translations_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "translated_texts" ADD CONSTRAINT "translated_texts_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "my_voices" ADD CONSTRAINT "my_voices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_prompts" ADD CONSTRAINT "voice_prompts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chunks_note_id_start_index" ON "chunks" USING btree ("note_id","start");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_sessions_user_id_index" ON "chat_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "watchers_note_id_index" ON "watchers" USING btree ("note_id");--> statement-breakpoint
CREATE INDEX "watchers_share_id_index" ON "watchers" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "conversations_second_id_index" ON "conversations" USING btree ("second_id");--> statement-breakpoint
CREATE INDEX "friendships_friend_id_index" ON "friendships" USING btree ("friend_id");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_version_index" ON "messages" USING btree ("conversation_id","version");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("recipient_id") WHERE not "messages"."is_read";--> statement-breakpoint
CREATE INDEX "deleted_notes_user_id_change_index" ON "deleted_notes" USING btree ("user_id","change");--> statement-breakpoint
CREATE INDEX "notes_user_id_change_index" ON "notes" USING btree ("user_id","change");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_subscription_id_index" ON "purchases" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "purchases_replaced_id_index" ON "purchases" USING btree ("replaced_id");--> statement-breakpoint
CREATE INDEX "room_members_room_id_index" ON "room_members" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "room_members_user_id_index" ON "room_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "room_utterances_user_id_index" ON "room_utterances" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rooms_host_id_index" ON "rooms" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "rooms_ended_at_index" ON "rooms" USING btree ("ended_at");--> statement-breakpoint
CREATE INDEX "segments_note_id_translation_version_index" ON "segments" USING btree ("note_id","translation_version");--> statement-breakpoint
CREATE INDEX "translation_items_user_id_created_at_index" ON "translation_items" USING btree ("user_id","created_at");