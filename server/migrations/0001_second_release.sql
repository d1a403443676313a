-- Link rights

ALTER TABLE "share_links" ADD COLUMN "rights" jsonb;--> statement-breakpoint
UPDATE "share_links" SET "rights" = jsonb_build_object(
	'downloads', CASE WHEN "allow_download" THEN 'originals' ELSE 'none' END,
	'wholeFiles', true, 'hearts', true, 'comments', true, 'selections', true
);--> statement-breakpoint
ALTER TABLE "share_links" ALTER COLUMN "rights" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" drop column "allow_download";--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "allow_download" boolean GENERATED ALWAYS AS (rights ->> 'downloads' = 'originals') STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "link_id" uuid;--> statement-breakpoint
-- An earlier action's link is known only if its client has used no other.
UPDATE "client_actions" SET "link_id" = "used"."link_id"
FROM (
	SELECT "visitor_id", (array_agg("link_id"))[1] AS "link_id" FROM "visitor_sessions"
	GROUP BY "visitor_id" HAVING count(DISTINCT "link_id") = 1
) AS "used"
WHERE "used"."visitor_id" = "client_actions"."visitor_id";--> statement-breakpoint
ALTER TABLE "client_actions" ADD CONSTRAINT "client_actions_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "client_actions_link_id_index" ON "client_actions" USING btree ("link_id");--> statement-breakpoint

-- Studio records

ALTER TABLE "files" ADD COLUMN "studio_enc" "bytea";--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "studio_key_version" integer;--> statement-breakpoint

-- Held files and deleted links

CREATE TABLE "deleted_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"target_type" "target_type" NOT NULL
);--> statement-breakpoint
ALTER TABLE "folders" ADD COLUMN "is_held" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "dropped_files" ADD COLUMN "is_unreadable" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "is_held" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- A received file that a link already serves stays served. The others are held from now on.
UPDATE "files" SET "is_held" = true
FROM "dropped_files"
WHERE "file_id" = "files"."id" AND "is_adopted" AND NOT EXISTS (
	SELECT FROM "grants" JOIN "share_links" USING ("share_id")
	WHERE "item_id" = "files"."id" AND "revoked_at" IS NULL AND NOT "is_preview"
);--> statement-breakpoint
WITH "changed" AS (
	UPDATE "workspaces" SET "change_number" = "change_number" + 1
	WHERE "id" IN (SELECT "workspace_id" FROM "files" WHERE "is_held")
	RETURNING "id", "change_number"
)
UPDATE "files" SET "change_number" = "changed"."change_number"
FROM "changed" WHERE "changed"."id" = "workspace_id" AND "is_held";--> statement-breakpoint

-- Row changes

