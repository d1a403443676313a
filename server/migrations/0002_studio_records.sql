ALTER TABLE "files" ADD COLUMN "studio_enc" "bytea";--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "studio_key_version" integer;