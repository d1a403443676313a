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
);