CREATE TABLE "pending_changes" (
	"workspace_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"row_id" uuid NOT NULL,
	"private_to" uuid
);--> statement-breakpoint
CREATE TABLE "row_changes" (
	"workspace_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"row_id" uuid NOT NULL,
	"private_to" uuid,
	"number" bigserial NOT NULL,
	"numbered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "row_changes_workspace_id_kind_row_id_pk" PRIMARY KEY("workspace_id","kind","row_id")
);--> statement-breakpoint
DROP INDEX "galleries_workspace_id_index";--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "workspace_id" uuid;--> statement-breakpoint
UPDATE "share_links" SET "workspace_id" = "shares"."workspace_id" FROM "shares" WHERE "shares"."id" = "share_links"."share_id";--> statement-breakpoint
ALTER TABLE "share_links" ALTER COLUMN "workspace_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "rows_forgotten_up_to" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "pending_changes" ADD CONSTRAINT "pending_changes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "row_changes" ADD CONSTRAINT "row_changes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pending_changes_workspace_id_index" ON "pending_changes" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "row_changes_workspace_id_number_index" ON "row_changes" USING btree ("workspace_id","number");--> statement-breakpoint
CREATE INDEX "row_changes_numbered_at_index" ON "row_changes" USING btree ("numbered_at");--> statement-breakpoint
CREATE INDEX "activity_entries_workspace_id_subject_id_index" ON "activity_entries" USING btree ("workspace_id","subject_id");--> statement-breakpoint
CREATE INDEX "galleries_workspace_id_updated_at_id_index" ON "galleries" USING btree ("workspace_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "share_links_workspace_id_created_at_id_index" ON "share_links" USING btree ("workspace_id","created_at","id");--> statement-breakpoint

-- Picture rows

ALTER TABLE "file_objects" ALTER COLUMN "rendition" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "file_objects" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "file_objects_pictures" ON "file_objects" USING btree ("file_id") WHERE "file_objects"."committed" and "file_objects"."rendition" <> 'original';--> statement-breakpoint
ALTER TABLE "files" DROP COLUMN "thumbnail_bytes";--> statement-breakpoint
ALTER TABLE "files" DROP COLUMN "preview_bytes";--> statement-breakpoint
DROP TYPE "public"."rendition";--> statement-breakpoint

-- Settled grants

CREATE TABLE "settled_grants" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"change_number" bigint NOT NULL,
	"row_number" bigint NOT NULL
);--> statement-breakpoint
ALTER TABLE "settled_grants" ADD CONSTRAINT "settled_grants_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shares_workspace_id_index" ON "shares" USING btree ("workspace_id") WHERE "shares"."brand_key_wrapped" is null;--> statement-breakpoint

-- Charged bytes

ALTER TABLE "files" ADD COLUMN "charged_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "files_without_studio_record" ON "files" USING btree ("workspace_id","id") WHERE "files"."studio_enc" is null;--> statement-breakpoint
UPDATE "files" SET "charged_bytes" = "size_bytes" WHERE "purpose" <> 'signed';--> statement-breakpoint

-- Photo ids

CREATE TABLE "gallery_sections" (
	"gallery_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name_enc" "bytea",
	CONSTRAINT "gallery_sections_gallery_id_id_pk" PRIMARY KEY("gallery_id","id")
);--> statement-breakpoint
ALTER TABLE "gallery_sections" ADD CONSTRAINT "gallery_sections_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gallery_items" DROP CONSTRAINT "gallery_items_gallery_id_file_id_pk";--> statement-breakpoint
DROP INDEX "gallery_items_file_id_index";--> statement-breakpoint
ALTER TABLE "gallery_items" ADD COLUMN "id" uuid, ADD COLUMN "section_id" uuid;--> statement-breakpoint
-- A photo takes its file's id. Devices work out the same section ids, in withStoredSectionIds.
UPDATE "gallery_items" SET "id" = "file_id",
	"section_id" = (left("gallery_id"::text, -12) || lpad("section"::text, 12, '0'))::uuid;--> statement-breakpoint
