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
);
--> statement-breakpoint
CREATE TABLE "photo_versions" (
	"gallery_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"number" integer,
	"swap_id" uuid,
	"swapped_at" timestamp (3) with time zone,
	"replaced_at" timestamp (3) with time zone,
	CONSTRAINT "photo_versions_gallery_id_photo_id_file_id_pk" PRIMARY KEY("gallery_id","photo_id","file_id")
);
--> statement-breakpoint
CREATE TABLE "seen_items" (
	"visitor_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "seen_items_visitor_id_item_id_pk" PRIMARY KEY("visitor_id","item_id")
);
--> statement-breakpoint
ALTER TABLE "client_actions" ALTER COLUMN "visitor_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "client_actions" ADD COLUMN "shared_on" uuid;--> statement-breakpoint
ALTER TABLE "deleted_comments" ADD CONSTRAINT "deleted_comments_id_activity_entries_id_fk" FOREIGN KEY ("id") REFERENCES "public"."activity_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_versions" ADD CONSTRAINT "photo_versions_gallery_id_galleries_id_fk" FOREIGN KEY ("gallery_id") REFERENCES "public"."galleries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_items" ADD CONSTRAINT "seen_items_visitor_id_visitors_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."visitors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photo_versions_file_id_index" ON "photo_versions" USING btree ("file_id");--> statement-breakpoint
ALTER TABLE "client_actions" ADD CONSTRAINT "client_actions_shared_on_share_links_id_fk" FOREIGN KEY ("shared_on") REFERENCES "public"."share_links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "client_actions_shared_on_index" ON "client_actions" USING btree ("shared_on") WHERE "client_actions"."shared_on" is not null;