CREATE TYPE "public"."device_kind" AS ENUM('phone', 'browser');--> statement-breakpoint
CREATE TYPE "public"."identity_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'pro');--> statement-breakpoint
CREATE TYPE "public"."activity_kind" AS ENUM('heart', 'comment', 'selection', 'galleryOpened', 'linkOpened', 'signatureViewed', 'signatureSigned', 'signatureDeclined', 'filesReceived', 'dropRefused');--> statement-breakpoint
CREATE TYPE "public"."client_action_type" AS ENUM('heart', 'comment', 'selection');--> statement-breakpoint
CREATE TYPE "public"."gallery_layout" AS ENUM('cards', 'grid', 'list');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('apns', 'fcm', 'web');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('waiting', 'receiving', 'expired');--> statement-breakpoint
CREATE TYPE "public"."target_type" AS ENUM('file', 'folder', 'list', 'gallery', 'request', 'signature');--> statement-breakpoint
CREATE TYPE "public"."signature_status" AS ENUM('sent', 'viewed', 'signed', 'declined', 'expired', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."signer_status" AS ENUM('sent', 'viewed', 'signed', 'declined');--> statement-breakpoint
CREATE TYPE "public"."file_purpose" AS ENUM('library', 'drop', 'signature', 'signed');--> statement-breakpoint
CREATE TYPE "public"."file_status" AS ENUM('uploading', 'stalled', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."rendition" AS ENUM('original', 'preview', 'thumbnail');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'editor', 'viewer');--> statement-breakpoint
CREATE TABLE "emailed_codes" (
	"scope" text NOT NULL,
	"email" text NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	CONSTRAINT "emailed_codes_scope_email_pk" PRIMARY KEY("scope","email")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "revoked_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"revoked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text DEFAULT '' NOT NULL,
	"device_kind" "device_kind" DEFAULT 'browser' NOT NULL,
	"unlocked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"nonce" text PRIMARY KEY NOT NULL,
	"provider" "identity_provider" NOT NULL,
	"code_challenge" text NOT NULL,
	"return_url" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"grant_code" text,
	"expires_at" timestamp (3) with time zone NOT NULL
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
	"start_over_at" timestamp (3) with time zone,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"storage_used" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "activity_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"kind" "activity_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"visitor_id" uuid,
	"actor" text NOT NULL,
	"count" integer NOT NULL,
	"private_to" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_actions" (
	"gallery_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_actions_gallery_id_id_pk" PRIMARY KEY("gallery_id","id")
);
--> statement-breakpoint
CREATE TABLE "client_actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigserial NOT NULL,
	"gallery_id" uuid NOT NULL,
	"visitor_id" uuid NOT NULL,
	"client_label" text NOT NULL,
	"type" "client_action_type" NOT NULL,
	"file_id" uuid,
	"body_enc" "bytea",
	"file_ids" uuid[],
	"entry_id" uuid,
	"replied_by" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"resolved_at" timestamp (3) with time zone,
	"reopened_at" timestamp (3) with time zone,
	"seen_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pick_revisions" (
	"visitor_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unread_activity" (
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"mark" bigserial NOT NULL,
	"mailed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "unread_activity_user_id_entry_id_item_id_pk" PRIMARY KEY("user_id","entry_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "brands" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"name_enc" "bytea" NOT NULL,
	"logo_file_id" uuid,
	"logo_enc" "bytea"
);
--> statement-breakpoint
CREATE TABLE "workspace_brand_keys" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"key_version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "galleries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"gallery_key_wrapped" "bytea" NOT NULL,
	"contents_enc" "bytea" NOT NULL,
	"key_version" integer NOT NULL,
	"title_enc" "bytea" NOT NULL,
	"layout" "gallery_layout" NOT NULL,
	"theme" integer NOT NULL,
	"cover_file_id" uuid,
	"show_brand" boolean NOT NULL,
	"selection_min" integer,
	"selection_max" integer,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "gallery_items" (
	"gallery_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"section" integer NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "gallery_items_gallery_id_file_id_pk" PRIMARY KEY("gallery_id","file_id")
);
--> statement-breakpoint
CREATE TABLE "replaced_files" (
	"gallery_id" uuid NOT NULL,
	"old_file_id" uuid NOT NULL,
	"new_file_id" uuid NOT NULL,
	CONSTRAINT "replaced_files_gallery_id_old_file_id_pk" PRIMARY KEY("gallery_id","old_file_id")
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
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"muted_gallery_ids" uuid[] DEFAULT '{}' NOT NULL,
	"email_summary" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"platform" "push_platform" NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "push_devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"session_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"due_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "pushes_session_id_entry_id_pk" PRIMARY KEY("session_id","entry_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"source" text NOT NULL,
	"store_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"entitlement" text DEFAULT 'pro' NOT NULL,
	"active_until" timestamp (3) with time zone NOT NULL,
	"renews" boolean NOT NULL,
	"period_start" timestamp (3) with time zone NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_source_store_id_pk" PRIMARY KEY("source","store_id")
);
--> statement-breakpoint
CREATE TABLE "dropped_files" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"sender" text,
	"received_at" timestamp (3) with time zone,
	"is_adopted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"title_enc" "bytea" NOT NULL,
	"secrets_enc" "bytea" NOT NULL,
	"key_version" integer NOT NULL,
	"client_title_enc" "bytea" NOT NULL,
	"public_key" "bytea" NOT NULL,
	"link_id" uuid NOT NULL,
	"folder_id" uuid,
	"expires_at" timestamp (3) with time zone,
	"status" "request_status" DEFAULT 'waiting' NOT NULL,
	"received_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "grants" (
	"share_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"position" integer,
	CONSTRAINT "grants_share_id_item_id_pk" PRIMARY KEY("share_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "link_holders" (
	"link_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "link_holders_link_id_user_id_pk" PRIMARY KEY("link_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"share_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"linked_share_key" "bytea" NOT NULL,
	"secret_wrapped" "bytea" NOT NULL,
	"recipients" text[] NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"allow_download" boolean NOT NULL,
	"passcode_hash" text,
	"is_preview" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"exposed_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	"replaced_by_id" uuid
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"target_type" "target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"target_ids" uuid[] NOT NULL,
	"share_key_wrapped" "bytea" NOT NULL,
	"key_version" integer NOT NULL,
	"brand_key_wrapped" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_signatures" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hand_enc" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signature_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"created_by" uuid,
	"sender_email" text NOT NULL,
	"share_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"document_hash" text NOT NULL,
	"summary_enc" "bytea" NOT NULL,
	"terms_enc" "bytea" NOT NULL,
	"status" "signature_status" DEFAULT 'sent' NOT NULL,
	"signed_file_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"signed_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"invalid_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "signature_templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"created_by" uuid,
	"file_id" uuid NOT NULL,
	"layout_enc" "bytea" NOT NULL,
	"key_version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signers" (
	"request_id" uuid NOT NULL,
	"seat" integer NOT NULL,
	"email" text NOT NULL,
	"link_id" uuid,
	"status" "signer_status" DEFAULT 'sent' NOT NULL,
	"handed_over_at" timestamp (3) with time zone,
	"reminders_sent" integer DEFAULT 0 NOT NULL,
	"reminded_at" timestamp (3) with time zone,
	"viewed_at" timestamp (3) with time zone,
	"answered_at" timestamp (3) with time zone,
	"reason_enc" "bytea",
	"is_invalid" boolean DEFAULT false NOT NULL,
	CONSTRAINT "signers_request_id_seat_pk" PRIMARY KEY("request_id","seat"),
	CONSTRAINT "signers_link" UNIQUE("link_id")
);
--> statement-breakpoint
CREATE TABLE "signature_submissions" (
	"request_id" uuid NOT NULL,
	"seat" integer NOT NULL,
	"answers_enc" "bytea" NOT NULL,
	"receipt" jsonb NOT NULL,
	CONSTRAINT "signature_submissions_request_id_seat_pk" PRIMARY KEY("request_id","seat")
);
--> statement-breakpoint
CREATE TABLE "rosters" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"sealed_roster" "bytea" NOT NULL,
	"rotation_owed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teammates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"email" text NOT NULL,
	"token_hash" text NOT NULL,
	"sealed_offer" "bytea" NOT NULL,
	"member_id" uuid,
	"owner_key_pin" "bytea",
	"member_key_pin" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "teammates_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "teammates_address" UNIQUE("owner_id","email"),
	CONSTRAINT "teammates_member" UNIQUE("member_id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "file_objects" (
	"key" text PRIMARY KEY NOT NULL,
	"file_id" uuid,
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
	"session_id" uuid,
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
CREATE TABLE "link_downloads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"link_id" uuid NOT NULL,
	"visitor_id" uuid NOT NULL,
	"file_count" integer NOT NULL,
	"downloaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_opens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"link_id" uuid NOT NULL,
	"visitor_id" uuid NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"is_owner_open" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visitor_sessions" (
	"token_hash" text NOT NULL,
	"link_id" uuid NOT NULL,
	"visitor_id" uuid NOT NULL,
	"passcode_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "visitor_sessions_token_hash_link_id_pk" PRIMARY KEY("token_hash","link_id")
);
--> statement-breakpoint
CREATE TABLE "visitors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"label" text,
	"email" text,
	"email_verified_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "visitors_email" UNIQUE("workspace_id","target_id","email")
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
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_actions" ADD CONSTRAINT "applied_actions_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_actions" ADD CONSTRAINT "client_actions_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_actions" ADD CONSTRAINT "client_actions_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_revisions" ADD CONSTRAINT "pick_revisions_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_activity" ADD CONSTRAINT "unread_activity_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_activity" ADD CONSTRAINT "unread_activity_entry_id_activity_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."activity_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brands" ADD CONSTRAINT "brands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspace_brand_keys" ADD CONSTRAINT "workspace_brand_keys_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "galleries" ADD CONSTRAINT "galleries_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "galleries" ADD CONSTRAINT "galleries_cover_file_id_files_id_fk" FOREIGN KEY ("cover_file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gallery_items" ADD CONSTRAINT "gallery_items_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gallery_items" ADD CONSTRAINT "gallery_items_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_files" ADD CONSTRAINT "replaced_files_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_parent_id_folders_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_entry_id_activity_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."activity_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dropped_files" ADD CONSTRAINT "dropped_files_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dropped_files" ADD CONSTRAINT "dropped_files_request_id_file_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."file_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_requests" ADD CONSTRAINT "file_requests_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_requests" ADD CONSTRAINT "file_requests_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_holders" ADD CONSTRAINT "link_holders_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_holders" ADD CONSTRAINT "link_holders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_signatures" ADD CONSTRAINT "saved_signatures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_signed_file_id_files_id_fk" FOREIGN KEY ("signed_file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_templates" ADD CONSTRAINT "signature_templates_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_templates" ADD CONSTRAINT "signature_templates_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_templates" ADD CONSTRAINT "signature_templates_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signers" ADD CONSTRAINT "signers_request_id_signature_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."signature_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signers" ADD CONSTRAINT "signers_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_submissions" ADD CONSTRAINT "signature_submissions_request_id_signature_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."signature_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rosters" ADD CONSTRAINT "rosters_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teammates" ADD CONSTRAINT "teammates_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teammates" ADD CONSTRAINT "teammates_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_objects" ADD CONSTRAINT "file_objects_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_downloads" ADD CONSTRAINT "link_downloads_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_downloads" ADD CONSTRAINT "link_downloads_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_opens" ADD CONSTRAINT "link_opens_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_opens" ADD CONSTRAINT "link_opens_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitor_sessions" ADD CONSTRAINT "visitor_sessions_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitor_sessions" ADD CONSTRAINT "visitor_sessions_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitors" ADD CONSTRAINT "visitors_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspace_keys" ADD CONSTRAINT "workspace_keys_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "emailed_codes_expires_at_index" ON "emailed_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "revoked_sessions_revoked_at_index" ON "revoked_sessions" USING btree ("revoked_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_expires_at_index" ON "sign_in_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_start_over_at_index" ON "users" USING btree ("start_over_at") WHERE "users"."start_over_at" is not null;--> statement-breakpoint
CREATE INDEX "activity_entries_workspace_id_updated_at_id_index" ON "activity_entries" USING btree ("workspace_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "activity_entries_subject_id_updated_at_id_index" ON "activity_entries" USING btree ("subject_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "activity_entries_visitor_id_updated_at_index" ON "activity_entries" USING btree ("visitor_id","updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_heart" ON "client_actions" USING btree ("visitor_id","file_id") WHERE "client_actions"."type" = 'heart';--> statement-breakpoint
CREATE INDEX "client_actions_visitor_id_type_index" ON "client_actions" USING btree ("visitor_id","type");--> statement-breakpoint
CREATE INDEX "client_actions_gallery_id_file_id_index" ON "client_actions" USING btree ("gallery_id","file_id");--> statement-breakpoint
CREATE INDEX "client_actions_entry_id_sequence_index" ON "client_actions" USING btree ("entry_id","sequence");--> statement-breakpoint
CREATE INDEX "unread_activity_entry_id_item_id_index" ON "unread_activity" USING btree ("entry_id","item_id");--> statement-breakpoint
CREATE INDEX "galleries_workspace_id_index" ON "galleries" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "galleries_cover_file_id_index" ON "galleries" USING btree ("cover_file_id");--> statement-breakpoint
CREATE INDEX "gallery_items_gallery_id_position_index" ON "gallery_items" USING btree ("gallery_id","position");--> statement-breakpoint
CREATE INDEX "gallery_items_file_id_index" ON "gallery_items" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "folders_workspace_id_change_number_id_index" ON "folders" USING btree ("workspace_id","change_number","id");--> statement-breakpoint
CREATE INDEX "folders_parent_id_workspace_id_index" ON "folders" USING btree ("parent_id","workspace_id");--> statement-breakpoint
CREATE INDEX "folders_deleted_with_id_index" ON "folders" USING btree ("deleted_with_id") WHERE "folders"."deleted_with_id" is not null;--> statement-breakpoint
CREATE INDEX "folders_deleted_at_index" ON "folders" USING btree ("deleted_at") WHERE "folders"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "tombstones_created_at_index" ON "tombstones" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "rate_counters_resets_at_index" ON "rate_counters" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "pushes_entry_id_index" ON "pushes" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "pushes_due_at_index" ON "pushes" USING btree ("due_at") WHERE "pushes"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dropped_files_request_id_received_at_index" ON "dropped_files" USING btree ("request_id","received_at");--> statement-breakpoint
CREATE INDEX "dropped_files_request_id_index" ON "dropped_files" USING btree ("request_id") WHERE not "dropped_files"."is_adopted";--> statement-breakpoint
CREATE INDEX "file_requests_workspace_id_created_at_index" ON "file_requests" USING btree ("workspace_id","created_at");--> statement-breakpoint
CREATE INDEX "file_requests_folder_id_index" ON "file_requests" USING btree ("folder_id");--> statement-breakpoint
CREATE INDEX "link_holders_user_id_index" ON "link_holders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "share_links_share_id_index" ON "share_links" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "share_links_created_by_index" ON "share_links" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "shares_workspace_id_target_type_index" ON "shares" USING btree ("workspace_id","target_type");--> statement-breakpoint
CREATE INDEX "shares_target_id_index" ON "shares" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "signature_requests_workspace_id_created_at_id_index" ON "signature_requests" USING btree ("workspace_id","created_at","id");--> statement-breakpoint
CREATE INDEX "signature_requests_created_by_index" ON "signature_requests" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "signature_requests_share_id_index" ON "signature_requests" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "signature_requests_file_id_index" ON "signature_requests" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "signature_requests_signed_file_id_index" ON "signature_requests" USING btree ("signed_file_id");--> statement-breakpoint
CREATE INDEX "signature_requests_expires_at_index" ON "signature_requests" USING btree ("expires_at") WHERE "signature_requests"."status" in ('sent', 'viewed');--> statement-breakpoint
CREATE INDEX "signature_templates_workspace_id_index" ON "signature_templates" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "signature_templates_created_by_index" ON "signature_templates" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "signature_templates_file_id_index" ON "signature_templates" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "teammates_email_index" ON "teammates" USING btree ("email");--> statement-breakpoint
CREATE INDEX "file_objects_file_id_index" ON "file_objects" USING btree ("file_id");--> statement-breakpoint
CREATE UNIQUE INDEX "file_objects_file_id_rendition_part_index" ON "file_objects" USING btree ("file_id","rendition","part") WHERE "file_objects"."committed";--> statement-breakpoint
CREATE INDEX "file_objects_created_at_index" ON "file_objects" USING btree ("created_at") WHERE not "file_objects"."committed";--> statement-breakpoint
CREATE INDEX "files_workspace_id_change_number_id_index" ON "files" USING btree ("workspace_id","change_number","id");--> statement-breakpoint
CREATE INDEX "files_folder_id_workspace_id_index" ON "files" USING btree ("folder_id","workspace_id");--> statement-breakpoint
CREATE INDEX "files_created_at_index" ON "files" USING btree ("created_at") WHERE "files"."purpose" in ('signature', 'signed');--> statement-breakpoint
CREATE INDEX "files_lapses_at_index" ON "files" USING btree ("lapses_at") WHERE "files"."lapses_at" is not null;--> statement-breakpoint
CREATE INDEX "files_deleted_at_index" ON "files" USING btree ("deleted_at") WHERE "files"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "files_deleted_with_id_index" ON "files" USING btree ("deleted_with_id") WHERE "files"."deleted_with_id" is not null;--> statement-breakpoint
CREATE INDEX "stopped_uploads_stopped_at_index" ON "stopped_uploads" USING btree ("stopped_at");--> statement-breakpoint
CREATE INDEX "link_downloads_link_id_index" ON "link_downloads" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "link_downloads_visitor_id_index" ON "link_downloads" USING btree ("visitor_id");--> statement-breakpoint
CREATE INDEX "link_opens_link_id_opened_at_index" ON "link_opens" USING btree ("link_id","opened_at");--> statement-breakpoint
CREATE INDEX "link_opens_visitor_id_index" ON "link_opens" USING btree ("visitor_id");--> statement-breakpoint
CREATE INDEX "visitor_sessions_link_id_index" ON "visitor_sessions" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "visitor_sessions_visitor_id_index" ON "visitor_sessions" USING btree ("visitor_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "workspaces_owner_id_index" ON "workspaces" USING btree ("owner_id");