INSERT INTO "gallery_sections" ("gallery_id", "id", "position")
SELECT DISTINCT "gallery_id", "section_id", "section" FROM "gallery_items";--> statement-breakpoint
ALTER TABLE "gallery_items" ALTER COLUMN "id" SET NOT NULL, ALTER COLUMN "section_id" SET NOT NULL, DROP COLUMN "section";--> statement-breakpoint
ALTER TABLE "gallery_items" ADD CONSTRAINT "gallery_items_gallery_id_id_pk" PRIMARY KEY("gallery_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "gallery_items_file_id_gallery_id_index" ON "gallery_items" USING btree ("file_id","gallery_id");--> statement-breakpoint
ALTER TABLE "galleries" DROP CONSTRAINT "galleries_cover_file_id_files_id_fk";--> statement-breakpoint
DROP INDEX "galleries_cover_file_id_index";--> statement-breakpoint
ALTER TABLE "galleries" RENAME COLUMN "cover_file_id" TO "cover_photo_id";--> statement-breakpoint
DROP INDEX "client_actions_gallery_id_file_id_index";--> statement-breakpoint
DROP INDEX "one_heart";--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "photo_id" uuid, ADD COLUMN "photo_ids" uuid[];--> statement-breakpoint
UPDATE "client_actions" SET "photo_id" = "file_id", "photo_ids" = "file_ids";--> statement-breakpoint
CREATE INDEX "client_actions_gallery_id_photo_id_index" ON "client_actions" USING btree ("gallery_id","photo_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_heart" ON "client_actions" USING btree ("visitor_id","photo_id") WHERE "client_actions"."type" = 'heart';--> statement-breakpoint
UPDATE "share_links" SET "rights" = "rights" || '{"sectionIds": null}';--> statement-breakpoint

-- Ended links

ALTER TABLE "shares" ADD COLUMN "has_lost_items" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "kept_name" jsonb;--> statement-breakpoint
CREATE INDEX "share_links_workspace_id_index" ON "share_links" USING btree ("workspace_id") WHERE "share_links"."withdrawn_at" is not null;--> statement-breakpoint
UPDATE "shares" SET "kept_name" = jsonb_build_object(
	'nameEnc', replace(encode(item."name_enc", 'base64'), chr(10), ''),
	'keyWrapped', replace(encode(item."key_wrapped", 'base64'), chr(10), ''),
	'keyVersion', item."key_version")
FROM (
	SELECT "id", "workspace_id", "name_enc", "file_key_wrapped" AS "key_wrapped", "key_version" FROM "files" WHERE "deleted_at" IS NOT NULL
	UNION ALL
	SELECT "id", "workspace_id", "name_enc", "folder_key_wrapped", "key_version" FROM "folders" WHERE "deleted_at" IS NOT NULL
) item
WHERE item."id" = "shares"."target_ids"[1] AND item."workspace_id" = "shares"."workspace_id";--> statement-breakpoint
UPDATE "shares" SET "has_lost_items" = true WHERE "target_id" IN (
	SELECT "gallery_id" FROM "gallery_items" JOIN "files" ON "files"."id" = "file_id" WHERE "files"."deleted_at" IS NOT NULL
);--> statement-breakpoint

-- Grants by item

CREATE INDEX "grants_item_id_index" ON "grants" USING btree ("item_id");--> statement-breakpoint

-- Member links and sign outs

ALTER TABLE "sessions" ADD COLUMN "sign_out_hash" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "key_proof_hash" text;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "recipients_added_by" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "is_replacement_approved" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_signOutHash_unique" UNIQUE("sign_out_hash");--> statement-breakpoint
-- Opening an invitation used to reserve it for that account.
UPDATE "teammates" SET "member_id" = NULL WHERE "owner_key_pin" IS NULL;--> statement-breakpoint

-- Showing photos

ALTER TABLE "files" ADD COLUMN "original_on" jsonb;--> statement-breakpoint

-- Form ids

ALTER TABLE "emailed_codes" ADD COLUMN "form_id" uuid;--> statement-breakpoint
ALTER TABLE "emailed_codes" ADD COLUMN "used_by" text;--> statement-breakpoint
ALTER TABLE "teammates" ADD COLUMN "form_id" uuid;--> statement-breakpoint

-- Audiences

ALTER TYPE "public"."activity_kind" ADD VALUE 'guestHearts';--> statement-breakpoint
CREATE TABLE "guest_links" (
	"link_id" uuid NOT NULL,
	"guest_link_id" uuid NOT NULL,
	"secret_enc" "bytea",
	CONSTRAINT "guest_links_link_id_guest_link_id_pk" PRIMARY KEY("link_id","guest_link_id")
);--> statement-breakpoint
CREATE TABLE "hidden_items" (
	"gallery_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"hider_id" uuid NOT NULL,
	"is_studio" boolean NOT NULL,
	"hidden_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hidden_items_gallery_id_item_id_hider_id_pk" PRIMARY KEY("gallery_id","item_id","hider_id")
);--> statement-breakpoint
ALTER TABLE "activity_entries" ADD COLUMN "link_id" uuid;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD COLUMN "people" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "is_guest" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "sealed_name" jsonb;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "previewed_id" uuid;--> statement-breakpoint
ALTER TABLE "guest_links" ADD CONSTRAINT "guest_links_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_links" ADD CONSTRAINT "guest_links_guest_link_id_share_links_id_fk" FOREIGN KEY ("guest_link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_items" ADD CONSTRAINT "hidden_items_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "guest_links_link_id_index" ON "guest_links" USING btree ("link_id") WHERE "guest_links"."secret_enc" is not null;--> statement-breakpoint
CREATE INDEX "guest_links_guest_link_id_index" ON "guest_links" USING btree ("guest_link_id");--> statement-breakpoint
CREATE INDEX "hidden_items_hider_id_index" ON "hidden_items" USING btree ("hider_id");--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_entries_link_id_kind_index" ON "activity_entries" USING btree ("link_id","kind");--> statement-breakpoint
CREATE INDEX "uncounted_guest_hearts" ON "client_actions" USING btree ("link_id") WHERE "client_actions"."is_guest" and "client_actions"."entry_id" is null;--> statement-breakpoint
CREATE INDEX "clients_of_gallery" ON "client_actions" USING btree ("gallery_id","visitor_id") WHERE not "client_actions"."is_guest";--> statement-breakpoint
UPDATE "activity_entries" entry SET "link_id" = made."link_id"
FROM (
	SELECT "entry_id", "link_id" FROM "client_actions"
	UNION ALL SELECT "id", "link_id" FROM "link_opens"
) made
WHERE made."entry_id" = entry."id";--> statement-breakpoint

-- Review

ALTER TYPE "public"."activity_kind" ADD VALUE 'commentEdited';--> statement-breakpoint
ALTER TYPE "public"."activity_kind" ADD VALUE 'approval';--> statement-breakpoint
ALTER TYPE "public"."activity_kind" ADD VALUE 'changeRequest';--> statement-breakpoint
ALTER TYPE "public"."client_action_type" ADD VALUE 'approval';--> statement-breakpoint
ALTER TYPE "public"."client_action_type" ADD VALUE 'changeRequest';--> statement-breakpoint
CREATE TABLE "deleted_comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"comment" jsonb NOT NULL,
	"unread" jsonb NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "photo_versions" (
	"gallery_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"number" integer,
	"swap_id" uuid,
	"swapped_at" timestamp (3) with time zone,
	"replaced_at" timestamp (3) with time zone,
	CONSTRAINT "photo_versions_gallery_id_photo_id_file_id_pk" PRIMARY KEY("gallery_id","photo_id","file_id")
);--> statement-breakpoint
CREATE TABLE "seen_items" (
	"visitor_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "seen_items_visitor_id_item_id_pk" PRIMARY KEY("visitor_id","item_id")
);--> statement-breakpoint
ALTER TABLE "client_actions" ALTER COLUMN "visitor_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "shared_on" uuid;--> statement-breakpoint
ALTER TABLE "deleted_comments" ADD CONSTRAINT "deleted_comments_id_activity_entries_id_fk" FOREIGN KEY ("id") REFERENCES "public"."activity_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_versions" ADD CONSTRAINT "photo_versions_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_items" ADD CONSTRAINT "seen_items_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photo_versions_file_id_index" ON "photo_versions" USING btree ("file_id");--> statement-breakpoint
ALTER TABLE "client_actions" ADD CONSTRAINT "client_actions_shared_on_share_links_id_fk" FOREIGN KEY ("shared_on") REFERENCES "public"."share_links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "client_actions_shared_on_index" ON "client_actions" USING btree ("shared_on") WHERE "client_actions"."shared_on" is not null;--> statement-breakpoint

-- Signing order and attachments

ALTER TABLE "signature_requests" ADD COLUMN "in_order" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD COLUMN "attached_to" uuid;--> statement-breakpoint
ALTER TABLE "signature_templates" ADD COLUMN "revision" uuid;--> statement-breakpoint

-- Owed shares

ALTER TABLE "settled_grants" ADD COLUMN "owed_share_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint

-- Watermarks

CREATE TABLE "watermarks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"settings_enc" "bytea" NOT NULL,
	"uses_logo" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);--> statement-breakpoint
ALTER TABLE "watermarks" ADD CONSTRAINT "watermarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint

-- Named lists

ALTER TYPE "public"."activity_kind" ADD VALUE 'pick';--> statement-breakpoint
ALTER TYPE "public"."client_action_type" ADD VALUE 'pick';--> statement-breakpoint
CREATE TABLE "gallery_lists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gallery_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name_enc" "bytea" NOT NULL,
	"selection_min" integer,
	"selection_max" integer,
	"due_on" date,
	"is_together" boolean NOT NULL,
	"link_ids" uuid[],
	"removed_at" timestamp (3) with time zone
);--> statement-breakpoint
CREATE TABLE "client_mailboxes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"email" text NOT NULL,
	"is_stopped" boolean DEFAULT false NOT NULL,
	CONSTRAINT "client_mailboxes_email" UNIQUE("owner_id","email")
);--> statement-breakpoint
CREATE TABLE "mailed_items" (
	"visitor_id" uuid NOT NULL,
	"key" text NOT NULL,
	"mailed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailed_items_visitor_id_key_pk" PRIMARY KEY("visitor_id","key")
);--> statement-breakpoint
ALTER TABLE "activity_entries" ADD COLUMN "list_id" uuid;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "list_id" uuid;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "previous_id" uuid;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "is_superseded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "is_left_out" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "visitors" ADD COLUMN "left_session_hash" text;--> statement-breakpoint
ALTER TABLE "gallery_lists" ADD CONSTRAINT "gallery_lists_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_mailboxes" ADD CONSTRAINT "client_mailboxes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_items" ADD CONSTRAINT "mailed_items_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "gallery_lists_gallery_id_index" ON "gallery_lists" USING btree ("gallery_id");--> statement-breakpoint
CREATE INDEX "gallery_lists_due_on_index" ON "gallery_lists" USING btree ("due_on");--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_list_id_gallery_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."gallery_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_actions" ADD CONSTRAINT "client_actions_list_id_gallery_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."gallery_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_entries_list_id_index" ON "activity_entries" USING btree ("list_id") WHERE "activity_entries"."list_id" is not null;--> statement-breakpoint
CREATE INDEX "client_actions_list_id_type_index" ON "client_actions" USING btree ("list_id","type") WHERE "client_actions"."list_id" is not null;--> statement-breakpoint

