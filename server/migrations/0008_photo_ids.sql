CREATE TABLE "gallery_sections" (
	"gallery_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name_enc" "bytea",
	CONSTRAINT "gallery_sections_gallery_id_id_pk" PRIMARY KEY("gallery_id","id")
);
--> statement-breakpoint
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
UPDATE "share_links" SET "rights" = "rights" || '{"sectionIds": null}';
