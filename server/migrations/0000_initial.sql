CREATE TYPE "public"."plan" AS ENUM('free', 'pro');--> statement-breakpoint
CREATE TYPE "public"."file_purpose" AS ENUM('library', 'drop', 'signature', 'signed', 'brand');--> statement-breakpoint
CREATE TYPE "public"."file_status" AS ENUM('uploading', 'stalled', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."rendition" AS ENUM('original', 'preview', 'thumbnail');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'editor', 'viewer');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"unlocked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"public_key" "bytea",
	"wrapped_private_key" "bytea",
	"wrapped_phrase" "bytea",
	"kit_confirmed_at" timestamp (3) with time zone,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"storage_used" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"parent_id" uuid,
	"name_enc" "bytea" NOT NULL,
	"folder_key_wrapped" "bytea" NOT NULL,
	"key_version" integer NOT NULL,
	"depth" integer NOT NULL,
	"change_number" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"deleted_with_id" uuid,
	CONSTRAINT "folders_depth" CHECK ("folders"."depth" between 1 and 10)
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"workspace_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tombstones_workspace_id_change_number_id_pk" PRIMARY KEY("workspace_id","change_number","id")
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_objects" (
	"key" text PRIMARY KEY NOT NULL,
	"file_id" uuid NOT NULL,
	"rendition" "rendition" NOT NULL,
	"part" integer NOT NULL,
	"size_bytes" integer NOT NULL,
	"committed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"folder_id" uuid,
	"purpose" "file_purpose" DEFAULT 'library' NOT NULL,
	"uploader_id" uuid NOT NULL,
	"name_enc" "bytea" NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"object_key" text NOT NULL,
	"file_key_wrapped" "bytea" NOT NULL,
	"key_version" integer NOT NULL,
	"status" "file_status" NOT NULL,
	"uploaded_parts" integer DEFAULT 0 NOT NULL,
	"total_parts" integer NOT NULL,
	"thumbnail_bytes" integer,
	"preview_bytes" integer,
	"change_number" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"lapses_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"deleted_with_id" uuid
);
--> statement-breakpoint
CREATE TABLE "stopped_uploads" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"stopped_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"wrapped_workspace_key" "bytea" NOT NULL,
	"key_version" integer NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_workspace_id_user_id_pk" PRIMARY KEY("workspace_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "workspace_keys" (
	"workspace_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"previous_key_wrapped" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "workspace_keys_workspace_id_version_pk" PRIMARY KEY("workspace_id","version")
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name_enc" "bytea" NOT NULL,
	"name_key_version" integer DEFAULT 1 NOT NULL,
	"key_version" integer DEFAULT 1 NOT NULL,
	"change_number" bigint DEFAULT 0 NOT NULL,
	"forgotten_up_to" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_parent_id_folders_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_objects" ADD CONSTRAINT "file_objects_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspace_keys" ADD CONSTRAINT "workspace_keys_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "folders_workspace_id_change_number_id_index" ON "folders" USING btree ("workspace_id","change_number","id");--> statement-breakpoint
CREATE INDEX "folders_parent_id_workspace_id_index" ON "folders" USING btree ("parent_id","workspace_id");--> statement-breakpoint
CREATE INDEX "folders_deleted_with_id_index" ON "folders" USING btree ("deleted_with_id") WHERE "folders"."deleted_with_id" is not null;--> statement-breakpoint
CREATE INDEX "folders_deleted_at_index" ON "folders" USING btree ("deleted_at") WHERE "folders"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "tombstones_created_at_index" ON "tombstones" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "rate_counters_resets_at_index" ON "rate_counters" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "file_objects_file_id_index" ON "file_objects" USING btree ("file_id");--> statement-breakpoint
CREATE UNIQUE INDEX "file_objects_file_id_rendition_part_index" ON "file_objects" USING btree ("file_id","rendition","part") WHERE "file_objects"."committed";--> statement-breakpoint
CREATE INDEX "file_objects_created_at_index" ON "file_objects" USING btree ("created_at") WHERE not "file_objects"."committed";--> statement-breakpoint
CREATE INDEX "files_workspace_id_change_number_id_index" ON "files" USING btree ("workspace_id","change_number","id");--> statement-breakpoint
CREATE INDEX "files_folder_id_index" ON "files" USING btree ("folder_id");--> statement-breakpoint
CREATE INDEX "files_lapses_at_index" ON "files" USING btree ("lapses_at") WHERE "files"."lapses_at" is not null;--> statement-breakpoint
CREATE INDEX "files_deleted_at_index" ON "files" USING btree ("deleted_at") WHERE "files"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "files_deleted_with_id_index" ON "files" USING btree ("deleted_with_id") WHERE "files"."deleted_with_id" is not null;--> statement-breakpoint
CREATE INDEX "stopped_uploads_stopped_at_index" ON "stopped_uploads" USING btree ("stopped_at");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "workspaces_owner_id_index" ON "workspaces" USING btree ("owner_id");