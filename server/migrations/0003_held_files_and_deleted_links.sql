CREATE TABLE "deleted_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"target_type" "target_type" NOT NULL
);
--> statement-breakpoint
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
FROM "changed" WHERE "changed"."id" = "workspace_id" AND "is_held";