-- Earlier sendings and replies

-- A client who sent a selection again has one that stands: a locked one, or else the newest.
UPDATE "client_actions" SET "previous_id" = sent."previous_id", "is_superseded" = sent."is_superseded"
FROM (
	SELECT "id", lag("id") OVER theirs AS "previous_id", lead("id") OVER theirs IS NOT NULL AS "is_superseded"
	FROM "client_actions" WHERE "type" = 'selection' AND "list_id" IS NULL
	WINDOW theirs AS (PARTITION BY "visitor_id" ORDER BY "reopened_at" IS NULL, "sequence")
) sent
WHERE "client_actions"."id" = sent."id";--> statement-breakpoint
-- Release 1.0 kept no marks for clients. A reply is no news to one who has been back since.
INSERT INTO "seen_items" ("visitor_id", "item_id")
SELECT "visitor_id", "id" FROM "client_actions" reply
WHERE "replied_by" IS NOT NULL AND EXISTS (
	SELECT FROM "link_opens" WHERE "visitor_id" = reply."visitor_id" AND "opened_at" > reply."created_at"
)
ON CONFLICT DO NOTHING;--> statement-breakpoint

-- Coming files

CREATE TABLE "coming_files" (
	"gallery_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"sections" jsonb NOT NULL,
	"lapses_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coming_files_gallery_id_batch_id_pk" PRIMARY KEY("gallery_id","batch_id")
);--> statement-breakpoint
ALTER TABLE "coming_files" ADD CONSTRAINT "coming_files_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coming_files" ADD CONSTRAINT "coming_files_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "coming_files_session_id_index" ON "coming_files" USING btree ("session_id");--> statement-breakpoint

