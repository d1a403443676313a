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
CREATE INDEX "unbranded_links" ON "share_links" USING btree ("workspace_id","id") WHERE "share_links"."linked_brand_key" is null;