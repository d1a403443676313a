ALTER TABLE "file_objects" ALTER COLUMN "rendition" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "file_objects" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "file_objects_pictures" ON "file_objects" USING btree ("file_id") WHERE "file_objects"."committed" and "file_objects"."rendition" <> 'original';--> statement-breakpoint
ALTER TABLE "files" DROP COLUMN "thumbnail_bytes";--> statement-breakpoint
ALTER TABLE "files" DROP COLUMN "preview_bytes";--> statement-breakpoint
DROP TYPE "public"."rendition";