-- Received releases

CREATE TABLE "received_releases" (
	"user_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	CONSTRAINT "received_releases_user_id_request_id_pk" PRIMARY KEY("user_id","request_id")
);--> statement-breakpoint
ALTER TABLE "received_releases" ADD CONSTRAINT "received_releases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint

-- Clients and archive

CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"key_version" integer NOT NULL,
	"record_enc" "bytea" NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "dismissals" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"up_to" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "dismissals_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);--> statement-breakpoint
ALTER TABLE "galleries" ADD COLUMN "is_paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "galleries" ADD COLUMN "archived_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissals" ADD CONSTRAINT "dismissals_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "clients_workspace_id_created_at_id_index" ON "clients" USING btree ("workspace_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_and_selections" ON "client_actions" USING btree ("gallery_id") WHERE "client_actions"."type" in ('comment', 'selection');--> statement-breakpoint
-- An unpublished gallery that has a link was published once.
UPDATE "galleries" SET "is_paused" = true
WHERE "published_at" IS NULL AND "id" IN (
	SELECT "target_id" FROM "shares" JOIN "share_links" ON "share_id" = "shares"."id" WHERE NOT "is_preview"
);--> statement-breakpoint

-- Presets

CREATE TABLE "presets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"presets_enc" "bytea" NOT NULL,
	"version" integer NOT NULL
);--> statement-breakpoint
ALTER TABLE "presets" ADD CONSTRAINT "presets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint

