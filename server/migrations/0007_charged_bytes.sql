ALTER TABLE "files" ADD COLUMN "charged_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "files_without_studio_record" ON "files" USING btree ("workspace_id","id") WHERE "files"."studio_enc" is null;--> statement-breakpoint
UPDATE "files" SET "charged_bytes" = "size_bytes" WHERE "purpose" <> 'signed';