-- Brand at gates and expiry

ALTER TYPE "public"."activity_kind" ADD VALUE 'linkEnding';--> statement-breakpoint
ALTER TYPE "public"."activity_kind" ADD VALUE 'moreTimeAsked';--> statement-breakpoint
ALTER TABLE "deleted_links" ADD COLUMN "owner_id" uuid;--> statement-breakpoint
ALTER TABLE "deleted_links" ADD COLUMN "linked_brand_key" "bytea";--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "linked_brand_key" "bytea";--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "expiry_warned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "more_time_asked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "deleted_links" ADD CONSTRAINT "deleted_links_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deleted_links_owner_id_index" ON "deleted_links" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "share_links_expires_at_index" ON "share_links" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "unbranded_links" ON "share_links" USING btree ("workspace_id","id") WHERE "share_links"."linked_brand_key" is null;--> statement-breakpoint

-- Guessing and received bytes

ALTER TABLE "file_requests" ADD COLUMN "received_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "guessed_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "file_requests" SET "received_bytes" = (
	SELECT coalesce(sum("charged_bytes"), 0) FROM "dropped_files" JOIN "files" ON "files"."id" = "file_id"
	WHERE "request_id" = "file_requests"."id" AND "received_at" IS NOT NULL
);--> statement-breakpoint

-- Restores and checksums

CREATE TABLE "installation" (
	"store_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"has_store" boolean DEFAULT false NOT NULL,
	"restored_at" timestamp (3) with time zone
);--> statement-breakpoint
CREATE TABLE "journal" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid,
	"user_id" uuid,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"value" jsonb,
	"changed_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_granted_pro" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "is_paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "file_objects" ADD COLUMN "checksum" bigint;--> statement-breakpoint
ALTER TABLE "file_objects" ADD COLUMN "checked_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL;--> statement-breakpoint
ALTER TABLE "file_objects" ADD COLUMN "damage" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "is_paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "restored_key_version" integer;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "journal_workspace_id_changed_at_id_index" ON "journal" USING btree ("workspace_id","changed_at","id");--> statement-breakpoint
CREATE INDEX "journal_user_id_changed_at_id_index" ON "journal" USING btree ("user_id","changed_at","id");--> statement-breakpoint
CREATE INDEX "file_objects_checked_at_index" ON "file_objects" USING btree ("checked_at") WHERE "file_objects"."committed";--> statement-breakpoint
CREATE INDEX "file_objects_damage_index" ON "file_objects" USING btree ("damage") WHERE "file_objects"."damage" is not null;--> statement-breakpoint
INSERT INTO "installation" DEFAULT VALUES;--> statement-breakpoint
-- Release 1.0 had operators grant Pro by setting the plan.
UPDATE "users" SET "has_granted_pro" = true
WHERE "plan" = 'pro' AND NOT EXISTS (SELECT FROM "subscriptions" WHERE "user_id" = "users"."id");--> statement-breakpoint
-- `keeper` is a workspace or an account. If it is being deleted, nothing is written.
CREATE FUNCTION write_journal(keeper uuid, kind text, subject uuid, value jsonb, place text DEFAULT '')
RETURNS void LANGUAGE sql AS $$
  INSERT INTO public.journal (id, workspace_id, user_id, kind, subject_id, value, changed_at)
  SELECT left(encode(sha256(concat(keeper, kind, subject, place)::bytea), 'hex'), 32)::uuid,
    workspace_id, user_id, kind, subject, value, clock_timestamp()
  FROM (
    SELECT id, NULL::uuid FROM public.workspaces WHERE id = keeper
    UNION ALL SELECT NULL, id FROM public.users WHERE id = keeper
  ) AS found (workspace_id, user_id)
  WHERE current_setting('glassine.replaying', true) IS DISTINCT FROM 'on'
  ON CONFLICT (id) DO UPDATE
  SET value = excluded.value,
    changed_at = greatest(excluded.changed_at, journal.changed_at + interval '1 millisecond')
  WHERE journal.value IS DISTINCT FROM excluded.value
$$;--> statement-breakpoint
-- Its arguments are the entry's kind, the columns of its keeper and its subject, and those to record.
CREATE FUNCTION journal_row() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed jsonb := to_jsonb(coalesce(NEW, OLD));
BEGIN
  PERFORM public.write_journal(
    (changed ->> TG_ARGV[1])::uuid, TG_ARGV[0], (changed ->> TG_ARGV[2])::uuid,
    (SELECT jsonb_object_agg(name, changed -> name) FROM unnest(TG_ARGV[3:]) AS name));
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION journal_hiding() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM public.write_journal(
    galleries.workspace_id, 'hiding', item.item_id,
    jsonb_build_object('gallery_id', galleries.id, 'hiders', array(
      SELECT jsonb_build_object('hider_id', hider_id, 'is_studio', is_studio)
      FROM public.hidden_items WHERE (gallery_id, item_id) = (item.gallery_id, item.item_id)
      ORDER BY is_studio DESC, hidden_at, hider_id LIMIT 10)),
    galleries.id::text)
  FROM (SELECT DISTINCT gallery_id, item_id FROM changed) AS item
  JOIN public.galleries ON galleries.id = item.gallery_id
  ORDER BY item.item_id;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION journal_rotation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM public.write_journal(
    NEW.workspace_id, 'rotation', NEW.workspace_id, jsonb_build_object('version', NEW.version),
    encode(NEW.previous_key_wrapped, 'hex'));
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER journal_rotation AFTER INSERT ON "workspace_keys"
FOR EACH ROW WHEN (NEW.version > 1) EXECUTE FUNCTION journal_rotation();--> statement-breakpoint
CREATE TRIGGER journal_hide AFTER INSERT ON "hidden_items" REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION journal_hiding();--> statement-breakpoint
CREATE TRIGGER journal_unhide AFTER DELETE ON "hidden_items" REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION journal_hiding();--> statement-breakpoint
CREATE TRIGGER journal_revocation AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.revoked_at IS DISTINCT FROM NEW.revoked_at)
EXECUTE FUNCTION journal_row('revocation', 'workspace_id', 'id', 'revoked_at');--> statement-breakpoint
CREATE TRIGGER journal_rights AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.rights <> NEW.rights)
EXECUTE FUNCTION journal_row('rights', 'workspace_id', 'id', 'rights');--> statement-breakpoint
CREATE TRIGGER journal_recipients AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.recipients <> NEW.recipients)
EXECUTE FUNCTION journal_row('recipients', 'workspace_id', 'id', 'recipients');--> statement-breakpoint
CREATE TRIGGER journal_expiry AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.expires_at IS DISTINCT FROM NEW.expires_at)
EXECUTE FUNCTION journal_row('expiry', 'workspace_id', 'id', 'expires_at');--> statement-breakpoint
CREATE TRIGGER journal_passcode AFTER UPDATE ON "share_links"
FOR EACH ROW WHEN (OLD.passcode_hash IS DISTINCT FROM NEW.passcode_hash)
EXECUTE FUNCTION journal_row('passcode', 'workspace_id', 'id', 'passcode_hash');--> statement-breakpoint
CREATE TRIGGER journal_deletion AFTER DELETE ON "share_links"
FOR EACH ROW WHEN (NOT OLD.is_preview)
EXECUTE FUNCTION journal_row('linkDeletion', 'workspace_id', 'id');--> statement-breakpoint
CREATE TRIGGER journal_publishing AFTER UPDATE ON "galleries"
FOR EACH ROW WHEN (OLD.published_at IS DISTINCT FROM NEW.published_at)
EXECUTE FUNCTION journal_row('publishing', 'workspace_id', 'id', 'published_at');--> statement-breakpoint
CREATE TRIGGER journal_closing AFTER UPDATE ON "file_requests"
FOR EACH ROW WHEN (OLD.status <> NEW.status AND NEW.status::text = 'expired')
EXECUTE FUNCTION journal_row('closing', 'workspace_id', 'id');--> statement-breakpoint
CREATE TRIGGER journal_cancellation AFTER UPDATE ON "signature_requests"
FOR EACH ROW WHEN (OLD.status <> NEW.status AND NEW.status::text = 'cancelled')
EXECUTE FUNCTION journal_row('cancellation', 'workspace_id', 'id');--> statement-breakpoint
CREATE TRIGGER journal_membership AFTER UPDATE ON "memberships"
FOR EACH ROW WHEN (OLD.role <> NEW.role OR OLD.removed_at IS DISTINCT FROM NEW.removed_at)
EXECUTE FUNCTION journal_row('membership', 'workspace_id', 'user_id', 'role', 'removed_at');--> statement-breakpoint
CREATE TRIGGER journal_removal AFTER DELETE ON "teammates"
FOR EACH ROW EXECUTE FUNCTION journal_row('removal', 'owner_id', 'id');--> statement-breakpoint
CREATE TRIGGER journal_sign_out AFTER DELETE ON "sessions"
FOR EACH ROW WHEN (OLD.unlocked_at IS NOT NULL AND OLD.expires_at > now())
EXECUTE FUNCTION journal_row('signOut', 'user_id', 'id');--> statement-breakpoint

-- Languages

ALTER TABLE "share_links" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "visitors" ADD COLUMN "language" text;--> statement-breakpoint

-- Gallery outlines

ALTER TABLE "galleries" ADD COLUMN "outline_enc" "bytea";--> statement-breakpoint

-- Waiting times

ALTER TABLE "teammates" ADD COLUMN "accepted_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "files_awaiting_originals" ON "files" USING btree ("workspace_id") WHERE "files"."original_on" is not null;--> statement-breakpoint
-- Release 1.0 kept no record of what had been dealt with, so all but its last 30 days is dismissed.
INSERT INTO "dismissals" ("workspace_id", "id", "up_to")
SELECT "id", "id", now() - interval '30 days' FROM "workspaces";--> statement-breakpoint

-- More time and studio key

ALTER TYPE "public"."activity_kind" ADD VALUE 'timeToSendAsked';--> statement-breakpoint
ALTER TYPE "public"."activity_kind" ADD VALUE 'timeToSignAsked';--> statement-breakpoint
ALTER TABLE "workspace_brand_keys" ADD COLUMN "wrapped_studio_key" "bytea";--> statement-breakpoint

-- Deleted pins

ALTER TYPE "public"."client_action_type" ADD VALUE 'deletedPin';--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "pin" integer;
